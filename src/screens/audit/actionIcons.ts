import type { IconName } from '@/components/common/Icon';
import type { AuditAction } from '@/domain/audit';
import type { Tone } from '@/theme/palettes';

export const ACTION_ICONS: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  write_pset: { icon: 'tune-variant', tone: 'info' },
  write_setup: { icon: 'cog-outline', tone: 'info' },
  restore: { icon: 'content-copy', tone: 'violet' },
  reset: { icon: 'restore-alert', tone: 'neutral' },
  calibrate: { icon: 'scale-balance', tone: 'ok' },
  upgrade: { icon: 'chip', tone: 'warning' },
  wifi: { icon: 'wifi', tone: 'info' },
};
