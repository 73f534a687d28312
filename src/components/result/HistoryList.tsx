import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenList } from '@/components/layout/ScreenList';
import { formatResultKey, type Result } from '@/domain/result';
import { useFormatters } from '@/hooks/useFormatters';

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
  const { formatTimeWithSeconds } = useFormatters();
  const results = history.data ?? [];
  return (
    <ScreenList
      data={results}
      keyExtractor={formatResultKey}
      renderItem={({ item, index }) => (
        <HistoryItem
          toolSerial={toolSerial}
          result={item}
          formatTime={formatTimeWithSeconds}
          newerResult={results[index - 1]}
          olderResult={results[index + 1]}
        />
      )}
      onEndReached={() => history.hasNextPage && history.fetchNextPage()}
      header={header}
      ListEmptyComponent={<QueryContent query={history}>{() => emptyState}</QueryContent>}
      ListFooterComponent={<HistoryFooter history={history} />}
    />
  );
}

/** The button is a fallback: a new result cancels the page that scrolling has requested. */
function HistoryFooter({ history }: Pick<HistoryListProps, 'history'>): ReactNode {
  const { t } = useTranslation('results');
  if (history.error && history.data?.length) {
    return <ErrorState error={history.error} onRetry={history.refetch} />;
  }
  return (
    history.hasNextPage && (
      <Button
        variant="text"
        label={t('history.showOlder')}
        isBusy={history.isFetchingNextPage}
        onPress={history.fetchNextPage}
      />
    )
  );
}
