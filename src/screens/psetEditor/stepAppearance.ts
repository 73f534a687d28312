import type { IconName } from '@/components/common/Icon';
import type { StepType } from '@/domain/pset';
import type { Parameter } from '@/domain/psetParameters';
import type { Tone } from '@/theme/palettes';

/** A step has the same colour in the list and in the profile drawing. */
export const STEP_APPEARANCE: Record<StepType, { icon: IconName; tone: Tone }> = {
  torque: { icon: 'rotate-right', tone: 'info' },
  angle: { icon: 'angle-acute', tone: 'violet' },
  delay: { icon: 'timer-sand', tone: 'warning' },
  prevailing: { icon: 'nut', tone: 'ok' },
};

interface StepSummary {
  main: Parameter;
  limits?: { min: Parameter; max: Parameter };
}

/** The parameters that a collapsed step shows. */
export const STEP_SUMMARIES: Record<StepType, StepSummary> = {
  torque: { main: 'torqueTarget', limits: { min: 'torqueMin', max: 'torqueMax' } },
  angle: { main: 'angleTarget', limits: { min: 'angleMin', max: 'angleMax' } },
  delay: { main: 'delayMs' },
  prevailing: { main: 'windowEndAngle', limits: { min: 'prevailingMin', max: 'prevailingMax' } },
};
