import type { TFunction } from 'i18next';

import type { Change } from '@/components/common/ChangeList';
import type { GeneralSetup, ToolConfiguration, WifiSettings } from '@/domain/configuration';
import {
  diffConfigurations,
  diffSetup,
  diffWifi,
  findSlotPset,
  type SlotChange,
} from '@/domain/configurationDiff';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { Pset } from '@/domain/pset';
import { getFinalTarget } from '@/domain/psetParameters';
import { TORQUE_UNIT_SYMBOLS } from '@/domain/units';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';
import { useMemoizedTranslation } from '@/hooks/useMemoizedTranslation';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';

import type { ChangeGroup } from './ChangeGroups';

type Translate = TFunction<['setup', 'common', 'psets']>;

/** Of an added or cleared Pset, a summary has the target only and a full description every value. */
export type Verbosity = 'summary' | 'full';

interface ConfigurationDescriptions {
  describeSetupChanges(previous: GeneralSetup | null, next: GeneralSetup): Change[];
  describeWifiChanges(previous: WifiSettings | null, next: WifiSettings | null): Change[];
  /** Omits the groups in which nothing differs. */
  describeConfigurationChanges(
    previous: ToolConfiguration,
    next: ToolConfiguration,
    verbosity: Verbosity,
  ): ChangeGroup[];
}

/** Returns the functions that describe a configuration's differences in the current language. */
export function useConfigurationDescriptions(): ConfigurationDescriptions {
  const { t } = useMemoizedTranslation(['setup', 'common', 'psets']);
  const describePsetChanges = useDescribePsetChanges();
  const { formatValue, formatValueWithUnit, getUnit } = usePsetFormatters();

  function describeSetupChanges(previous: GeneralSetup | null, next: GeneralSetup): Change[] {
    return diffSetup(previous, next).map(field => ({
      label: t(`fields.${field}`),
      previous: previous && formatSetupValue(t, previous, field),
      next: formatSetupValue(t, next, field),
    }));
  }

  function describeWifiChanges(previous: WifiSettings | null, next: WifiSettings | null): Change[] {
    return diffWifi(previous, next).map(field => ({
      label: t(`fields.${field}`),
      previous: previous && formatWifiValue(t, previous, field),
      next: next && formatWifiValue(t, next, field),
    }));
  }

  function describeSlot({ slot, previous, next }: SlotChange): ChangeGroup {
    return {
      title: t('changes.namedSlot', { slot, name: (next ?? previous)?.name }),
      changes: describePsetChanges(previous, next),
    };
  }

  function summarizeAddedPset(slot: number, pset: Pset): Change {
    const finalTarget = getFinalTarget(pset);
    return {
      label: t('changes.namedSlot', { slot, name: pset.name }),
      previous: null,
      next: finalTarget && formatValue(finalTarget.parameter, finalTarget.target),
      unit: finalTarget ? getUnit(finalTarget.parameter) : undefined,
    };
  }

  function summarizeClearedPset(slot: number, pset: Pset): Change {
    const finalTarget = getFinalTarget(pset);
    return {
      label: t('changes.namedSlot', { slot, name: pset.name }),
      previous: finalTarget && formatValueWithUnit(finalTarget.parameter, finalTarget.target),
      next: t('changes.emptySlot'),
    };
  }

  function summarizeSlots(slotChanges: SlotChange[]): ChangeGroup[] {
    const addedPsets = slotChanges.flatMap(({ slot, previous, next }) =>
      next && !previous ? summarizeAddedPset(slot, next) : [],
    );
    const clearedPsets = slotChanges.flatMap(({ slot, previous, next }) =>
      previous && !next ? summarizeClearedPset(slot, previous) : [],
    );
    return [
      { title: t('changes.addedPsets'), changes: addedPsets },
      { title: t('changes.clearedPsets'), changes: clearedPsets },
      ...slotChanges.filter(({ previous, next }) => previous && next).map(describeSlot),
    ];
  }

  return {
    describeSetupChanges,
    describeWifiChanges,
    describeConfigurationChanges(previous, next, verbosity) {
      const { isActiveSlotChanged, slotChanges } = diffConfigurations(previous, next);
      return [
        { title: t('general.title'), changes: describeSetupChanges(previous.setup, next.setup) },
        { title: t('wifi.title'), changes: describeWifiChanges(previous.wifi, next.wifi) },
        {
          title: t('changes.psets'),
          changes: isActiveSlotChanged ? [describeActiveSlot(t, previous, next)] : [],
        },
        ...(verbosity === 'full' ? slotChanges.map(describeSlot) : summarizeSlots(slotChanges)),
      ].filter(group => group.changes.length > 0);
    },
  };
}

function formatSetupValue(
  t: Translate,
  setup: GeneralSetup,
  field: keyof GeneralSetup,
): string | null {
  switch (field) {
    case 'toolName':
      return setup.toolName || null;
    case 'units':
      return TORQUE_UNIT_SYMBOLS[setup.units];
    case 'language':
      return LANGUAGE_NAMES[setup.language];
    case 'led':
    case 'buzzer':
    case 'lockOnNok':
      return t(setup[field] ? 'common:on' : 'common:off');
  }
}

function formatWifiValue(
  t: Translate,
  wifi: WifiSettings,
  field: keyof WifiSettings,
): string | null {
  switch (field) {
    case 'wifiSecurity':
      return t(`wifi.security.${wifi.wifiSecurity}`);
    case 'ipMode':
      return t(`wifi.ipModes.${wifi.ipMode}`);
    default:
      return wifi[field];
  }
}

function describeActiveSlot(
  t: Translate,
  previous: ToolConfiguration,
  next: ToolConfiguration,
): Change {
  return {
    label: t('changes.activePset'),
    previous: formatActiveSlot(t, previous),
    next: formatActiveSlot(t, next),
  };
}

function formatActiveSlot(t: Translate, { activeSlot, psets }: ToolConfiguration): string | null {
  return activeSlot === null
    ? null
    : t('changes.namedSlot', { slot: activeSlot, name: findSlotPset(psets, activeSlot)?.name });
}
