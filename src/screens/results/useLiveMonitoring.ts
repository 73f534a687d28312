import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useResultTexts } from '@/hooks/useResultTexts';
import { useServices } from '@/hooks/useServices';

/** While the screen is focused, keeps the display on and, unless paused, announces new results. */
export function useLiveMonitoring(isPaused: boolean): void {
  const { keepAwakeService, resultService } = useServices();
  const { summarizeResult } = useResultTexts();

  useFocusEffect(useCallback(() => keepAwakeService.acquireWakeLock(), [keepAwakeService]));

  useFocusEffect(
    useCallback(
      () =>
        resultService.events.on('rundownFinished', result => {
          if (!isPaused) {
            AccessibilityInfo.announceForAccessibility(summarizeResult(result));
          }
        }),
      [isPaused, resultService, summarizeResult],
    ),
  );
}
