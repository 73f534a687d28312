import { startTransition, useEffect, useRef, useState } from 'react';

/** Follows `value` in a later, interruptible render, at most once per `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const nextUpdateTime = useRef(0);

  useEffect(() => {
    const delayMs = Math.max(nextUpdateTime.current - performance.now(), 0);
    const timer = setTimeout(() => {
      nextUpdateTime.current = performance.now() + intervalMs;
      startTransition(() => setThrottledValue(value));
    }, delayMs);
    return () => clearTimeout(timer);
  }, [value, intervalMs]);
  return throttledValue;
}
