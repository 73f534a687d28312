import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

export function MissingBackup(): ReactElement {
  const { t } = useTranslation('clone');
  return (
    <EmptyState icon="content-copy" title={t('missing.title')} message={t('missing.message')} />
  );
}
