import { useEffect } from 'react';
import { Vibration } from 'react-native';

import { useServices } from './useServices';

/** Alternating pauses and pulses. Two pulses distinguish it from a notification. */
const NOK_PATTERN_MS = [0, 250, 120, 250];

/** Vibrates when the connected tool finishes a NOK rundown. */
export function useNokVibration(): void {
  const { resultService } = useServices();
  useEffect(
    () =>
      resultService.events.on('rundownFinished', result => {
        if (result.status !== 'ok') {
          Vibration.vibrate(NOK_PATTERN_MS);
        }
      }),
    [resultService],
  );
}
