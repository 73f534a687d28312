import type { TFunction } from 'i18next';
import { useCallback } from 'react';

import type { Change } from '@/components/common/ChangeList';
import type { Pset } from '@/domain/pset';
import { diffPsets, type ParameterDifference, type PsetSetting } from '@/domain/psetDiff';
import { TORQUE_UNIT_SYMBOLS, type TorqueUnit } from '@/domain/units';

import { useMemoizedTranslation } from './useMemoizedTranslation';
import { type PsetFormatters, usePsetFormatters } from './usePsetFormatters';

type DescribePsetChanges = (previous: Pset | null, next: Pset | null) => Change[];

/** Null is an empty slot. `torqueUnit` defaults to the unit chosen in Settings. */
export function useDescribePsetChanges(torqueUnit?: TorqueUnit): DescribePsetChanges {
  const { t } = useMemoizedTranslation(['psets', 'common']);
  const formatters = usePsetFormatters(torqueUnit);
  const storedUnitFormatters = usePsetFormatters('Nm');

  return useCallback(
    (previous, next) =>
      diffPsets(previous, next).map(difference => {
        const label = formatters.formatFieldName(difference);
        switch (difference.kind) {
          case 'parameter':
            return { label, ...formatParameters(difference, formatters, storedUnitFormatters) };
          case 'step':
            return {
              label,
              previous: difference.previous && t(`stepTypes.${difference.previous}`),
              next: difference.next && t(`stepTypes.${difference.next}`),
            };
          case 'setting':
            return {
              label,
              previous: previous && formatSetting(t, previous, difference.field),
              next: next && formatSetting(t, next, difference.field),
            };
        }
      }),
    [t, formatters, storedUnitFormatters],
  );
}

/** Falls back to N·m where the user's unit would show a real change as none. */
function formatParameters(
  { field, previous, next }: ParameterDifference,
  formatters: PsetFormatters,
  storedUnitFormatters: PsetFormatters,
): Omit<Change, 'label'> {
  const isHidden =
    previous !== null && next !== null && formatters.isDifferenceHidden(field, previous, next);
  const { formatValue, formatValueWithUnit, getUnit } = isHidden
    ? storedUnitFormatters
    : formatters;
  // `ChangeList` shows the unit after the new value, so a removed value carries its own.
  const formatPrevious = next === null ? formatValueWithUnit : formatValue;
  return {
    previous: previous === null ? null : formatPrevious(field, previous),
    next: next === null ? null : formatValue(field, next),
    unit: getUnit(field),
  };
}

function formatSetting(t: TFunction<['psets', 'common']>, pset: Pset, field: PsetSetting): string {
  switch (field) {
    case 'name':
      return pset.name;
    case 'strategy':
      return t(`strategies.${pset.strategy}`);
    case 'direction':
      return t(`directions.${pset.direction}`);
    case 'reverseAllowed':
      return t(pset.reverseAllowed ? 'common:on' : 'common:off');
    case 'units':
      return TORQUE_UNIT_SYMBOLS[pset.units];
    case 'mode':
      return t(`modes.${pset.mode}`);
  }
}
