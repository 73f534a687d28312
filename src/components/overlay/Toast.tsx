import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { NOTICE_ICONS, type NoticeTone } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { GAP, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { useVisibilityAnimation } from './useVisibilityAnimation';

const DISPLAY_DURATION_MS = 3500;

export interface ToastContent {
  message: string;
  tone: NoticeTone;
}

interface ToastProps extends ToastContent {
  onHidden(): void;
}

/** A short notice at the top. Touches pass through it to the header below. */
export function Toast({ message, tone, onHidden }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const opacity = useVisibilityAnimation(isVisible, onHidden);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-GAP, 0] });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setIsVisible(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View style={[styles.container, { top, left, right }]}>
      <Animated.View role="status" style={[styles.toast, { opacity, transform: [{ translateY }] }]}>
        <Icon name={NOTICE_ICONS[tone]} color={tone} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: GAP,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  message: { flexShrink: 1 },
}));
