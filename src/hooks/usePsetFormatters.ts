import { useMemo } from 'react';

import type { PsetSetting } from '@/domain/psetDiff';
import { type Parameter, PARAMETER_QUANTITIES } from '@/domain/psetParameters';
import type { TorqueUnit } from '@/domain/units';

import { useFormatters } from './useFormatters';
import { useMemoizedTranslation } from './useMemoizedTranslation';

/** The editor has no value for a field whose text cannot be parsed. */
type OptionalValue = number | null | undefined;

const MISSING_VALUE = '?';

interface FieldPath {
  field: Parameter | PsetSetting | 'steps';
  stepIndex?: number;
}

export interface PsetFormatters {
  /** "Torque min", or "Step 2 · Torque min". */
  formatFieldName(path: FieldPath): string;
  /** 12.0, 90° or 600. */
  formatValue(parameter: Parameter, value: OptionalValue): string;
  /** The unit that follows `formatValue`; empty for an angle or a count. */
  getUnit(parameter: Parameter): string;
  /** 12.0 N·m, 90° or 600 rpm. */
  formatValueWithUnit(parameter: Parameter, value: OptionalValue): string;
  /** True if two different values would be displayed as the same number. */
  isDifferenceHidden(parameter: Parameter, left: number, right: number): boolean;
}

/** `torqueUnit` defaults to the unit chosen in Settings. */
export function usePsetFormatters(torqueUnit?: TorqueUnit): PsetFormatters {
  const { t } = useMemoizedTranslation(['psets', 'common']);
  const formatters = useFormatters(torqueUnit);

  return useMemo(() => {
    function formatFieldName({ field, stepIndex }: FieldPath): string {
      if (stepIndex === undefined) {
        return t(`fields.${field}`);
      }
      return field === 'steps'
        ? t('step', { number: stepIndex + 1 })
        : t('stepField', { number: stepIndex + 1, field: t(`fields.${field}`) });
    }

    function formatValue(parameter: Parameter, value: OptionalValue): string {
      if (typeof value !== 'number') {
        return MISSING_VALUE;
      }
      switch (PARAMETER_QUANTITIES[parameter]) {
        case 'torque':
          return formatters.formatTorque(value);
        case 'angle':
          return formatters.formatAngle(value);
        default:
          return formatters.formatNumber(value);
      }
    }

    function getUnit(parameter: Parameter): string {
      switch (PARAMETER_QUANTITIES[parameter]) {
        case 'torque':
          return formatters.torqueSymbol;
        case 'speed':
          return t('common:units.rpm');
        case 'milliseconds':
          return t('common:units.milliseconds');
        case 'seconds':
          return t('common:units.seconds');
        default:
          return '';
      }
    }

    return {
      formatFieldName,
      formatValue,
      getUnit,
      formatValueWithUnit: (parameter, value) =>
        `${formatValue(parameter, value)}\u00A0${getUnit(parameter)}`.trim(),
      isDifferenceHidden: (parameter, left, right) =>
        left !== right && formatValue(parameter, left) === formatValue(parameter, right),
    };
  }, [t, formatters]);
}
