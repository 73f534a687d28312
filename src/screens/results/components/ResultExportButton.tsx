import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { ResultFilter } from '@/domain/result';
import { useResultExport } from '@/hooks/useResults';

interface ResultExportButtonProps {
  filter: ResultFilter;
  isDisabled: boolean;
}

export function ResultExportButton({ filter, isDisabled }: ResultExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const resultExport = useResultExport();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-up"
      label={t('exportCsv')}
      isBusy={resultExport.isPending}
      isDisabled={isDisabled}
      onPress={() => resultExport.run(filter)}
    />
  );
}
