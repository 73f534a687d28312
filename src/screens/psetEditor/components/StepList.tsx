import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { FieldMessage } from '@/components/form/FieldMessage';
import { useOverlay } from '@/components/overlay/useOverlay';
import { STEP_TYPES } from '@/domain/pset';
import type { StepState } from '@/domain/psetForm/evaluateForm';
import { addStep } from '@/domain/psetForm/form';
import { MAX_STEP_COUNT, MIN_STEP_COUNT, type PsetIssue } from '@/domain/psetValidation';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';
import { STEP_APPEARANCE } from '@/screens/psetEditor/stepAppearance';

import { StepCard } from './StepCard';

interface StepListProps {
  steps: StepState[];
  /** Concerns the sequence. While it is still being built, a hint replaces it. */
  error?: PsetIssue;
}

export function StepList({ steps, error }: StepListProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets']);
  const { ranges, isSubmitted, updateForm } = useEditorContext();
  const { selectOption } = useOverlay();
  const { describeIssue } = useDescribePsetIssue();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  async function chooseNewStep(): Promise<void> {
    const type = await selectOption({
      title: t('steps.add'),
      options: STEP_TYPES.map(value => ({
        value,
        label: t(`psets:stepTypes.${value}`),
        description: t(`stepDescriptions.${value}`),
        ...STEP_APPEARANCE[value],
      })),
    });
    if (type) {
      updateForm(form => addStep(form, type, ranges));
      setSelectedIndex(steps.length);
    }
  }

  return (
    <>
      <SectionHeader
        title={t('psets:fields.steps')}
        trailing={t('steps.usage', { stepCount: steps.length, max: MAX_STEP_COUNT })}
      />
      {steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          index={index}
          isLast={index === steps.length - 1}
          isSelected={index === selectedIndex}
          onSelect={setSelectedIndex}
        />
      ))}
      {error && isSubmitted && <FieldMessage message={describeIssue(error)} />}
      {error && !isSubmitted && (
        <AppText variant="detail" color="secondaryText">
          {t('steps.hint', { min: MIN_STEP_COUNT, max: MAX_STEP_COUNT })}
        </AppText>
      )}
      {steps.length < MAX_STEP_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('steps.add')}
          onPress={chooseNewStep}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { borderStyle: 'dashed' },
});
