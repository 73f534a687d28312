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

/** Entries by local day. The newest starts expanded, and an expanded entry ends its card. */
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

  function isExpandedAt(index: number): boolean {
    const entry = entries[index];
    return entry !== undefined && (isExpandedById[entry.id] ?? index === 0);
  }

  /** Also true one past the last entry, which closes the last card. */
  function isDayStart(index: number): boolean {
    const [previousEntry, entry] = [entries[index - 1], entries[index]];
    return !previousEntry || !entry || !isSameDay(previousEntry.at, entry.at);
  }

  function isCardStart(index: number): boolean {
    return isDayStart(index) || isExpandedAt(index - 1);
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<AuditLogEntry>): ReactElement {
    const isCardEnd = isCardStart(index + 1);
    return (
      <View style={isCardEnd && styles.cardEnd}>
        {isDayStart(index) && (
          <View style={styles.dayHeader}>
            <SectionHeader title={formatDay(entry.at)} />
          </View>
        )}
        <ListCardItem isFirst={isCardStart(index)} isLast={isCardEnd}>
          <AuditEntryRow
            entry={entry}
            isExpanded={isExpandedAt(index)}
            onChangeExpanded={setExpanded}
          />
        </ListCardItem>
      </View>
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

const styles = StyleSheet.create({
  dayHeader: { padding: 2, paddingBottom: 8 },
  cardEnd: { paddingBottom: GAP },
  footer: { padding: GAP },
});
