import type { NoticeTone } from '@/components/common/Banner';
import type { CalibrationOutcome } from '@/domain/calibrationRun';

export const OUTCOME_TONES: Record<CalibrationOutcome, NoticeTone> = {
  verified: 'ok',
  not_verified: 'warning',
  out_of_tolerance: 'nok',
  not_confirmed: 'warning',
  failed: 'nok',
};
