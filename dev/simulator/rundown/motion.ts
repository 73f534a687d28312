const DEGREES_PER_MS_AT_1_RPM = 0.006;
/** The time from the shut-off signal until the spindle stands still. */
const STOP_TIME_MS = 2;

export function getTurnAngle(speedRpm: number, durationMs: number): number {
  return speedRpm * DEGREES_PER_MS_AT_1_RPM * durationMs;
}

export function getTurnDurationMs(speedRpm: number, angle: number): number {
  return angle / (speedRpm * DEGREES_PER_MS_AT_1_RPM);
}

export function getOvershootAngle(speedRpm: number): number {
  return getTurnAngle(speedRpm, STOP_TIME_MS);
}
