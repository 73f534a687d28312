import type { IconName } from '@/components/common/Icon';
import type { ResultStatus } from '@/domain/result';

/** The words of a status are `status.<status>` in the `results` translations. */
export const STATUS_APPEARANCES: Record<ResultStatus, { icon: IconName; tone: 'ok' | 'nok' }> = {
  ok: { icon: 'check-bold', tone: 'ok' },
  nok_torque_high: { icon: 'arrow-up-bold', tone: 'nok' },
  nok_angle_high: { icon: 'arrow-up-bold', tone: 'nok' },
  nok_torque_low: { icon: 'arrow-down-bold', tone: 'nok' },
  nok_angle_low: { icon: 'arrow-down-bold', tone: 'nok' },
  error: { icon: 'alert', tone: 'nok' },
};
