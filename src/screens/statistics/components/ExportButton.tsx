import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useOverlay } from '@/components/overlay/useOverlay';
import { isSameRevision, type RevisionKey } from '@/domain/analysis/revision';
import { useResultExport } from '@/hooks/useResults';
import { useSummaryExport } from '@/hooks/useStatistics';
import type { PeriodOverview } from '@/services/StatisticsService';

interface ExportButtonProps {
  overview: PeriodOverview | undefined;
  /** Restricts the export to one revision. */
  revisionKey?: RevisionKey;
}

export function ExportButton({ overview, revisionKey }: ExportButtonProps): ReactElement {
  const { t } = useTranslation(['statistics', 'common']);
  const { showMenu } = useOverlay();
  const summaryExport = useSummaryExport();
  const resultExport = useResultExport();
  const hasResults = overview?.revisions.some(
    revision => !revisionKey || isSameRevision(revision, revisionKey),
  );

  function openMenu({ scope }: PeriodOverview): void {
    void showMenu({
      title: t('common:exportCsv'),
      subtitle: revisionKey ? undefined : t('allPsets'),
      items: [
        {
          icon: 'sigma',
          tone: 'violet',
          label: t('export.summary'),
          description: t('export.summaryDescription'),
          onPress: () => summaryExport.run({ scope, revisionKey }),
        },
        {
          icon: 'table',
          tone: 'info',
          label: t('export.results'),
          description: t('export.resultsDescription'),
          onPress: () => resultExport.run({ ...scope, ...revisionKey }),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="tray-arrow-up"
      label={t('common:exportCsv')}
      isBusy={summaryExport.isPending || resultExport.isPending}
      isDisabled={!hasResults}
      onPress={() => overview && openMenu(overview)}
    />
  );
}
