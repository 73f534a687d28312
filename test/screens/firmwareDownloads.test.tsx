import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { advanceTime, openTab, pressButton, renderApp, runExternalEvent } from '@test/support/app';
import { buildSmallPackage, listPackages } from '@test/support/firmware';
import { startServices } from '@test/support/services';

async function openDownloads(phone: FakePhone) {
  await renderApp(phone);
  await openTab('Settings');
  await pressButton(/Firmware/);
}

async function renderListedDownloads() {
  const phone = await FakePhone.create();
  const packages = [buildSmallPackage(), buildSmallPackage({ model: 'CA-60R' })];
  await listPackages(phone, await startServices(phone), ...packages);
  await openDownloads(phone);
  return phone;
}

test('a fresh install shows the empty state, and offers to sign in', async () => {
  await openDownloads(await FakePhone.create());

  expect(screen.getByText('No firmware yet')).toBeVisible();
  expect(screen.getByRole('button', { name: /Sign in to download/ })).toBeVisible();
});

test('a download shows its progress', async () => {
  const phone = await renderListedDownloads();
  phone.cloud.latencyMs = 1000;

  await pressButton('Download CT-18P 2.5.0');
  await advanceTime(1000);

  expect(screen.getByText('Downloading… 50%')).toBeVisible();
});

test('a cancelled download keeps nothing, and can be started again', async () => {
  const phone = await renderListedDownloads();
  phone.cloud.latencyMs = 1000;
  await pressButton('Download CT-18P 2.5.0');
  await advanceTime(1000);

  await pressButton('Cancel the download of CT-18P 2.5.0');
  await advanceTime(1000);

  expect(phone.fileStore.listFilePaths()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Download CT-18P 2.5.0' })).toBeEnabled();
});

test('a full disk during a download says so, and keeps the earlier packages', async () => {
  const phone = await renderListedDownloads();
  await pressButton('Download CA-60R 2.5.0');
  const earlierPaths = phone.fileStore.listFilePaths();
  phone.fileStore.freeByteCount = 15_000;

  await pressButton('Download CT-18P 2.5.0');

  expect(screen.getByText('This device’s storage is full')).toBeVisible();
  expect(earlierPaths).toHaveLength(1);
  expect(phone.fileStore.listFilePaths()).toEqual(earlierPaths);
});

test('a deleted package stays in the listing', async () => {
  await renderListedDownloads();
  await pressButton('Download CT-18P 2.5.0');

  await pressButton('Delete CT-18P 2.5.0');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Download CT-18P 2.5.0' })).toBeVisible();
});

test('an email attachment that is opened with no tool is kept for later', async () => {
  const phone = await FakePhone.create();
  await renderApp(phone);

  await runExternalEvent(() => phone.openAttachment('attachment.bin', buildSmallPackage().bytes));

  expect(screen.getByText('On this device · 20 KB · not listed')).toBeVisible();
});
