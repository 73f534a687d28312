// The parameters of each strategy and step type, grouped as the editor shows them.
import type { StepType, Strategy } from '@/domain/pset';
import type { Parameter } from '@/domain/psetParameters';

/** Assembly mode hides `advanced`. */
export type SectionName =
  'torque' | 'angle' | 'window' | 'prevailing' | 'delay' | 'advanced' | 'common';

export type Layout = [name: SectionName, parameters: Parameter[]][];

const TORQUE: Parameter[] = ['torqueMin', 'torqueTarget', 'torqueMax'];
const ANGLE: Parameter[] = ['angleMin', 'angleTarget', 'angleMax'];
const WINDOW: Parameter[] = ['windowStartAngle', 'windowEndAngle'];
const PREVAILING: Parameter[] = ['prevailingMin', 'prevailingMax'];
const ADVANCED: Parameter[] = ['downshiftTorque', 'finalSpeedRpm', 'timeoutSeconds'];
const COMMON: Parameter[] = ['batchCount', 'speedRpm'];

export const STRATEGY_LAYOUTS: Record<Strategy, Layout> = {
  torque_control: [
    ['torque', TORQUE],
    ['advanced', ['thresholdTorque', ...ADVANCED]],
    ['common', COMMON],
  ],
  torque_control_angle_monitor: [
    ['torque', TORQUE],
    ['angle', ['thresholdTorque', 'angleMin', 'angleMax']],
    ['advanced', ADVANCED],
    ['common', COMMON],
  ],
  angle_control_torque_monitor: [
    ['angle', ANGLE],
    ['torque', ['thresholdTorque', 'torqueMin', 'torqueMax']],
    ['advanced', ADVANCED],
    ['common', COMMON],
  ],
  prevailing_torque: [
    ['torque', TORQUE],
    ['window', WINDOW],
    ['prevailing', PREVAILING],
    ['advanced', ['thresholdTorque', ...ADVANCED]],
    ['common', COMMON],
  ],
  multi_step: [
    ['advanced', ['timeoutSeconds']],
    ['common', COMMON],
  ],
};

export const STEP_LAYOUTS: Record<StepType, Layout> = {
  torque: [
    ['torque', TORQUE],
    ['advanced', ['angleMax', 'stepSpeedRpm']],
  ],
  angle: [
    ['angle', ANGLE],
    ['torque', ['torqueMax']],
    ['advanced', ['stepSpeedRpm']],
  ],
  delay: [['delay', ['delayMs']]],
  prevailing: [
    ['window', WINDOW],
    ['prevailing', PREVAILING],
    ['advanced', ['stepSpeedRpm']],
  ],
};

/** The parameters of one section, or without `sectionName` of the whole layout. */
export function listParameters(layout: Layout, sectionName?: SectionName): Parameter[] {
  return layout
    .filter(([name]) => sectionName === undefined || name === sectionName)
    .flatMap(([, parameters]) => parameters);
}
