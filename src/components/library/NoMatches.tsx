import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

export function NoMatches({ onShowAll }: { onShowAll(): void }): ReactElement {
  const { t } = useTranslation('library');
  return (
    <EmptyState icon="magnify" title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button variant="secondary" label={t('noMatches.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
