import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatResultKey, type Result, type ResultFilter, type ResultKey } from '@/domain/result';
import type { ResultLoss } from '@/domain/results/cycleRange';
import { createResultCsvColumns } from '@/i18n/resultCsvColumns';
import { HISTORY_PAGE_SIZE } from '@/services/results/ResultService';

import { type Action, useAction } from './useAction';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

export function useResult(toolSerial: string, key: ResultKey): UseQueryResult<Result | null> {
  const { resultService } = useServices();
  return useQuery({
    queryKey: ['results', 'detail', toolSerial, formatResultKey(key)],
    queryFn: () => resultService.findResult(toolSerial, key),
  });
}

/** The pages loaded so far as one list, newest first. */
export function useResultHistory(filter: ResultFilter): UseInfiniteQueryResult<Result[]> {
  const { resultService } = useServices();
  return useInfiniteQuery({
    queryKey: ['results', 'history', filter],
    queryFn: ({ pageParam }) => resultService.listHistoryPage(filter, pageParam),
    initialPageParam: undefined as ResultKey | undefined,
    getNextPageParam: page => (page.length === HISTORY_PAGE_SIZE ? page.at(-1) : undefined),
    select: flattenPages,
    // A new result reads every loaded page again, which can wait while the list is covered.
    enabled: useIsFocused(),
    // Otherwise the next visit would begin by reading every page of this one again.
    gcTime: 0,
  });
}

export function useResultLosses(toolSerial: string): ResultLoss[] {
  const { resultService } = useServices();
  const query = useQuery({
    queryKey: ['results', 'losses', toolSerial],
    queryFn: () => resultService.listLosses(toolSerial),
  });
  return query.data ?? [];
}

/** Shares the stored results of a filter as CSV, in the user's language and units. */
export function useResultExport(): Action<ResultFilter> {
  const { resultService } = useServices();
  const { t } = useTranslation('results');
  const { torqueUnit } = useFormatters();
  return useAction((filter: ResultFilter) => {
    const columns = createResultCsvColumns(t, filter.toolSerial, torqueUnit);
    return resultService.exportResults(filter, t('fileTitle'), columns);
  });
}

function flattenPages({ pages }: InfiniteData<Result[]>): Result[] {
  return pages.flat();
}
