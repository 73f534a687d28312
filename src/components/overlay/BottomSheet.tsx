import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import {
  Animated,
  BackHandler,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { GAP, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { useVisibilityAnimation } from './useVisibilityAnimation';

const DISMISS_SWIPE_DISTANCE = 24;

interface BottomSheetProps {
  isOpen: boolean;
  /** Called for hardware Back, a tap outside and a downward swipe on the handle. */
  onDismiss(): void;
  onHidden(): void;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onDismiss,
  onHidden,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const { height } = useSafeAreaFrame();
  const visibility = useVisibilityAnimation(isOpen, onHidden);
  const translateY = visibility.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onDismiss]);

  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => dy > DISMISS_SWIPE_DISTANCE && onDismiss(),
      }),
    [onDismiss],
  );

  return (
    <KeyboardAvoidingView
      aria-hidden={!isOpen}
      behavior="padding"
      style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Animated.View aria-hidden style={[styles.scrim, { opacity: visibility }]}>
        <Pressable tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          { marginTop: insets.top + GAP, paddingBottom: bottomInset + GAP },
          { transform: [{ translateY }] },
        ]}
      >
        <View style={styles.handleArea} {...swipeResponder.panHandlers}>
          <View style={styles.handle} />
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: GAP },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: palette.strongBorder },
}));
