import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenList } from '@/components/layout/ScreenList';
import { formatResultKey, type Result } from '@/domain/result';

import { HistoryItem } from './HistoryItem';

interface HistoryListProps {
  toolSerial: string;
  history: UseInfiniteQueryResult<Result[]>;
  header: ReactNode;
  emptyState?: ReactNode;
}

/** A screen's list of stored results, grouped by day. It loads more as the user scrolls. */
export function HistoryList({
  toolSerial,
  history,
  header,
  emptyState,
}: HistoryListProps): ReactElement {
  const results = history.data ?? [];
  return (
    <ScreenList
      data={results}
      keyExtractor={formatResultKey}
      renderItem={({ item, index }) => (
        <HistoryItem
          toolSerial={toolSerial}
          result={item}
          newerResult={results[index - 1]}
          olderResult={results[index + 1]}
        />
      )}
      onEndReached={() => history.hasNextPage && history.fetchNextPage()}
      header={header}
      ListEmptyComponent={<QueryContent query={history}>{() => emptyState}</QueryContent>}
      ListFooterComponent={
        history.error && results.length > 0 ? (
          <ErrorState error={history.error} onRetry={history.refetch} />
        ) : undefined
      }
    />
  );
}
