import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NOTICE_ICONS } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { Measurement } from '@/components/common/Measurement';
import { FieldMessage } from '@/components/form/FieldMessage';
import type { StepState } from '@/domain/psetForm/evaluateForm';
import { getSectionFields, hasError, listMainSections } from '@/domain/psetForm/fieldState';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';
import { usePsetFormatters } from '@/hooks/usePsetFormatters';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';
import { STEP_APPEARANCE, STEP_SUMMARIES } from '@/screens/psetEditor/stepAppearance';
import { useAdvancedVisibility } from '@/screens/psetEditor/useAdvancedVisibility';

import { ExpandableCard } from './ExpandableCard';
import { ParameterSection } from './ParameterSection';
import { StepActions } from './StepActions';

interface StepCardProps {
  step: StepState;
  index: number;
  isLast: boolean;
  isSelected: boolean;
  onSelect(index: number | null): void;
}

/**
 * A step's summary, and its fields while it is selected. An error expands it only after Write: a
 * half-typed value in a later step would otherwise push the focused field behind the keyboard.
 */
export const StepCard = memo(function StepCard({
  step,
  index,
  isLast,
  isSelected,
  onSelect,
}: StepCardProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { units, isSubmitted } = useEditorContext();
  const { formatValue, formatValueWithUnit, getUnit } = usePsetFormatters(units);
  const { describeIssue } = useDescribePsetIssue(units);
  const advancedFields = getSectionFields(step.fields, 'advanced');
  const { isVisible: isAdvancedVisible, keepVisible } = useAdvancedVisibility(advancedFields);
  const { id, type, values, fields, warning } = step;
  const { main, limits } = STEP_SUMMARIES[type];

  const selectStep = useCallback(() => onSelect(index), [onSelect, index]);
  const handleAdvancedEdit = useCallback(() => {
    selectStep();
    keepVisible();
  }, [selectStep, keepVisible]);

  function formatSummary(): string {
    if (!limits) {
      return t('stepDescriptions.delay');
    }
    const max = formatValueWithUnit(limits.max, values[limits.max]);
    const range =
      values[limits.min] === null
        ? t('steps.upTo', { max })
        : t('psets:range', { min: formatValue(limits.min, values[limits.min]), max });
    return `${range} · ${formatValueWithUnit('stepSpeedRpm', values.stepSpeedRpm)}`;
  }

  return (
    <ExpandableCard
      {...STEP_APPEARANCE[type]}
      title={t('steps.title', { number: index + 1, type: t(`psets:stepTypes.${type}`) })}
      summary={formatSummary()}
      trailing={
        <>
          <IssueIcon step={step} />
          <Measurement value={formatValue(main, values[main])} unit={getUnit(main) || undefined} />
        </>
      }
      isExpanded={isSelected || (isSubmitted && hasError(fields))}
      onToggle={() => onSelect(isSelected ? null : index)}
      footer={<StepActions stepId={id} index={index} isLast={isLast} onSelect={onSelect} />}
    >
      {listMainSections(fields).map(section => (
        <ParameterSection key={section.name} {...section} onEdit={selectStep} />
      ))}
      {isAdvancedVisible && advancedFields.length > 0 && (
        <ParameterSection name="advanced" fields={advancedFields} onEdit={handleAdvancedEdit} />
      )}
      {warning && <FieldMessage tone="warning" message={describeIssue(warning)} />}
    </ExpandableCard>
  );
}, isEqual);

function IssueIcon({ step: { fields, warning } }: { step: StepState }): ReactElement | null {
  const { t } = useTranslation('psetEditor');
  const isInvalid = hasError(fields);
  if (!isInvalid && !warning && !fields.some(field => field.warning)) {
    return null;
  }
  const tone = isInvalid ? 'nok' : 'warning';
  return (
    <View accessible role="img" aria-label={t(isInvalid ? 'steps.hasError' : 'steps.hasWarning')}>
      <Icon name={NOTICE_ICONS[tone]} size={18} color={tone} />
    </View>
  );
}
