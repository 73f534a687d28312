import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useCallback, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Spinner } from '@/components/common/Spinner';
import { ScreenList } from '@/components/layout/ScreenList';
import type { AuditLogEntry } from '@/domain/auditLog';
import { useFormatters } from '@/hooks/useFormatters';
import { GAP } from '@/theme/metrics';

import { AuditEntryRow } from './AuditEntryRow';

interface AuditEntryListProps {
  /** Newest first. */
  entries: AuditLogEntry[];
  hasNextPage: boolean;
  onEndReached(): void;
}

/** One card of entries for each local day. The newest entry starts expanded. */
export function AuditEntryList({
  entries,
  hasNextPage,
  onEndReached,
}: AuditEntryListProps): ReactElement {
  const { formatDay } = useFormatters();
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const setExpanded = useCallback(
    (entryId: string, isExpanded: boolean) =>
      setIsExpandedById(current => ({ ...current, [entryId]: isExpanded })),
    [],
  );

  function renderEntry({ item: entry, index }: ListRenderItemInfo<AuditLogEntry>): ReactElement {
    const isFirstOfDay = !isOnSameDay(entry, entries[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <View style={[styles.dayHeader, index === 0 && styles.firstDayHeader]}>
            <SectionHeader title={formatDay(entry.at)} />
          </View>
        )}
        <ListCardItem isFirst={isFirstOfDay} isLast={!isOnSameDay(entry, entries[index + 1])}>
          <AuditEntryRow
            entry={entry}
            isExpanded={isExpandedById[entry.id] ?? index === 0}
            onChangeExpanded={setExpanded}
          />
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      data={entries}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      ListFooterComponent={hasNextPage ? <Spinner /> : undefined}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function isOnSameDay(entry: AuditLogEntry, adjacentEntry?: AuditLogEntry): boolean {
  return adjacentEntry !== undefined && isSameDay(entry.at, adjacentEntry.at);
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: 14, paddingBottom: 8, paddingHorizontal: 2 },
  firstDayHeader: { paddingTop: 2 },
  footer: { padding: GAP },
});
