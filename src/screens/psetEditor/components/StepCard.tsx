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
  onSelect(stepId: number | null): void;
}

/** A step's summary. Its fields are shown while it is selected or has an error. */
export const StepCard = memo(function StepCard({
  step,
  index,
  isLast,
  isSelected,
  onSelect,
}: StepCardProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { units } = useEditorContext();
  const { formatValue, formatValueWithUnit, getUnit } = usePsetFormatters(units);
  const { describeIssue } = useDescribePsetIssue(units);
  const advancedFields = getSectionFields(step.fields, 'advanced');
  const { isVisible: isAdvancedVisible, keepVisible } = useAdvancedVisibility(advancedFields);
  const { id, type, values, fields, warning } = step;
  const { main, limits } = STEP_SUMMARIES[type];

  const selectStep = useCallback(() => onSelect(id), [onSelect, id]);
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
          {(warning !== undefined || fields.some(field => field.warning)) && (
            <View accessible role="img" aria-label={t('steps.hasWarning')}>
              <Icon name={NOTICE_ICONS.warning} size={18} color="warning" />
            </View>
          )}
          <Measurement value={formatValue(main, values[main])} unit={getUnit(main) || undefined} />
        </>
      }
      isExpanded={isSelected || hasError(fields)}
      onToggle={() => onSelect(isSelected ? null : id)}
      footer={<StepActions stepId={id} index={index} isLast={isLast} />}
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
