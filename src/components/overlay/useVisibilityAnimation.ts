import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { DURATIONS_MS } from '@/theme/metrics';

/** A value that moves to 1 while `isVisible`, and otherwise to 0 and then calls `onHidden`. */
export function useVisibilityAnimation(isVisible: boolean, onHidden: () => void): Animated.Value {
  const [visibility] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    const duration = isVisible ? DURATIONS_MS.long : DURATIONS_MS.short;
    const animation = Animated.timing(visibility, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) {
        onHidden();
      }
    });
    return animation.stop;
  }, [visibility, isVisible, isMotionReduced, onHidden]);

  return visibility;
}
