import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createVirtualPsetSearch } from '@/domain/library/librarySearch';
import type { VirtualPset } from '@/domain/pset';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';

export const LIBRARY_FILTERS = ['all', 'virtualPsets'] as const;
export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

type SectionItem<Type, Value> =
  | { key: string; type: Type; isHeader: true; values: Value[] }
  | { key: string; type: Type; isHeader: false; value: Value; isFirst: boolean; isLast: boolean };

export type LibraryItem = SectionItem<'virtualPsets', VirtualPset>;

interface LibraryItems {
  /** Gives the loading or error state while there are no items. */
  query: UseQueryResult<unknown>;
  /** Section headers and rows in one list, so that one `FlatList` virtualises them. */
  items: LibraryItem[];
  matchCounts: Record<LibraryFilter, number>;
}

export function useLibraryItems(searchText: string, filter: LibraryFilter): LibraryItems {
  const query = useVirtualPsets();
  const searchPsets = useMemo(() => createVirtualPsetSearch(query.data ?? []), [query.data]);
  const virtualPsets = searchPsets(searchText);
  const items = createSection('virtualPsets', virtualPsets);
  return {
    query,
    items: filter === 'all' ? items : items.filter(item => item.type === filter),
    matchCounts: { all: virtualPsets.length, virtualPsets: virtualPsets.length },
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
