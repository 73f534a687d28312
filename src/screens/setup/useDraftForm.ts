import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type ResolverResult,
  useForm,
} from 'react-hook-form';

import { useDescribeSetupError } from '@/components/tool/useDescribeSetupError';
import type { DraftKey } from '@/domain/draft';
import type { SetupErrors } from '@/domain/setupValidation';
import { type Action, useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';

/** This field is held in memory only. */
const PASSWORD_FIELD = 'password';

interface DraftFormOptions<Values> {
  draftKey: DraftKey;
  /** What the tool holds. Its identity must change only with a new reading. */
  toolValues: Values;
  validateValues(values: Values): SetupErrors<Values>;
  writeValues(values: Values): Promise<void>;
}

export interface DraftFormActions {
  hasEdits: boolean;
  submitCount: number;
  writeAction: Action;
  discardEdits(): void;
}

/**
 * A form over a tool's settings. Its draft holds the edited fields only. The other fields follow
 * the tool, so that a write never reverts a change made elsewhere.
 */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  toolValues,
  validateValues,
  writeValues,
}: DraftFormOptions<Values>): DraftFormActions & { control: Control<Values> } {
  const describeError = useDescribeSetupError();
  const { draft, saveDraft, discardDraft } = useDraft<FieldValues>(draftKey);
  const form = useForm<Values>({
    defaultValues: { ...toolValues, ...draft } as DefaultValues<Values>,
    mode: 'onTouched',
    resolver: resolveValues,
  });
  const { errors, submitCount } = form.formState;

  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback({ type, values }) {
        if (type === 'change') {
          storeEdits(values);
          revalidateInvalidFields();
        }
      },
    }),
  );

  useEffect(() => {
    for (const [name, value] of Object.entries(toolValues)) {
      if (name !== PASSWORD_FIELD && draft?.[name] === undefined) {
        form.setValue(name as Path<Values>, value);
      }
    }
  }, [form, toolValues, draft]);

  function resolveValues(values: Values): ResolverResult<Values> {
    const fieldErrors = Object.entries(validateValues(values)).flatMap(([name, code]) =>
      code ? [[name, { type: code, message: describeError(code) }]] : [],
    );
    return fieldErrors.length > 0
      ? { values: {}, errors: Object.fromEntries(fieldErrors) as FieldErrors<Values> }
      : { values, errors: {} };
  }

  /** An edit can correct another field's error, as a wider subnet mask does for the gateway. */
  function revalidateInvalidFields(): void {
    void form.trigger(Object.keys(errors) as Path<Values>[]);
  }

  function storeEdits(values: Values): void {
    const edits = Object.entries(values).filter(
      ([name, value]) => name !== PASSWORD_FIELD && value !== toolValues[name],
    );
    if (edits.length > 0) {
      saveDraft(Object.fromEntries(edits));
    } else {
      discardDraft();
    }
  }

  function discardEdits(): void {
    discardDraft();
    form.reset(toolValues);
  }

  async function submitValues(values: Values): Promise<void> {
    const submittedValues = { ...values };
    await writeValues(submittedValues);
    // An edit made during the write is not on the tool, so it stays.
    if (isEqual(form.getValues(), submittedValues)) {
      discardEdits();
    }
  }

  const writeAction = useAction(() => form.handleSubmit(submitValues)());
  return {
    control: form.control,
    hasEdits: !isEqual(form.watch(), toolValues),
    submitCount,
    writeAction,
    discardEdits,
  };
}
