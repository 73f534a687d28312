import { TOOL_ERROR_CODES, type ToolErrorCode } from '@dev/simulator/errorCodes';

import { getNominalTorque, type Joint, scaleSlope } from './joint';
import { getOvershootAngle } from './motion';
import type { RundownConditions } from './Spindle';
import type { StepPlan } from './stepPlan';

type FaultEffect = (
  joint: Joint,
  steps: StepPlan[],
) => Partial<Pick<RundownConditions, 'joint' | 'interruption'>>;

/** The rotation, in degrees, over which each equal part of a crossed thread's torque builds up. */
const CROSS_THREAD_ANGLES = [70, 160, 45, 130, 55, 110];

/** Each comment gives the usual result under Torque Control/Angle Monitor. */
export const JOINT_FAULTS = {
  /** Angle high. Plain Torque Control passes it. */
  cross_thread: joint => {
    const torqueRise = getNominalTorque(joint) / CROSS_THREAD_ANGLES.length;
    const segments = CROSS_THREAD_ANGLES.map(angle => ({ angle, torqueRise }));
    return { joint: { ...joint, seatAngle: 360, segments } };
  },
  /** Angle high and torque low. Plain Torque Control times out with torque low. */
  stripped_thread: joint => {
    const nominalTorque = getNominalTorque(joint);
    const nominalAngle = joint.segments.reduce((sum, { angle }) => sum + angle, 0);
    const segments = [
      { angle: 0.7 * nominalAngle, torqueRise: 0.7 * nominalTorque - joint.dragTorque },
      { angle: 3 * nominalAngle, torqueRise: -0.55 * nominalTorque },
    ];
    return { joint: { ...joint, segments } };
  },
  /** Angle low, and often torque high. */
  rehit: joint => {
    const segments = [{ angle: 4, torqueRise: getNominalTorque(joint) }];
    return { joint: { dragTorque: 0, seatAngle: 1, segments } };
  },
  /** Angle low. Plain Torque Control passes it. */
  bottomed_out: joint => ({ joint: scaleSlope({ ...joint, seatAngle: 0.8 * joint.seatAngle }, 5) }),
  /** Angle high; also torque low if a narrow angle maximum stops the tool early. */
  oily_thread: joint => ({ joint: scaleSlope(joint, 0.6) }),
  /** Torque high under every strategy: overshoot alone carries the torque past its maximum. */
  seized_thread: (joint, steps) => {
    const nominalTorque = getNominalTorque(joint);
    const slopes = steps.map(({ limits, finalSpeedRpm }) =>
      limits.torqueMax === null
        ? 0
        : (1.05 * limits.torqueMax - nominalTorque) / getOvershootAngle(finalSpeedRpm),
    );
    const segments = [{ angle: nominalTorque / Math.max(...slopes), torqueRise: nominalTorque }];
    // Repeating the segment moves the yield point above any torque maximum.
    return { joint: { ...joint, segments: [...segments, ...segments, ...segments] } };
  },
  /** Torque low in a prevailing window; no effect without one. */
  worn_lock_nut: joint => ({ joint: { ...joint, dragTorque: 0.1 * joint.dragTorque } }),
  /** Torque high in a prevailing window; no effect without one. */
  damaged_thread: joint => ({ joint: { ...joint, dragTorque: 2.2 * joint.dragTorque } }),
  /** Torque low, also under plain Torque Control. */
  trigger_released: interruptAt(0.85, TOOL_ERROR_CODES.triggerReleased),
  /** This fault and those below give the status `error` under every strategy. */
  transducer_fault: interruptAt(0.25, TOOL_ERROR_CODES.transducerZero),
  angle_sensor_fault: interruptAt(0.55, TOOL_ERROR_CODES.angleSensorLost),
  motor_hot: interruptAt(0.65, TOOL_ERROR_CODES.motorHot),
  motor_stall: interruptAt(0.8, TOOL_ERROR_CODES.stalled),
  voltage_collapse: interruptAt(0.75, TOOL_ERROR_CODES.voltageCollapse),
} satisfies Record<string, FaultEffect>;

export type JointFault = keyof typeof JOINT_FAULTS;

function interruptAt(torqueShare: number, errorCode: ToolErrorCode): FaultEffect {
  return joint => ({ interruption: { torque: torqueShare * getNominalTorque(joint), errorCode } });
}
