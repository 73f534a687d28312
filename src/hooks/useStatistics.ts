// A screen that is covered by another unsubscribes, so new rundowns do not run its queries again.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getRevisionKey, type Revision } from '@/domain/analysis/revision';
import type { Period } from '@/domain/period';
import type { MeasuredQuantity } from '@/domain/results/limits';
import { createStatisticsCsvColumns } from '@/i18n/statisticsCsvColumns';
import type {
  PeriodOverview,
  RevisionAnalysis,
  StatisticsScope,
  SummaryFilter,
  ToolHealth,
} from '@/services/StatisticsService';

import { type Action, useAction } from './useAction';
import { useFormatters } from './useFormatters';
import { useIsListPaneVisible } from './useIsListPaneVisible';
import { useServices } from './useServices';
import { useToolRecord } from './useTools';

export function usePeriodOverview(
  toolSerial: string,
  period: Period,
): UseQueryResult<PeriodOverview> {
  const { statisticsService } = useServices();
  return useQuery({
    queryKey: ['results', 'overview', toolSerial, period],
    queryFn: () => statisticsService.loadOverview(toolSerial, period),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export function useToolHealth(toolSerial: string): UseQueryResult<ToolHealth> {
  const { statisticsService } = useServices();
  return useQuery({
    queryKey: ['findings', toolSerial],
    queryFn: () => statisticsService.loadHealth(toolSerial),
    subscribed: useIsListPaneVisible(),
  });
}

export function useRevisionAnalysis(
  scope: StatisticsScope,
  revision: Revision,
  quantity: MeasuredQuantity,
): UseQueryResult<RevisionAnalysis> {
  const { statisticsService } = useServices();
  // In the key, because a new calibration changes the analysis without adding a result.
  const lastCalibratedAt = useToolRecord(scope.toolSerial)?.lastCalibratedAt;
  const inputs = { ...getRevisionKey(revision), limits: revision.limits, lastCalibratedAt };
  return useQuery({
    queryKey: ['results', 'analysis', scope, quantity, inputs],
    queryFn: () => statisticsService.analyzeRevision(scope, revision, quantity),
    subscribed: useIsFocused(),
    // Comparing the data with its previous version would visit the time of every rundown.
    structuralSharing: false,
  });
}

/** Shares the figures of Pset revisions as CSV, in the user's language and units. */
export function useSummaryExport(): Action<SummaryFilter> {
  const { statisticsService } = useServices();
  const { t } = useTranslation(['statistics', 'results', 'common']);
  const { torqueUnit } = useFormatters();
  return useAction((filter: SummaryFilter) =>
    statisticsService.exportSummary(filter, t('title'), createStatisticsCsvColumns(t, torqueUnit)),
  );
}
