import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { RootNavigation } from '@/navigation/routes';
import type { ExternalFile } from '@/platform/files';

import { type Action, useAction } from './useAction';
import { useOpenFirmwareFile } from './useFirmware';
import { useServices } from './useServices';

/** Starts the import of each file that another app opens. Call it once, inside the root stack. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices().platform;
  const { showError } = useOverlay();
  const openFile = useOpenFile();
  useEffect(
    () => incomingFiles.onFileOpened(file => openFile(file).catch(showError)),
    [incomingFiles, openFile, showError],
  );
}

/** Starts the import of a file that the user picks. */
export function useImportFile(): Action {
  const { filePicker } = useServices().platform;
  const openFile = useOpenFile();
  return useAction(async () => {
    const file = await filePicker.pickFile();
    if (file) {
      await openFile(file);
    }
  });
}

function useOpenFile(): (file: ExternalFile) => Promise<void> {
  const navigation = useNavigation<RootNavigation>();
  const { sharedFileService } = useServices();
  const openFirmwareFile = useOpenFirmwareFile();

  return useCallback(
    async file => {
      const content = await sharedFileService.openFile(file);
      if (content.type === 'zip') {
        await openFirmwareFile(content.cachedPath);
      } else {
        // `push` covers the current screen, even another preview, and leaves its state intact.
        navigation.push('ImportPreview', { fileName: file.name, content });
      }
    },
    [navigation, sharedFileService, openFirmwareFile],
  );
}
