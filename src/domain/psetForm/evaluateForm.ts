// Turns a form into the Pset that it describes, and into the state of each of its fields.
import isEqual from 'fast-deep-equal';

import type { Pset, StepType } from '@/domain/pset';
import {
  createStep,
  isTarget,
  type ParameterValues,
  type StepValues,
} from '@/domain/psetParameters';
import { findIssue, type PsetIssue, validatePset } from '@/domain/psetValidation';
import type { ToolRanges } from '@/domain/toolModel';

import { type FieldEntries, getEntryValues } from './fieldEntry';
import { createFieldStates, type FieldGroup, type FieldState, hasError } from './fieldState';
import { getEnteredValues, type PsetForm } from './form';
import { type Layout, listParameters, STEP_LAYOUTS, STRATEGY_LAYOUTS } from './layout';
import { type SuggestionContext, suggestPsetValues, suggestStepValues } from './suggestions';

export interface StepState extends StepValues {
  id: number;
  fields: FieldState[];
  /** Concerns the step as a whole. */
  warning?: PsetIssue;
}

export interface FormEvaluation {
  /** Unless `isValid`, its numbers may be null, and it serves only for comparison. */
  pset: Pset;
  isValid: boolean;
  /** False while a target is missing or invalid, so that nothing can be suggested from it. */
  hasTargets: boolean;
  /** Excludes the fields of the steps. */
  fields: FieldState[];
  /** Empty unless the strategy is multi-step. */
  steps: StepState[];
  allFields: FieldState[];
  nameError?: PsetIssue;
  stepsError?: PsetIssue;
}

export function evaluateForm(form: PsetForm, ranges: ToolRanges): FormEvaluation {
  const { settings, entries } = form;
  const context = createSuggestionContext(entries, ranges);
  const suggestions = suggestPsetValues(settings.strategy, getEntryValues(entries), context);
  const group = resolveGroup(STRATEGY_LAYOUTS[settings.strategy], entries, suggestions);
  const stepGroups = settings.strategy === 'multi_step' ? resolveSteps(form, ranges) : [];

  const pset = buildPset(form, group.values, stepGroups);
  const validation = validatePset(pset, ranges);
  const fields = createFieldStates(group, validation);
  const steps = stepGroups.map((stepGroup, stepIndex) => ({
    id: stepGroup.id,
    type: stepGroup.type,
    values: stepGroup.values,
    fields: createFieldStates(stepGroup, validation, stepIndex),
    warning: findIssue(validation.warnings, 'steps', stepIndex),
  }));
  const allFields = [...steps.flatMap(step => step.fields), ...fields];
  return {
    pset,
    isValid: validation.errors.length === 0 && !hasError(allFields),
    hasTargets: !hasError(allFields.filter(({ field }) => isTarget(field))),
    fields,
    steps,
    allFields,
    nameError: findIssue(validation.errors, 'name'),
    stepsError: findIssue(validation.errors, 'steps'),
  };
}

/** True if the form describes another Pset than `uneditedPset`, or holds unparsable text. */
export function hasEdits({ pset, allFields }: FormEvaluation, uneditedPset: Pset): boolean {
  const hasUnparsableText = allFields.some(
    ({ value, input }) => value === null && input?.text.trim(),
  );
  return hasUnparsableText || !isEqual(pset, uneditedPset);
}

function createSuggestionContext(entries: FieldEntries, ranges: ToolRanges): SuggestionContext {
  return { ranges, targetUnit: entries.torqueTarget?.input?.unit ?? 'Nm' };
}

function resolveSteps(
  form: PsetForm,
  ranges: ToolRanges,
): (FieldGroup & { id: number; type: StepType })[] {
  const steps = form.steps.map(getEnteredValues);
  return steps.map(step => {
    const { id, type, entries } = step;
    const suggestions = suggestStepValues(step, steps, createSuggestionContext(entries, ranges));
    return { id, type, ...resolveGroup(STEP_LAYOUTS[type], entries, suggestions) };
  });
}

function resolveGroup(
  layout: Layout,
  entries: FieldEntries,
  suggestions: ParameterValues,
): FieldGroup {
  const values: ParameterValues = {};
  for (const parameter of listParameters(layout)) {
    const entry = entries[parameter];
    values[parameter] = entry ? entry.value : (suggestions[parameter] ?? null);
  }
  return { layout, entries, suggestions, values };
}

/** Each layout lists exactly the parameters of its strategy, which the type system cannot see. */
function buildPset(form: PsetForm, values: ParameterValues, steps: StepValues[]): Pset {
  const { name, strategy } = form.settings;
  return {
    ...form.settings,
    name: name === form.basePset?.name ? name : name.trim(),
    ...values,
    ...(strategy === 'multi_step' && { steps: steps.map(createStep) }),
  } as Pset;
}
