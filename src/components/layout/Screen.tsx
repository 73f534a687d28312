import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/usePalette';

interface ScreenProps {
  /** Applies the top inset itself, so that it can draw behind the status bar. */
  header: ReactNode;
  /** An `ActionBar`, which applies the bottom inset itself. */
  footer?: ReactNode;
  /** A `ScreenScrollView` or a `ScreenList`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const padding = { paddingLeft: left, paddingRight: right, paddingBottom: footer ? 0 : bottom };
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={[styles.content, padding]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
