import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useOverlay } from '@/components/overlay/useOverlay';
import { deleteStep, moveStep } from '@/domain/psetForm/form';
import { useEditorContext } from '@/screens/psetEditor/EditorContext';

interface StepActionsProps {
  stepId: number;
  index: number;
  isLast: boolean;
  onSelect(index: number | null): void;
}

export const StepActions = memo(function StepActions({
  stepId,
  index,
  isLast,
  onSelect,
}: StepActionsProps): ReactElement {
  const { t } = useTranslation(['psetEditor', 'common']);
  const { updateForm } = useEditorContext();
  const { confirmAction } = useOverlay();
  const number = index + 1;

  function moveToIndex(toIndex: number): void {
    updateForm(form => moveStep(form, stepId, toIndex));
    onSelect(toIndex);
  }

  async function offerDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('steps.deleteTitle', { number }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateForm(form => deleteStep(form, stepId));
      onSelect(null);
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="text"
        icon="arrow-up"
        label={t('steps.moveUp')}
        accessibilityLabel={t('steps.moveUpLabel', { number })}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <Button
        variant="text"
        icon="arrow-down"
        label={t('steps.moveDown')}
        accessibilityLabel={t('steps.moveDownLabel', { number })}
        isDisabled={isLast}
        onPress={() => moveToIndex(index + 1)}
      />
      <Button
        variant="destructiveText"
        icon="trash-can-outline"
        label={t('common:delete')}
        accessibilityLabel={t('steps.deleteLabel', { number })}
        onPress={offerDeletion}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
});
