import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useServices } from '@/hooks/useServices';

/** Returns to the first step. */
export function AnotherFileButton({ variant }: { variant: 'primary' | 'text' }): ReactElement {
  const { t } = useTranslation('firmware');
  const { upgradeService } = useServices();
  return (
    <Button
      variant={variant}
      icon="folder-open-outline"
      label={t('chooseAnotherFile')}
      onPress={() => upgradeService.resetState()}
    />
  );
}
