import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form/NumberField';
import { formatEntry } from '@/domain/psetForm/fieldEntry';
import { type FieldState, isOptional, isSuggested } from '@/domain/psetForm/fieldState';
import { enterText } from '@/domain/psetForm/form';
import { type Parameter, PARAMETER_QUANTITIES } from '@/domain/psetParameters';
import { useFormatters } from '@/hooks/useFormatters';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';
import type { psetEditor } from '@/i18n/locales/en';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

/** Below a section title such as Torque, "Min" is label enough. */
const SHORT_LABELS: Partial<Record<Parameter, keyof typeof psetEditor.shortLabels>> = {
  torqueMin: 'min',
  torqueTarget: 'target',
  torqueMax: 'max',
  thresholdTorque: 'threshold',
  angleMin: 'min',
  angleTarget: 'target',
  angleMax: 'max',
  windowStartAngle: 'start',
  windowEndAngle: 'end',
  prevailingMin: 'min',
  prevailingMax: 'max',
  delayMs: 'duration',
};

interface ParameterFieldProps {
  state: FieldState;
  /** Read out with the field. The row displays it. */
  errorMessage?: string;
  onEdit?(): void;
}

export const ParameterField = memo(function ParameterField({
  state,
  errorMessage,
  onEdit,
}: ParameterFieldProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets', 'common']);
  const { units, ranges, updateForm } = useEditorContext();
  const { formatFieldName, getUnit } = usePsetFormatters(units);
  const decimalSeparator = useFormatters().formatNumber(0.5, 1).charAt(1);
  const { field, sectionName } = state;
  const shortLabel = sectionName === 'advanced' ? undefined : SHORT_LABELS[field];

  function handleChangeText(text: string): void {
    onEdit?.();
    updateForm(form => enterText(form, state, text, ranges));
  }

  function getPlaceholder(): string | undefined {
    if (isSuggested(state)) {
      return t('automatic');
    }
    return isOptional(state) ? t('common:none') : undefined;
  }

  return (
    <NumberField
      label={shortLabel ? t(`shortLabels.${shortLabel}`) : t(`psets:fields.${field}`)}
      aria-label={formatFieldName(state)}
      accessibilityHint={errorMessage}
      value={formatEntry(field, state, units, decimalSeparator)}
      placeholder={getPlaceholder()}
      suffix={PARAMETER_QUANTITIES[field] === 'angle' ? t('common:units.degrees') : getUnit(field)}
      hasError={errorMessage !== undefined}
      onChangeText={handleChangeText}
    />
  );
}, isEqual);
