import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { GAP } from '@/theme/metrics';

import { SCREEN_CONTENT_STYLE } from './screenContentStyle';

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  /** A column of cards that scrolls with the list. */
  header?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A screen's virtualised list. Wrap its rows in `ListCardItem` to draw them as one card. */
export function ScreenList<Item>({ header, ...listProps }: ScreenListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
});
