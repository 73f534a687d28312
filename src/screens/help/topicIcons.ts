import type { IconName } from '@/components/common/Icon';
import type { HelpTopic } from '@/domain/helpTopic';
import type { Tone } from '@/theme/palettes';

export const TOPIC_ICONS: Record<HelpTopic, { icon: IconName; tone: Tone }> = {
  connect: { icon: 'usb', tone: 'info' },
  liveResults: { icon: 'pulse', tone: 'ok' },
  errorCodes: { icon: 'alert-circle-outline', tone: 'warning' },
  psets: { icon: 'tune-variant', tone: 'info' },
  library: { icon: 'folder-multiple-outline', tone: 'violet' },
  setup: { icon: 'cog-outline', tone: 'info' },
  clone: { icon: 'content-copy', tone: 'violet' },
  calibration: { icon: 'scale-balance', tone: 'ok' },
  firmware: { icon: 'chip', tone: 'warning' },
  statistics: { icon: 'chart-box-outline', tone: 'info' },
  logs: { icon: 'file-document-outline', tone: 'ok' },
  audit: { icon: 'shield-check-outline', tone: 'violet' },
};
