import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayGroupItem } from '@/components/common/DayGroupItem';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { IconTile } from '@/components/common/IconTile';
import { ListCardItem } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenList } from '@/components/layout/ScreenList';
import type { LogEntry } from '@/domain/logs/logEntry';
import type { LogFile } from '@/domain/toolLog';
import { useLogEntries } from '@/hooks/useLogs';

import { ErrorEntryRow } from './ErrorEntryRow';
import { EventEntryRow } from './EventEntryRow';
import { ResultEntryRow } from './ResultEntryRow';

/** One log, newest entry first. It reads older pages as the user scrolls. */
export function LogEntryList({ file }: { file: LogFile }): ReactElement {
  const { t } = useTranslation('logs');
  const query = useLogEntries(file);
  const entries = query.data ?? [];
  const emptyState = (
    <EmptyState
      icon="file-outline"
      title={t('viewer.emptyTitle')}
      message={t('viewer.emptyMessage')}
    />
  );
  return (
    <ScreenList
      // Most rows are not controls, so a hardware keyboard scrolls the list itself.
      tabIndex={0}
      data={entries}
      renderItem={({ item: entry, index }) => (
        <DayGroupItem
          at={entry.at}
          previousAt={entries[index - 1]?.at ?? null}
          nextAt={entries[index + 1]?.at ?? null}
        >
          {cardPosition => (
            <ListCardItem {...cardPosition}>
              <LogEntryRow entry={entry} />
            </ListCardItem>
          )}
        </DayGroupItem>
      )}
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={
        query.isFetchNextPageError && entries.length > 0 ? (
          <ErrorState error={query.error} onRetry={() => query.fetchNextPage()} />
        ) : undefined
      }
    />
  );
}

const LogEntryRow = memo(function LogEntryRow({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation('logs');
  switch (entry.kind) {
    case 'result':
      return <ResultEntryRow entry={entry} />;
    case 'event':
      return <EventEntryRow entry={entry} />;
    case 'error':
      return <ErrorEntryRow entry={entry} />;
    case 'unreadable':
      return (
        <ListRow
          accessible
          title={t('viewer.unreadableRow')}
          subtitle={t('viewer.keptInFile')}
          leading={<IconTile icon="file-question-outline" tone="warning" />}
        />
      );
  }
});
