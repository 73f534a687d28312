import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { SearchField } from '@/components/form/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { NoMatches } from '@/components/library/NoMatches';
import { useLoadVirtualPset } from '@/components/library/useLoadVirtualPset';
import { VirtualPsetRow } from '@/components/library/VirtualPsetRow';
import { createVirtualPsetSearch } from '@/domain/library/librarySearch';
import type { VirtualPset } from '@/domain/pset';
import { getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import type { ToolScreenProps } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Chooses the virtual Pset to write to one slot. */
export function LoadFromLibraryScreen({
  route,
  navigation,
}: ToolScreenProps<'LoadFromLibrary'>): ReactElement {
  const { slot } = route.params;
  const { t } = useTranslation(['psetList', 'library']);
  const tool = useConnectedTool();
  const query = useVirtualPsets();
  const loadVirtualPset = useLoadVirtualPset();
  const [searchText, setSearchText] = useState('');
  const search = useMemo(() => createVirtualPsetSearch(query.data ?? []), [query.data]);
  const matches = search(searchText);
  const hasVirtualPsets = !!query.data?.length;

  const load = useAction(async (virtualPset: VirtualPset) => {
    if ((await loadVirtualPset(tool, virtualPset, slot)) && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const emptyState = hasVirtualPsets ? (
    <NoMatches onShowAll={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon="folder-multiple-outline"
      title={t('load.emptyTitle')}
      message={t('load.emptyMessage')}
    >
      <Button label={t('load.openLibrary')} onPress={() => navigation.navigate('LibraryTab')} />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('menu.load')}
          subtitle={t('load.subtitle', { slot, toolName: getToolName(tool) })}
        />
      }
    >
      <ScreenList
        data={matches}
        header={
          hasVirtualPsets && (
            <SearchField
              placeholder={t('library:search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <VirtualPsetRow
              virtualPset={item}
              isBusy={item.id === load.pendingInput?.id}
              onPress={() => load.run(item)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      />
    </Screen>
  );
}
