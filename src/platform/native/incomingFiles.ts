import type { Linking } from 'react-native';

import type { ExternalFile, IncomingFiles } from '@/platform/files';

import type { FileClaimer } from './fileClaimer';

export function createIncomingFiles(linking: Linking, claimFile: FileClaimer): IncomingFiles {
  const listeners = new Set<(file: ExternalFile) => void>();
  const pendingFiles: ExternalFile[] = [];

  async function handleUrl(url: string | null): Promise<void> {
    const file = url === null ? null : await claimFile(url);
    if (file) {
      pendingFiles.push(file);
    }
    if (listeners.size > 0) {
      for (const pendingFile of pendingFiles.splice(0)) {
        listeners.forEach(listener => listener(pendingFile));
      }
    }
  }

  // Never removed, so that a file opened before the first listener is added is not lost.
  linking.addEventListener('url', ({ url }) => handleUrl(url));

  return {
    onFileOpened(listener) {
      listeners.add(listener);
      // Read on every subscription: Android can start a new activity in a running JavaScript VM.
      void linking.getInitialURL().then(handleUrl);
      return () => listeners.delete(listener);
    },
  };
}
