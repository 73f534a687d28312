/** The first call runs `callback` at once. Further calls run it once at the end of the interval. */
export function throttleCallback(callback: () => void, intervalMs: number): () => void {
  let isThrottled = false;
  let hasPendingCall = false;

  return function runThrottled(): void {
    hasPendingCall = isThrottled;
    if (isThrottled) {
      return;
    }
    isThrottled = true;
    setTimeout(() => {
      isThrottled = false;
      if (hasPendingCall) {
        runThrottled();
      }
    }, intervalMs);
    callback();
  };
}
