import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { NamedBackup } from '@/domain/backup';
import { createBackupSearch, createVirtualPsetSearch } from '@/domain/library/librarySearch';
import type { VirtualPset } from '@/domain/pset';
import { useBackups } from '@/hooks/useBackups';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';

export const LIBRARY_FILTERS = ['all', 'virtualPsets', 'backups'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

type SectionItem<Type, Value> =
  | { key: string; type: Type; isHeader: true; values: Value[] }
  | { key: string; type: Type; isHeader: false; value: Value; isFirst: boolean; isLast: boolean };

export type LibraryItem =
  SectionItem<'virtualPsets', VirtualPset> | SectionItem<'backups', NamedBackup>;

interface LibraryItems {
  /** Gives the loading or error state while there are no items. */
  query: UseQueryResult<unknown>;
  /** Section headers and rows in one list, so that one `FlatList` virtualises them. */
  items: LibraryItem[];
  matchCounts: Record<LibraryFilter, number>;
}

export function useLibraryItems(searchText: string, filter: LibraryFilter): LibraryItems {
  const psetQuery = useVirtualPsets();
  const backupQuery = useBackups();
  const searchPsets = useMemo(
    () => createVirtualPsetSearch(psetQuery.data ?? []),
    [psetQuery.data],
  );
  const searchBackups = useMemo(
    () => createBackupSearch(backupQuery.data ?? []),
    [backupQuery.data],
  );

  // One section alone would look like the whole Library, so neither is listed until both are read.
  const unfinishedQuery = [psetQuery, backupQuery].find(query => !query.isSuccess);
  const virtualPsets = unfinishedQuery ? [] : searchPsets(searchText);
  const backups = unfinishedQuery ? [] : searchBackups(searchText);
  const items = [
    ...createSection('virtualPsets', virtualPsets),
    ...createSection('backups', backups),
  ];
  return {
    query: unfinishedQuery ?? psetQuery,
    items: filter === 'all' ? items : items.filter(item => item.type === filter),
    matchCounts: {
      all: virtualPsets.length + backups.length,
      virtualPsets: virtualPsets.length,
      backups: backups.length,
    },
  };
}

function createSection<Type extends string, Value extends { id: string }>(
  type: Type,
  values: Value[],
): SectionItem<Type, Value>[] {
  const rows = values.map((value, index) => ({
    key: value.id,
    type,
    isHeader: false as const,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
  return rows.length === 0 ? [] : [{ key: type, type, isHeader: true, values }, ...rows];
}
