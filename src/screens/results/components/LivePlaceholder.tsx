import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Skeleton } from '@/components/common/Skeleton';
import { useServices } from '@/hooks/useServices';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

/** What Live Results shows while it has no results. */
export function LivePlaceholder(): ReactElement {
  const { t } = useTranslation('results');
  const { resultService } = useServices();
  const isLoaded = useLiveResultsStore(state => state.isLoaded);
  const loadError = useLiveResultsStore(state => state.loadError);

  if (loadError) {
    return <ErrorState error={loadError} onRetry={() => resultService.reloadLiveResults()} />;
  }
  if (!isLoaded) {
    return <Skeleton />;
  }
  return (
    <EmptyState icon="pulse" title={t('live.empty.title')} message={t('live.empty.message')} />
  );
}
