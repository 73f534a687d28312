import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { EventLogEntry, LogEvent } from '@/domain/logs/logEntry';
import { useFormatters } from '@/hooks/useFormatters';
import type { Tone } from '@/theme/palettes';

const EVENT_ICONS: Record<LogEvent['name'], { icon: IconName; tone: Tone }> = {
  pset_written: { icon: 'tune-variant', tone: 'info' },
  slot_cleared: { icon: 'eraser', tone: 'info' },
  slot_activated: { icon: 'play-circle-outline', tone: 'info' },
  setup_written: { icon: 'cog-outline', tone: 'info' },
  wifi_written: { icon: 'wifi', tone: 'info' },
  clock_set: { icon: 'clock-outline', tone: 'info' },
  locked: { icon: 'lock-outline', tone: 'nok' },
  unlocked: { icon: 'lock-open-variant-outline', tone: 'ok' },
  service_recorded: { icon: 'wrench-outline', tone: 'ok' },
  calibrated: { icon: 'scale-balance', tone: 'ok' },
  restored: { icon: 'content-copy', tone: 'violet' },
  factory_reset: { icon: 'restore-alert', tone: 'neutral' },
  firmware_upgraded: { icon: 'chip', tone: 'warning' },
  battery_fitted: { icon: 'battery-high', tone: 'neutral' },
};

export function EventEntryRow({ entry: { at, event } }: { entry: EventLogEntry }): ReactElement {
  const { t } = useTranslation('logs');
  const { formatFactor, formatPercent, formatTimeWithSeconds } = useFormatters();

  function describeEvent(logEvent: LogEvent): string {
    switch (logEvent.name) {
      case 'pset_written':
      case 'slot_cleared':
      case 'slot_activated':
      case 'firmware_upgraded':
        return t(`events.${logEvent.name}`, { value: logEvent.value });
      case 'calibrated':
        return t('events.calibrated', { value: formatFactor(logEvent.value) });
      case 'battery_fitted':
        return logEvent.value === null
          ? t('events.battery_fitted_unmeasured')
          : t('events.battery_fitted', { value: formatPercent(logEvent.value / 100) });
      default:
        return t(`events.${logEvent.name}`);
    }
  }

  return (
    <ListRow
      accessible
      title={event ? describeEvent(event) : t('viewer.unknownEvent')}
      subtitle={formatTimeWithSeconds(at)}
      leading={event ? <IconTile {...EVENT_ICONS[event.name]} /> : <IconTile icon="help" />}
    />
  );
}
