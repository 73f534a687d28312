import type { KeepAwake } from '@/platform/device';

/** Keeps the screen on while any holder needs it, so that one cannot release another's hold. */
export class KeepAwakeService {
  private readonly holders = new Set<symbol>();

  constructor(private readonly keepAwake: KeepAwake) {}

  /** Returns the function that releases this lock. */
  acquireWakeLock(): () => void {
    const holder = Symbol();
    this.holders.add(holder);
    this.keepAwake.activate();
    return () => {
      this.holders.delete(holder);
      if (this.holders.size === 0) {
        this.keepAwake.deactivate();
      }
    };
  }
}
