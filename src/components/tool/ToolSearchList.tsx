import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { SearchField } from '@/components/form/SearchField';
import { ScreenList } from '@/components/layout/ScreenList';
import { NoMatches } from '@/components/library/NoMatches';
import { createSearch } from '@/domain/library/librarySearch';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_ITEM_COUNT = 6;

interface ToolSearchListProps<Item> {
  query: UseQueryResult<Item[]>;
  /** The tool's name, model and serial. It must be a stable function. */
  getSearchText(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** Above the list, unless `query` has no items. */
  introduction?: ReactNode;
  emptyState?: ReactNode;
}

/** A virtualised list with one row per tool. */
export function ToolSearchList<Item>({
  query,
  getSearchText,
  renderRow,
  introduction,
  emptyState,
}: ToolSearchListProps<Item>): ReactElement {
  const { t } = useTranslation('clone');
  const [searchText, setSearchText] = useState('');
  const searchItems = useMemo(
    () => createSearch(query.data ?? [], getSearchText),
    [query.data, getSearchText],
  );
  const matches = searchItems(searchText);
  const itemCount = query.data?.length ?? 0;
  const isSearchable = itemCount >= MIN_SEARCHABLE_ITEM_COUNT;

  return (
    <ScreenList
      header={
        itemCount > 0 &&
        (introduction || isSearchable) && (
          <>
            {introduction}
            {isSearchable && (
              <SearchField
                placeholder={t('recent.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        )
      }
      data={matches}
      keyExtractor={getSearchText}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => (itemCount > 0 ? <NoMatches onShowAll={() => setSearchText('')} /> : emptyState)}
        </QueryContent>
      }
    />
  );
}
