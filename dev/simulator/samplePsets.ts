import { roundDecimal } from '@/domain/decimal';
import type { Pset, SlottedPset } from '@/domain/pset';

type TorqueControlPset = Extract<Pset, { strategy: 'torque_control' }>;

const COMMON_SETTINGS = {
  mode: 'assembly',
  units: 'Nm',
  batchCount: 0,
  reverseAllowed: true,
  speedRpm: 600,
  direction: 'clockwise',
  timeoutSeconds: 10,
} as const;

/** A Torque Control Pset with the usual derived values, at a free speed of 600 rpm. */
function createTorquePset(
  name: string,
  min: number,
  target: number,
  max: number,
): TorqueControlPset {
  return {
    strategy: 'torque_control',
    name,
    ...COMMON_SETTINGS,
    torqueMin: min,
    torqueTarget: target,
    torqueMax: max,
    thresholdTorque: roundDecimal(0.5 * target, 2),
    downshiftTorque: roundDecimal(0.3 * target, 2),
    finalSpeedRpm: 50,
  };
}

export const LATCH_PSET = createTorquePset('Latch M6', 7.5, 8, 8.5);

export const STRIKER_PSET = {
  ...createTorquePset('Striker M8', 14, 15, 16),
  strategy: 'torque_control_angle_monitor',
  batchCount: 2,
  angleMin: 40,
  angleMax: 70,
} satisfies Pset;

export const HINGE_PSET = {
  ...createTorquePset('Hinge M8', 11, 12, 13),
  strategy: 'torque_control_angle_monitor',
  batchCount: 6,
  thresholdTorque: 3,
  angleMin: 35,
  angleMax: 64,
} satisfies Pset;

export const LOCK_NUT_PSET = {
  ...createTorquePset('Lock nut M6', 9, 10, 11),
  strategy: 'prevailing_torque',
  mode: 'industrial',
  windowStartAngle: 360,
  windowEndAngle: 1080,
  prevailingMin: 0.8,
  prevailingMax: 2.4,
} satisfies Pset;

export const SEAL_PLATE_PSET = {
  strategy: 'multi_step',
  name: 'Seal plate',
  ...COMMON_SETTINGS,
  mode: 'industrial',
  steps: [
    { type: 'torque', min: 5.5, target: 6, max: 6.5, angleMax: 3600, speedRpm: 600 },
    { type: 'delay', delayMs: 500 },
    { type: 'angle', min: 85, target: 90, max: 95, torqueMax: 14, speedRpm: 120 },
  ],
} satisfies Pset;

export const CHECK_STRAP_PSET = {
  strategy: 'angle_control_torque_monitor',
  name: 'Check strap M8',
  ...COMMON_SETTINGS,
  mode: 'industrial',
  torqueMin: 11,
  torqueMax: 16,
  thresholdTorque: 6,
  downshiftTorque: 4,
  finalSpeedRpm: 50,
  angleMin: 55,
  angleTarget: 60,
  angleMax: 65,
} satisfies Pset;

const MIRROR_PSET = createTorquePset('Mirror M5', 4, 4.5, 5);
const SEAT_RAIL_PSET = { ...createTorquePset('Seat rail M10', 36, 40, 44), speedRpm: 300 };

export const DOOR_LINE_PSETS: SlottedPset[] = [
  { slot: 1, pset: LATCH_PSET },
  { slot: 2, pset: STRIKER_PSET },
  { slot: 3, pset: HINGE_PSET },
  { slot: 4, pset: LOCK_NUT_PSET },
  { slot: 5, pset: SEAL_PLATE_PSET },
  { slot: 8, pset: MIRROR_PSET },
  { slot: 12, pset: CHECK_STRAP_PSET },
];

export const CHASSIS_LINE_PSETS: SlottedPset[] = [
  { slot: 1, pset: { ...SEAT_RAIL_PSET, batchCount: 4 } },
  {
    slot: 2,
    pset: {
      ...createTorquePset('Belt anchor M10', 42, 45, 48),
      strategy: 'torque_control_angle_monitor',
      speedRpm: 300,
      angleMin: 40,
      angleMax: 80,
    },
  },
  { slot: 3, pset: { ...createTorquePset('Cross member M8', 22.5, 25, 27.5), speedRpm: 300 } },
];

const DEFAULT_PSET_BY_MODEL: Record<string, Pset> = {
  'CT-08P': MIRROR_PSET,
  'CA-60R': SEAT_RAIL_PSET,
};

export function getDefaultPset(model: string): Pset {
  return DEFAULT_PSET_BY_MODEL[model] ?? LATCH_PSET;
}
