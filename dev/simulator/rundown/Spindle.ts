import { TOOL_ERROR_CODES, type ToolErrorCode } from '@dev/simulator/errorCodes';

import type { Joint } from './joint';
import { getOvershootAngle, getTurnAngle, getTurnDurationMs } from './motion';
import { getTargetAngle, type StepPlan } from './stepPlan';
import { TorqueProfile } from './TorqueProfile';

const TORQUE_RESOLUTION = 0.01;
const ANGLE_RESOLUTION = 1;
/** Standard deviations of the shut-off point. */
const TORQUE_DEVIATION_SHARE = 0.01;
const ANGLE_DEVIATION = 0.7;
/** A limit is at least this many standard deviations from its target. */
const DEVIATIONS_PER_TOLERANCE = 4;

export interface RundownConditions {
  joint: Joint;
  /** Measured torque divided by true torque: the sensor gain times the calibration factor. */
  gain: number;
  /** The error of the shut-off point, in standard deviations. */
  shutOffDeviate: number;
  /** Ends the rundown when the measured torque reaches `torque`. */
  interruption: { torque: number; errorCode: ToolErrorCode } | null;
}

/** The spindle turns at a constant speed between two keyframes. */
export type Keyframe = [timeMs: number, angle: number];

/** What the tool measured in one step, unrounded. */
export interface Measurement {
  torque: number;
  angle: number;
  /** The spindle angle from which `angle` was counted. */
  originAngle: number;
  hasReachedTarget: boolean;
  errorCode: ToolErrorCode | null;
}

/** Turns one fastener, step by step. */
export class Spindle {
  readonly keyframes: Keyframe[] = [];
  angle = 0;
  private timeMs = 0;
  private readonly profile: TorqueProfile;

  constructor(private readonly conditions: RundownConditions) {
    this.profile = new TorqueProfile(conditions.joint, conditions.gain);
  }

  runStep(step: StepPlan): Measurement {
    return step.type === 'delay' ? this.holdPosition(step.delayMs) : this.turnUntilStop(step);
  }

  private holdPosition(delayMs: number): Measurement {
    this.timeMs += delayMs;
    this.keyframes.push([this.timeMs, this.angle]);
    const torque = this.profile.getTorque(this.angle);
    return { torque, angle: 0, originAngle: this.angle, hasReachedTarget: true, errorCode: null };
  }

  private turnUntilStop(step: StepPlan): Measurement {
    const monitorStartAngle = this.angle + (step.window?.startAngle ?? 0);
    const originAngle = this.profile.findAngle(step.limits.thresholdTorque ?? 0, this.angle);
    const downshiftAngle = this.profile.findAngle(step.downshiftTorque, this.angle);
    const targetAngle = this.findTargetAngle(step, originAngle);
    const limitAngle = this.findLimitAngle(step, originAngle, monitorStartAngle);
    const overloadAngle = this.profile.findAngle(step.overloadTorque, this.angle);
    const abort = this.findAbort(step, downshiftAngle);
    const shutOffAngle = Math.min(targetAngle, limitAngle, overloadAngle, abort.angle);

    const speedRpm = shutOffAngle < downshiftAngle ? step.freeSpeedRpm : step.finalSpeedRpm;
    // The spindle runs on from a prevailing window into the next step, so it does not overshoot.
    const overshootAngle = step.window ? 0 : getOvershootAngle(speedRpm);
    this.turnTo(Math.min(downshiftAngle, shutOffAngle), step.freeSpeedRpm);
    this.turnTo(Math.min(shutOffAngle + overshootAngle, overloadAngle), speedRpm);

    return {
      torque:
        step.type === 'angle'
          ? this.profile.getTorque(this.angle)
          : this.profile.getPeakTorque(Math.min(monitorStartAngle, this.angle), this.angle),
      angle: Math.max(0, this.angle - originAngle),
      originAngle: Math.min(originAngle, this.angle),
      hasReachedTarget: shutOffAngle === targetAngle && shutOffAngle < abort.angle,
      errorCode: shutOffAngle === abort.angle ? abort.errorCode : null,
    };
  }

  private findTargetAngle(step: StepPlan, originAngle: number): number {
    const { torqueMin, torqueTarget, torqueMax, angleMin, angleTarget, angleMax } = step.limits;
    if (torqueTarget !== null) {
      const deviation = TORQUE_DEVIATION_SHARE * torqueTarget;
      const torque = this.scatterTarget(torqueMin, torqueTarget, torqueMax, deviation);
      return this.profile.findAngle(torque, this.angle);
    }
    if (angleTarget !== null) {
      return originAngle + this.scatterTarget(angleMin, angleTarget, angleMax, ANGLE_DEVIATION);
    }
    return originAngle + (getTargetAngle(step) ?? 0);
  }

  private scatterTarget(
    min: number | null,
    target: number,
    max: number | null,
    maxDeviation: number,
  ): number {
    const tolerance = Math.min(target - (min ?? 0), (max ?? Infinity) - target);
    const deviation = Math.min(maxDeviation, tolerance / DEVIATIONS_PER_TOLERANCE);
    return target + deviation * this.conditions.shutOffDeviate;
  }

  /** The angle of the protective stop: the first reading above a maximum. */
  private findLimitAngle(step: StepPlan, originAngle: number, monitorStartAngle: number): number {
    const { torqueMax, angleMax } = step.limits;
    return Math.min(
      this.profile.findAngle((torqueMax ?? Infinity) + TORQUE_RESOLUTION, monitorStartAngle),
      originAngle + (angleMax ?? Infinity) + ANGLE_RESOLUTION,
    );
  }

  /** The timeout or the interruption, whichever comes first. */
  private findAbort(
    step: StepPlan,
    downshiftAngle: number,
  ): { angle: number; errorCode: ToolErrorCode } {
    const freeSpeedMs = Math.min(
      step.timeoutMs,
      getTurnDurationMs(step.freeSpeedRpm, downshiftAngle - this.angle),
    );
    const timeoutAngle =
      this.angle +
      getTurnAngle(step.freeSpeedRpm, freeSpeedMs) +
      getTurnAngle(step.finalSpeedRpm, step.timeoutMs - freeSpeedMs);
    const { interruption } = this.conditions;
    const angle = this.profile.findAngle(interruption?.torque ?? Infinity, this.angle);
    return interruption && angle < timeoutAngle
      ? { angle, errorCode: interruption.errorCode }
      : { angle: timeoutAngle, errorCode: TOOL_ERROR_CODES.timedOut };
  }

  private turnTo(angle: number, speedRpm: number): void {
    if (angle > this.angle) {
      this.timeMs += getTurnDurationMs(speedRpm, angle - this.angle);
      this.angle = angle;
      this.keyframes.push([this.timeMs, angle]);
    }
  }
}
