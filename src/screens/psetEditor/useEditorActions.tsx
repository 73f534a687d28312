import { useTranslation } from 'react-i18next';

import { ChangeList } from '@/components/common/ChangeList';
import { useOverlay } from '@/components/overlay/useOverlay';
import { evaluateForm } from '@/domain/psetForm/evaluateForm';
import { applySuggestions, type SuggestionScope } from '@/domain/psetForm/form';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';

import type { PsetEditorState } from './usePsetEditor';

interface EditorActions {
  offerSuggestions(scope: SuggestionScope): Promise<void>;
  offerDiscard(): Promise<void>;
}

/** The actions that replace typed values. Each asks first. */
export function useEditorActions(editor: PsetEditorState): EditorActions {
  const { t } = useTranslation('psetEditor');
  const { confirmAction, showToast } = useOverlay();
  const describeChanges = useDescribePsetChanges(editor.form.settings.units);
  const offerDiscard = useConfirmDiscard(editor.resetForm);

  async function offerSuggestions(scope: SuggestionScope): Promise<void> {
    const suggestedForm = applySuggestions(editor.form, scope);
    const suggestedPset = evaluateForm(suggestedForm, editor.ranges).pset;
    const changes = describeChanges(editor.evaluation.pset, suggestedPset);
    if (changes.length === 0) {
      showToast(t('suggestions.unchanged'), 'info');
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('suggestions.title'),
      subtitle: t('suggestions.description'),
      content: <ChangeList changes={changes} />,
      confirmLabel: t('suggestions.confirm'),
    });
    if (isConfirmed) {
      editor.updateForm(() => suggestedForm);
    }
  }

  return { offerSuggestions, offerDiscard };
}
