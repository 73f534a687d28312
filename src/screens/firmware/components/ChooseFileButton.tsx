import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useOpenFirmwareFile } from '@/hooks/useFirmware';
import { useServices } from '@/hooks/useServices';

export function ChooseFileButton(): ReactElement {
  const { t } = useTranslation('firmware');
  const { firmwareFileService } = useServices();
  const openFirmwareFile = useOpenFirmwareFile();
  const chooseFile = useAction(async () => {
    const cachedPath = await firmwareFileService.pickPackage();
    if (cachedPath) {
      await openFirmwareFile(cachedPath);
    }
  });

  return (
    <Button
      icon="folder-open-outline"
      label={t('chooseFile')}
      isBusy={chooseFile.isPending}
      onPress={() => chooseFile.run()}
    />
  );
}
