import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsHeightConstrained } from '@/hooks/useIsHeightConstrained';
import { SCREEN_MARGIN } from '@/theme/metrics';

/** Aligns the glyph of an `IconButton`, not its touch target, with the screen margin. */
const EDGE_PADDING = 4;

interface HeaderBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The top row of every screen, below the status bar. */
export function HeaderBar({ leading, trailing, children }: HeaderBarProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isHeightConstrained = useIsHeightConstrained();
  if (isHeightConstrained) {
    return <View style={{ height: top }} />;
  }
  return (
    <View style={[styles.bar, { marginTop: top, marginLeft: left, marginRight: right }]}>
      {leading}
      <View style={[styles.content, !leading && styles.inset]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: EDGE_PADDING,
    paddingVertical: 4,
  },
  content: { flex: 1 },
  inset: { paddingHorizontal: SCREEN_MARGIN - EDGE_PADDING },
});
