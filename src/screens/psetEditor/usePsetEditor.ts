import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';

import type { DraftKey } from '@/domain/draft';
import type { Pset } from '@/domain/pset';
import { findDraftForm } from '@/domain/psetDraft';
import { evaluateForm, type FormEvaluation, hasEdits } from '@/domain/psetForm/evaluateForm';
import { createBlankForm, createForm, type PsetForm } from '@/domain/psetForm/form';
import type { ToolRanges } from '@/domain/toolModel';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/useSettingsStore';

import type { EditorEnvironment } from './EditorContext';

interface PsetEditorOptions {
  /** Read once: give the component a `key` if the edited item can change. */
  draftKey: DraftKey;
  /** What the slot or the Library holds now; null for a new Pset. */
  storedPset: Pset | null;
  defaultName: string;
  ranges: ToolRanges;
}

export interface PsetEditorState extends Pick<EditorEnvironment, 'ranges' | 'updateForm'> {
  form: PsetForm;
  evaluation: FormEvaluation;
  /** True if the form differs from the stored Pset. */
  isEdited: boolean;
  /** True if the stored Pset has changed since the edits began. */
  isOutdated: boolean;
  /** True if the edits began before this editor was opened. */
  isRestored: boolean;
  submitCount: number;
  /** Returns the Pset if it is valid. Otherwise the editor scrolls to the first error. */
  submitForm(): Pset | null;
  resetForm(): void;
}

/**
 * Holds the form, and stores it as a draft for exactly as long as its Pset differs. The draft is
 * not the form's state, since a form with no draft still keeps text typed for another strategy.
 */
export function usePsetEditor(options: PsetEditorOptions): PsetEditorState {
  const { storedPset, defaultName, ranges } = options;
  const { draftService } = useServices();
  const defaultUnits = useSettingsStore(settings => settings.defaultUnits);
  const [draftKey] = useState(options.draftKey);
  const [blankForm] = useState(() => createBlankForm(defaultName, defaultUnits));
  const [draft, setDraft] = useState(() =>
    findDraftForm(draftService.store.getState().drafts, draftKey),
  );
  const [form, setForm] = useState(draft ?? createUneditedForm);
  const [submitCount, setSubmitCount] = useState(0);
  const [previousStoredPset, setPreviousStoredPset] = useState(storedPset);

  const evaluation = useMemo(() => evaluateForm(form, ranges), [form, ranges]);
  const blankPset = useMemo(() => evaluateForm(blankForm, ranges).pset, [blankForm, ranges]);
  const isEdited = hasEdits(evaluation, storedPset ?? blankPset);

  function createUneditedForm(): PsetForm {
    return storedPset ? createForm(storedPset) : blankForm;
  }

  function resetForm(): void {
    setForm(createUneditedForm());
    setDraft(undefined);
    setSubmitCount(0);
  }

  // The form follows a change of the stored Pset whenever that loses nothing, as after a write.
  // A keystroke must never reset it, or the next key would extend text that the user did not type.
  if (!isEqual(storedPset, previousStoredPset)) {
    setPreviousStoredPset(storedPset);
    const wasEdited = hasEdits(evaluation, previousStoredPset ?? blankPset);
    if (!wasEdited || !isEdited) {
      resetForm();
    }
  }

  useEffect(() => {
    if (isEdited) {
      draftService.saveDraft(draftKey, form);
    } else {
      draftService.discardDraft(draftKey);
    }
  }, [draftService, draftKey, form, isEdited]);

  return {
    form,
    evaluation,
    ranges,
    isEdited,
    isOutdated: isEdited && !isEqual(form.basePset, storedPset),
    isRestored: draft !== undefined && isEdited,
    submitCount,
    updateForm: setForm,
    resetForm,
    submitForm() {
      setSubmitCount(count => count + 1);
      return evaluation.isValid ? evaluation.pset : null;
    },
  };
}
