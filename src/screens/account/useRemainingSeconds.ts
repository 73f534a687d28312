import { useEffect, useReducer } from 'react';

/** Counts down to the timestamp `endsAt`, and renders again each second until it reaches 0. */
export function useRemainingSeconds(endsAt: number): number {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(forceRender, 1000);
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  return remainingSeconds;
}
