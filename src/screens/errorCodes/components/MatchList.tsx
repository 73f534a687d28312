import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenList } from '@/components/layout/ScreenList';
import type { ErrorCode } from '@/domain/errorCode';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { EMPTY_FILTER, useErrorSearch } from '@/screens/errorCodes/ErrorSearchProvider';
import { GAP } from '@/theme/metrics';

import { CatalogueFooter } from './CatalogueFooter';
import { ErrorCodeCard } from './ErrorCodeCard';
import { ErrorCodeRow } from './ErrorCodeRow';

/** On a phone a match expands in place. The others stay open, so that the list does not jump. */
export function MatchList(): ReactElement {
  const { t } = useTranslation('errorCodes');
  const { indexQuery, filter, matches, openCodes, updateFilter, setOpenCodes } = useErrorSearch();
  const isWideLayout = useIsWideLayout();
  const listRef = useRef<FlatList<ErrorCode>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function isCollapsedRow(index: number): boolean {
    const match = matches[index];
    return match !== undefined && (isWideLayout || !openCodes.includes(match.code));
  }

  const openCode = useCallback(
    (code: string) => {
      Keyboard.dismiss();
      setOpenCodes(isWideLayout ? [code] : [...openCodes, code]);
    },
    [isWideLayout, openCodes, setOpenCodes],
  );

  function renderMatch({ item, index }: ListRenderItemInfo<ErrorCode>): ReactElement {
    const isCollapsed = isCollapsedRow(index);
    const startsCard = !isCollapsed || !isCollapsedRow(index - 1);
    return (
      <View style={index > 0 && startsCard && styles.cardGap}>
        {isCollapsed ? (
          <ListCardItem isFirst={startsCard} isLast={!isCollapsedRow(index + 1)}>
            <ErrorCodeRow
              errorCode={item}
              isSelected={item.code === openCodes.at(-1)}
              onOpen={openCode}
            />
          </ListCardItem>
        ) : (
          <ErrorCodeCard
            errorCode={item}
            onCollapse={() => setOpenCodes(openCodes.filter(code => code !== item.code))}
          />
        )}
      </View>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={matches}
      // Rows have no state, so with index keys a keystroke updates them instead of remounting them.
      keyExtractor={(_match, index) => String(index)}
      // Each keystroke updates every mounted row, so few are kept off screen.
      windowSize={3}
      initialNumToRender={8}
      renderItem={renderMatch}
      keyboardDismissMode="on-drag"
      ListFooterComponent={CatalogueFooter}
      ListEmptyComponent={
        <QueryContent query={indexQuery}>
          {() => (
            <EmptyState icon="magnify" title={t('noMatch.title')} message={t('noMatch.message')}>
              <Button
                variant="secondary"
                label={t('noMatch.showAll')}
                onPress={() => updateFilter(EMPTY_FILTER)}
              />
            </EmptyState>
          )}
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  cardGap: { paddingTop: GAP },
});
