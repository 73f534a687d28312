import type { TFunction } from 'i18next';

import type { Change } from '@/components/common/ChangeList';
import type { ChangeGroup } from '@/components/tool/ChangeGroups';
import {
  useConfigurationDescriptions,
  type Verbosity,
} from '@/components/tool/useConfigurationDescriptions';
import { useDescribeClockOffset } from '@/components/tool/useDescribeClockOffset';
import type { AuditDetail } from '@/domain/audit';
import { FACTORY_CONFIGURATION, type WifiSettings } from '@/domain/configuration';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemoizedTranslation } from '@/hooks/useMemoizedTranslation';
import type { Formatters } from '@/i18n/formatters';

type Translate = TFunction<['audit', 'setup', 'psets']>;
type DetailOf<Kind> = Extract<AuditDetail, { kind: Kind }>;

/** Returns the function that lists an entry's old and new values in the current language. */
export function useDescribeAuditChanges(
  verbosity: Verbosity,
): (detail: AuditDetail) => ChangeGroup[] {
  const { t } = useMemoizedTranslation(['audit', 'setup', 'psets']);
  const formatters = useFormatters();
  const describePsetChanges = useDescribePsetChanges();
  const describeClockOffset = useDescribeClockOffset();
  const { describeSetupChanges, describeWifiChanges, describeConfigurationChanges } =
    useConfigurationDescriptions();

  function describeFields(detail: Exclude<AuditDetail, DetailOf<'restore' | 'reset'>>): Change[] {
    switch (detail.kind) {
      case 'write_pset':
        return describePsetChanges(detail.previous, detail.next);
      case 'clear_slot':
        return describePsetChanges(detail.previous, null);
      case 'set_active_slot':
        return [describeActivation(t, detail)];
      case 'write_setup':
        return describeSetupChanges(detail.previous, detail.next);
      case 'set_clock': {
        const previous = describeClockOffset(detail.previousOffsetMs);
        return [{ label: t('setup:clock.title'), previous, next: t('setup:clock.inSync') }];
      }
      case 'unlock':
        return [
          { label: t('fields.lock'), previous: t('values.locked'), next: t('values.unlocked') },
        ];
      case 'record_service': {
        const previous = formatters.formatNumber(detail.cyclesSinceService);
        return [{ label: t('fields.cyclesSinceService'), previous, next: '0', unit: '' }];
      }
      case 'write_wifi':
        return [
          ...describeWifiChanges(detail.previous, detail.next),
          ...describePassword(t, detail.next),
        ];
      case 'calibrate':
        return describeCalibration(t, formatters, detail);
      case 'upgrade':
        return describeUpgrade(t, formatters, detail);
    }
  }

  return detail => {
    if (detail.kind === 'reset') {
      return describeConfigurationChanges(detail.previous, FACTORY_CONFIGURATION, verbosity);
    }
    if (detail.kind === 'restore') {
      const source = { changes: describeRestoreSource(t, formatters, detail) };
      return [source, ...describeConfigurationChanges(detail.previous, detail.next, verbosity)];
    }
    const changes = describeFields(detail);
    return changes.length > 0 ? [{ changes }] : [];
  };
}

/** A line that has no old value. */
function describeValue(label: string, value: string): Change {
  return { label, previous: null, next: value };
}

function describeActivation(
  t: Translate,
  { previousSlot, slot, psetName }: DetailOf<'set_active_slot'>,
): Change {
  return {
    label: t('setup:changes.activePset'),
    previous: previousSlot === null ? null : t('psets:slotTitle', { slot: previousSlot }),
    next: t('setup:changes.namedSlot', { slot, name: psetName }),
  };
}

function describePassword(t: Translate, writtenWifi: WifiSettings | null): Change[] {
  return writtenWifi === null || writtenWifi.wifiSecurity === 'open'
    ? []
    : [describeValue(t('fields.wifiPassword'), t('values.notRecorded'))];
}

function describeRestoreSource(
  t: Translate,
  { formatDateTime }: Formatters,
  { backupName, sourceSerial, sourceCreatedAt, restoredWifi }: DetailOf<'restore'>,
): Change[] {
  return [
    describeValue(t('fields.source'), backupName ?? t('values.snapshot')),
    describeValue(t('fields.sourceSerial'), sourceSerial),
    describeValue(t('fields.sourceCreatedAt'), formatDateTime(sourceCreatedAt)),
    ...describePassword(t, restoredWifi),
  ];
}

function describeCalibration(
  t: Translate,
  formatters: Formatters,
  { previousFactor, newFactor, controllerSerial }: DetailOf<'calibrate'>,
): Change[] {
  const changes = [describeFactor(t, formatters, { previous: previousFactor, next: newFactor })];
  if (controllerSerial !== null) {
    changes.push(describeValue(t('fields.controller'), controllerSerial));
  }
  return changes;
}

function describeUpgrade(
  t: Translate,
  formatters: Formatters,
  { previousVersion, version, changedSlots, factorChange }: DetailOf<'upgrade'>,
): Change[] {
  const changes: Change[] = [
    { label: t('fields.firmware'), previous: previousVersion, next: version, unit: '' },
  ];
  if (changedSlots.length > 0) {
    changes.push(describeValue(t('fields.changedSlots'), changedSlots.join(', ')));
  }
  if (factorChange) {
    changes.push(describeFactor(t, formatters, factorChange));
  }
  return changes;
}

function describeFactor(
  t: Translate,
  formatters: Formatters,
  { previous, next }: { previous: number; next: number },
): Change {
  return {
    label: t('fields.calibrationFactor'),
    previous: formatters.formatFactor(previous),
    next: formatters.formatFactor(next),
    unit: '',
  };
}
