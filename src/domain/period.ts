import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const PERIOD_PRESETS = ['today', 'last7Days', 'last30Days'] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_DAY_COUNTS: Record<PeriodPreset, number> = { today: 1, last7Days: 7, last30Days: 30 };

/** Each end is any time within its local day, and both days are included. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export type Period = PeriodPreset | DayRange;

/** `startAt` is inclusive and `endAt` exclusive. Both are local midnights. */
export interface PeriodBounds {
  startAt: number;
  endAt: number;
}

export function getPeriodBounds(period: Period, now: number): PeriodBounds {
  const { firstDay, lastDay } = getDayRange(period, now);
  return {
    startAt: startOfDay(firstDay).getTime(),
    endAt: startOfDay(addDays(lastDay, 1)).getTime(),
  };
}

export function getDayRange(period: Period, now: number): DayRange {
  return typeof period === 'string'
    ? { firstDay: addDays(now, 1 - PRESET_DAY_COUNTS[period]).getTime(), lastDay: now }
    : period;
}

/** The last `maxDayCount` local days within `bounds`, oldest first. A day has 23 to 25 hours. */
export function listLastDays(bounds: PeriodBounds, maxDayCount: number): PeriodBounds[] {
  const days: PeriodBounds[] = [];
  let { endAt } = bounds;
  while (endAt > bounds.startAt && days.length < maxDayCount) {
    const startAt = startOfDay(endAt - 1).getTime();
    days.unshift({ startAt, endAt });
    endAt = startAt;
  }
  return days;
}
