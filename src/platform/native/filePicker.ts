import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import type { FilePicker, FileStore } from '@/platform/files';

import { convertUrlToPath, createExternalFile } from './externalFile';

export function createFilePicker(fileStore: FileStore): FilePicker {
  return {
    async pickFile() {
      try {
        const [{ uri, name, size }] = await pick();
        // The picker's `keepLocalCopy` fails on an empty file and leaves a directory behind.
        return createExternalFile(fileStore, convertUrlToPath(uri), { name, byteCount: size });
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
