import { randomLcg } from 'd3-random';

import type { CurveSample } from '@/domain/result';

import { getNominalTorque, type Joint } from './joint';
import type { Keyframe } from './Spindle';
import { TorqueProfile } from './TorqueProfile';

const MAX_MOTION_SAMPLE_COUNT = 1900;
const MIN_SAMPLES_PER_KEYFRAME = 60;
const DEGREES_PER_SAMPLE = 2.5;
/** The torque after shut-off, as shares of the final torque. */
const RELEASE_SHARES = [0.9, 0.68, 0.42, 0.22, 0.1, 0.04, 0.01, 0];
const RELEASE_INTERVAL_MS = 5;

/** Enough to regenerate a curve, in a small fraction of the size of its samples. */
export interface CurveParameters {
  joint: Joint;
  gain: number;
  originAngle: number;
  keyframes: Keyframe[];
}

export function generateCurve(parameters: CurveParameters, seed: number): CurveSample[] {
  const { joint, gain, originAngle, keyframes } = parameters;
  const profile = new TorqueProfile(joint, gain);
  const random = randomLcg(seed);
  const rippleTorque = Math.min(0.8 * profile.dragTorque, 0.03 * getNominalTorque(joint));

  const samples = interpolateKeyframes(keyframes).map(([timeMs, angle]) => {
    const torque = profile.getTorque(angle);
    // Ripple only subtracts, and fades after seating, so that peaks equal the reported torques.
    const ripple = 0.35 + 0.2 * Math.sin(angle / 4 + seed) + 0.15 * Math.sin(angle / 57);
    const fade = torque > 0 ? Math.min(1, profile.dragTorque / torque) ** 4 : 0;
    const noise = rippleTorque * fade * (ripple + 0.3 * random());
    return { timeMs, angle: angle - originAngle, torque: torque - noise };
  });

  const startSample = { timeMs: 0, angle: -originAngle, torque: 0 };
  const finalSample = samples.at(-1) ?? startSample;
  const releaseSamples = RELEASE_SHARES.map((share, index) => ({
    timeMs: finalSample.timeMs + (index + 1) * RELEASE_INTERVAL_MS,
    angle: finalSample.angle,
    torque: finalSample.torque * share,
  }));
  return [startSample, ...samples, ...releaseSamples];
}

function interpolateKeyframes(keyframes: Keyframe[]): Keyframe[] {
  const maxSampleCount = Math.floor(MAX_MOTION_SAMPLE_COUNT / keyframes.length);
  return keyframes.flatMap(([endTimeMs, endAngle], keyframeIndex) => {
    const [startTimeMs, startAngle] = keyframes[keyframeIndex - 1] ?? [0, 0];
    const durationMs = endTimeMs - startTimeMs;
    const angle = endAngle - startAngle;
    const sampleCount = Math.min(
      maxSampleCount,
      Math.max(MIN_SAMPLES_PER_KEYFRAME, Math.ceil(angle / DEGREES_PER_SAMPLE)),
    );
    return Array.from({ length: sampleCount }, (_, index): Keyframe => {
      const progress = (index + 1) / sampleCount;
      return [startTimeMs + progress * durationMs, startAngle + progress * angle];
    });
  });
}
