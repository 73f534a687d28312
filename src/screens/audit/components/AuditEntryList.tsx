import { type ReactElement, useCallback, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { DayGroupItem } from '@/components/common/DayGroupItem';
import { ListCardItem } from '@/components/common/ListCard';
import { Spinner } from '@/components/common/Spinner';
import { ScreenList } from '@/components/layout/ScreenList';
import type { AuditLogEntry } from '@/domain/auditLog';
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

  function renderEntry({ item: entry, index }: ListRenderItemInfo<AuditLogEntry>): ReactElement {
    const isExpanded = isExpandedAt(index);
    return (
      <DayGroupItem
        at={entry.at}
        previousAt={entries[index - 1]?.at ?? null}
        nextAt={entries[index + 1]?.at ?? null}
      >
        {({ isFirst, isLast }) => (
          <View style={isExpanded && !isLast && styles.cardGap}>
            <ListCardItem
              isFirst={isFirst || isExpandedAt(index - 1)}
              isLast={isLast || isExpanded}
            >
              <AuditEntryRow entry={entry} isExpanded={isExpanded} onChangeExpanded={setExpanded} />
            </ListCardItem>
          </View>
        )}
      </DayGroupItem>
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
  cardGap: { paddingBottom: GAP },
  footer: { padding: GAP },
});
