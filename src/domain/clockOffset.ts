/** A clock that is at most this far from the phone's counts as synchronised. */
const CLOCK_TOLERANCE_MS = 2000;

const UNIT_DURATIONS_MS = {
  years: 31_557_600_000,
  days: 86_400_000,
  hours: 3_600_000,
  minutes: 60_000,
  seconds: 1000,
};
const UNITS_ABOVE_SECONDS = ['years', 'days', 'hours', 'minutes'] as const;

interface RoundedClockOffset {
  direction: 'ahead' | 'behind';
  count: number;
  unit: keyof typeof UNIT_DURATIONS_MS;
}

export function isClockInSync(offsetMs: number): boolean {
  return Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS;
}

/** Uses the largest unit that fits twice, so that 90 minutes is not rounded to 2 hours. */
export function roundClockOffset(offsetMs: number): RoundedClockOffset {
  const distanceMs = Math.abs(offsetMs);
  const unit =
    UNITS_ABOVE_SECONDS.find(name => distanceMs >= 2 * UNIT_DURATIONS_MS[name]) ?? 'seconds';
  return {
    direction: offsetMs > 0 ? 'ahead' : 'behind',
    count: Math.round(distanceMs / UNIT_DURATIONS_MS[unit]),
    unit,
  };
}
