import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { ListedFirmware } from '@/domain/catalogue';
import { type FirmwareOption, getPackageName } from '@/domain/firmware/firmwareOption';
import type { FirmwareFile } from '@/domain/firmware/firmwarePackage';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { FirmwareOptionRow } from './FirmwareOptionRow';

/** A package with Download or, once it is stored, Delete. */
export function DownloadRow({ option }: { option: FirmwareOption }): ReactElement {
  const { t } = useTranslation(['firmware', 'common']);
  const { firmwareDownloadService, firmwareFileService } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const name = getPackageName(option);

  const downloadPackage = useAction(async (listedFirmware: ListedFirmware) => {
    await firmwareDownloadService.downloadPackage(listedFirmware);
    showToast(t('downloads.saved', { name }));
  });
  const deleteFile = useAction(async (file: FirmwareFile) => {
    const isConfirmed = await confirmAction({
      title: t('downloads.deleteTitle', { name }),
      subtitle: t(
        option.listedFirmware ? 'downloads.deleteListedMessage' : 'downloads.deleteUnlistedMessage',
      ),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await firmwareFileService.deleteFile(file);
    }
  });

  return (
    <FirmwareOptionRow
      option={option}
      trailing={
        option.file ? (
          <IconButton
            icon="trash-can-outline"
            color="secondaryText"
            label={t('option.delete', { name })}
            onPress={() => deleteFile.run(option.file)}
          />
        ) : (
          <IconButton
            icon="download"
            label={t('option.download', { name })}
            onPress={() => downloadPackage.run(option.listedFirmware)}
          />
        )
      }
    />
  );
}
