import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/common/Chip';
import { HelpButton } from '@/components/common/HelpButton';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { SearchField } from '@/components/form/SearchField';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { NoMatches } from '@/components/library/NoMatches';
import { useImportFile } from '@/hooks/useSharedFiles';

import { EmptyLibrary } from './components/EmptyLibrary';
import { LibraryListItem } from './components/LibraryListItem';
import { NewPsetButton, NewPsetButtonSpacer } from './components/NewPsetButton';
import { SelectionBar } from './components/SelectionBar';
import { VirtualDraftBanners } from './components/VirtualDraftBanners';
import { useLibraryView } from './LibraryViewProvider';
import { LIBRARY_FILTERS, useLibraryItems } from './useLibraryItems';
import { usePsetSelection } from './usePsetSelection';
import { useVirtualPsetMenu } from './useVirtualPsetMenu';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const [{ searchText, filter }, updateView] = useLibraryView();
  const selection = usePsetSelection();
  const menu = useVirtualPsetMenu();
  const importFile = useImportFile();
  const { query, items, matchCounts } = useLibraryItems(
    searchText,
    selection.isActive ? 'virtualPsets' : filter,
  );
  const isSearching = searchText !== '';
  const hasControls = isSearching || matchCounts.all > 0;

  function showAllItems(): void {
    updateView({ searchText: '', filter: 'all' });
  }

  const emptyState = isSearching ? (
    <NoMatches onShowAll={showAllItems} />
  ) : (
    <EmptyLibrary filter={filter} importFile={importFile} />
  );

  return (
    <Screen
      header={
        <PageHeader
          title={t('title')}
          action={
            <>
              <HelpButton topic="library" />
              <IconButton
                icon="tray-arrow-down"
                label={t('import.action')}
                isBusy={importFile.isPending}
                onPress={importFile.run}
              />
            </>
          }
        />
      }
      footer={selection.isActive && <SelectionBar selection={selection} />}
    >
      <ScreenList
        data={items}
        header={
          <>
            {hasControls && (
              <SearchField
                placeholder={t('search')}
                value={searchText}
                onChangeText={text => updateView({ searchText: text })}
              />
            )}
            {hasControls && !selection.isActive && (
              <ChipRow>
                {LIBRARY_FILTERS.map(option => (
                  <Chip
                    key={option}
                    label={t(`filters.${option}`, { total: matchCounts[option] })}
                    isSelected={option === filter}
                    onPress={() => updateView({ filter: option })}
                  />
                ))}
              </ChipRow>
            )}
            <VirtualDraftBanners />
          </>
        }
        renderItem={({ item }) => <LibraryListItem item={item} selection={selection} menu={menu} />}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        ListFooterComponent={NewPsetButtonSpacer}
      />
      {items.length > 0 && !selection.isActive && <NewPsetButton />}
    </Screen>
  );
}
