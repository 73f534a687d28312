import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/common/ButtonRow';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

/** The screen's main buttons, above the keyboard and the bottom inset. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const padding = {
    paddingLeft: SCREEN_MARGIN + insets.left,
    paddingRight: SCREEN_MARGIN + insets.right,
    paddingBottom: GAP + (isKeyboardVisible ? 0 : insets.bottom),
  };
  return (
    <View style={[styles.bar, padding]}>
      <View style={styles.content}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    paddingTop: GAP,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
