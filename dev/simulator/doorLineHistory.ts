// Two weeks of production in two shifts. Five days ago the striker bolts began to arrive oily:
// their slope falls, so the angle of Pset 2 climbs through its maximum.
import { randomLcg } from 'd3-random';
import { isSaturday } from 'date-fns/isSaturday';
import { isSunday } from 'date-fns/isSunday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { TOOL_ERROR_CODES } from './errorCodes';
import { designJoint } from './rundown/designJoint';
import { type JointDesign, scaleSlope } from './rundown/joint';
import type { JointFault } from './rundown/jointFaults';
import { planSteps } from './rundown/stepPlan';
import { STRIKER_PSET } from './samplePsets';
import { runActivePset } from './tool/runActivePset';
import type { ToolMemory } from './tool/toolMemory';
import { ToolStorage } from './tool/ToolStorage';

const HISTORY_DAY_COUNT = 14;
const TOTAL_CYCLE_COUNT = 48_213;
const CYCLES_SINCE_SERVICE = 6940;
const DAYS_SINCE_SERVICE = 33;

const SHIFT_START_HOURS = [6, 14];
const SHIFT_DURATION_MS = 7.5 * 3_600_000;
/** The latest lots are compressed into this time before now, so that today always has results. */
const LATEST_SHIFT_DURATION_MS = 45 * 60_000;
/** The lots of one shift, in order. The last one leaves its slot active. */
const SHIFT_LOTS = [
  { slot: 1, size: 16 },
  { slot: 4, size: 14 },
  { slot: 5, size: 10 },
  { slot: 8, size: 12 },
  { slot: 12, size: 10 },
  { slot: 2, size: 24 },
  { slot: 3, size: 42 },
];

const FAULT_RATE = 0.009;
const OCCASIONAL_FAULTS: JointFault[] = [
  'trigger_released',
  'trigger_released',
  'trigger_released',
  'rehit',
  'seized_thread',
  'stripped_thread',
  'transducer_fault',
  'motor_hot',
];
const LOW_BATTERY_RATE = 0.2;

const DRIFTING_SLOT = 2;
const DRIFT_DAY_COUNT = 5;
const INITIAL_SLOPE_FACTOR = 0.85;
const FINAL_SLOPE_FACTOR = 0.785;
const STRIKER_JOINT = designJoint(planSteps(STRIKER_PSET));

interface Shift {
  startTime: number;
  endTime: number;
}

interface PlannedRundown {
  at: number;
  slot: number;
  jointFault?: JointFault;
}

/** Fills the memory of a tool that holds `DOOR_LINE_PSETS` and has never run. */
export function recordDoorLineHistory(memory: ToolMemory, now: number): void {
  const random = randomLcg(memory.seed + 1);
  const shifts = listShifts(now).map(shift => ({ ...shift, plan: planRundowns(shift, random) }));
  const driftStartTime = startOfDay(subDays(now, DRIFT_DAY_COUNT)).getTime();
  let time = now;
  const storage = new ToolStorage(memory, () => time);

  memory.cycleCount = TOTAL_CYCLE_COUNT - shifts.flatMap(({ plan }) => plan).length;
  memory.lastService = {
    at: subDays(now, DAYS_SINCE_SERVICE).getTime(),
    cycleCount: TOTAL_CYCLE_COUNT - CYCLES_SINCE_SERVICE,
  };
  for (const { startTime, plan } of shifts) {
    time = startTime;
    if (random() < LOW_BATTERY_RATE) {
      storage.logError(TOOL_ERROR_CODES.batteryLow);
    }
    storage.logEvent('battery_fitted', 100);
    for (const { at, slot, jointFault } of plan) {
      time = at;
      if (slot !== memory.configuration.activeSlot) {
        storage.activateSlot(slot);
      }
      if (slot === DRIFTING_SLOT && at >= driftStartTime) {
        memory.jointsBySlot[slot] = getDriftedJoint((at - driftStartTime) / (now - driftStartTime));
      }
      runActivePset(storage, jointFault);
    }
  }
}

function listShifts(now: number): Shift[] {
  const today = startOfDay(now);
  const latestStartTime = Math.max(today.getTime(), now - LATEST_SHIFT_DURATION_MS);
  const completedShifts = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, index) =>
    subDays(today, HISTORY_DAY_COUNT - index),
  )
    .flatMap(day => getShiftStartHours(day).map(hour => setHours(day, hour).getTime()))
    .map(startTime => ({ startTime, endTime: startTime + SHIFT_DURATION_MS }))
    .filter(({ endTime }) => endTime <= latestStartTime);
  return [...completedShifts, { startTime: latestStartTime, endTime: now }];
}

function getShiftStartHours(day: Date): number[] {
  if (isSunday(day)) {
    return [];
  }
  return isSaturday(day) ? SHIFT_START_HOURS.slice(0, 1) : SHIFT_START_HOURS;
}

function planRundowns({ startTime, endTime }: Shift, random: () => number): PlannedRundown[] {
  const outputFactor = 0.85 + 0.3 * random();
  const slots = SHIFT_LOTS.flatMap(({ slot, size }) =>
    new Array<number>(Math.round(size * outputFactor)).fill(slot),
  );
  const intervalMs = (endTime - startTime) / slots.length;
  return slots.map((slot, index) => ({
    at: Math.floor(startTime + (index + 0.5 * random()) * intervalMs),
    slot,
    jointFault:
      random() < FAULT_RATE
        ? OCCASIONAL_FAULTS[Math.floor(random() * OCCASIONAL_FAULTS.length)]
        : undefined,
  }));
}

/** `progress` is 0 when the drift starts and 1 now. */
function getDriftedJoint(progress: number): JointDesign {
  const factor = INITIAL_SLOPE_FACTOR + (FINAL_SLOPE_FACTOR - INITIAL_SLOPE_FACTOR) * progress;
  return scaleSlope(STRIKER_JOINT, factor);
}
