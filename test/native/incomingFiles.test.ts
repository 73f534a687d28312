import type { Linking } from 'react-native';

import type { ExternalFile } from '@/platform/files';
import { createInboxClaimer, createIntentClaimer } from '@/platform/native/fileClaimer';
import { createFileStore } from '@/platform/native/fileStore';
import { createIncomingFiles } from '@/platform/native/incomingFiles';

import { createFakeFileSystem } from './fakeFileSystem';

function launchApp(initialUrl: string | null) {
  const { files, fileSystem } = createFakeFileSystem({ '/Inbox/Line 4.json': '{}' });
  const linking = { getInitialURL: async () => initialUrl, addEventListener: jest.fn() };
  const incomingFiles = createIncomingFiles(
    linking as unknown as Linking,
    createInboxClaimer(createFileStore(fileSystem)),
  );
  const openedFiles: ExternalFile[] = [];

  async function addListener() {
    const unsubscribe = incomingFiles.onFileOpened(file => openedFiles.push(file));
    await jest.runAllTimersAsync();
    return unsubscribe;
  }

  async function openFile(name: string) {
    files.set(`/Inbox/${name}`, Buffer.from('{}'));
    linking.addEventListener.mock.lastCall[1]({ url: `file:///Inbox/${name}` });
    await jest.runAllTimersAsync();
  }

  return { openedFiles, addListener, openFile };
}

test('reports the file that launched the app, with its name and size', async () => {
  const { openedFiles, addListener } = launchApp('file:///Inbox/Line%204.json');

  await addListener();

  expect(openedFiles).toMatchObject([{ name: 'Line 4.json', byteCount: 2 }]);
});

test('reports nothing after a launch from the home screen', async () => {
  const { openedFiles, addListener } = launchApp(null);

  await addListener();

  expect(openedFiles).toEqual([]);
});

test('does not repeat the launch file for a later listener', async () => {
  const { openedFiles, addListener } = launchApp('file:///Inbox/Line%204.json');
  const unsubscribe = await addListener();
  unsubscribe();

  await addListener();

  expect(openedFiles).toHaveLength(1);
});

test('reports a file again when the user opens it again', async () => {
  const { openedFiles, addListener, openFile } = launchApp(null);
  await addListener();

  await openFile('a.json');
  await openFile('a.json');

  expect(openedFiles).toMatchObject([{ name: 'a.json' }, { name: 'a.json' }]);
});

test('queues a file until a listener is added', async () => {
  const { openedFiles, addListener, openFile } = launchApp(null);
  await openFile('a.json');

  await addListener();

  expect(openedFiles).toMatchObject([{ name: 'a.json' }]);
});

test('copies an Android file from its content URI', async () => {
  const { files, fileSystem } = createFakeFileSystem({ 'content://mail/a%3A1': '{}' });
  const claimFile = createIntentClaimer(createFileStore(fileSystem), {
    claimFile: async () => ({ name: null, byteCount: null }),
  });

  const file = (await claimFile('content://mail/a%3A1')) as ExternalFile;

  expect(files.get(await file.copyToCache())?.toString()).toBe('{}');
});

test('keeps only the copy of an iOS file that the caller deletes', async () => {
  const { files, fileSystem } = createFakeFileSystem({ '/Inbox/a.json': '{}' });
  const claimFile = createInboxClaimer(createFileStore(fileSystem));
  const file = (await claimFile('file:///Inbox/a.json')) as ExternalFile;

  const cachedPath = await file.copyToCache();

  expect([...files.keys()]).toEqual([cachedPath]);
});
