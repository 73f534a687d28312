// Turns a form into the Pset that it describes, and into the state of each of its fields.
import type { Pset, StepType } from '@/domain/pset';
import { createStep, type ParameterValues, type StepValues } from '@/domain/psetParameters';
import { type PsetIssue, type PsetValidation, validatePset } from '@/domain/psetValidation';
import type { ToolRanges } from '@/domain/toolModel';

import { type FieldEntries, type FieldEntry, getEntryValues, type InputError } from './fieldEntry';
import { getEnteredValues, type ParameterPath, type PsetForm } from './form';
import {
  type Layout,
  listParameters,
  type SectionName,
  STEP_LAYOUTS,
  STRATEGY_LAYOUTS,
} from './layout';
import { type SuggestionContext, suggestPsetValues, suggestStepValues } from './suggestions';

const EMPTY_ERROR: InputError = { code: 'empty', maxFractionDigits: 0 };

export interface FieldState extends ParameterPath, Pick<FieldEntry, 'value' | 'input'> {
  /** False while the field has no stored or typed value. */
  hasEntry: boolean;
  /** True if the value differs from the suggested one. */
  isCustom: boolean;
  error?: PsetIssue | InputError;
  warning?: PsetIssue;
}

export interface SectionState {
  name: SectionName;
  fields: FieldState[];
}

export interface StepState extends StepValues {
  id: number;
  sections: SectionState[];
  /** Concerns the step as a whole. */
  warning?: PsetIssue;
}

export interface FormEvaluation {
  /** Unless `isValid`, its numbers may be null, and it serves only for comparison. */
  pset: Pset;
  isValid: boolean;
  sections: SectionState[];
  /** Empty unless the strategy is multi-step. */
  steps: StepState[];
  nameError?: PsetIssue;
  stepsError?: PsetIssue;
}

/** The fields of the Pset itself, or of one step. */
interface FieldGroup {
  layout: Layout;
  entries: FieldEntries;
  suggestions: ParameterValues;
  values: ParameterValues;
}

export function evaluateForm(form: PsetForm, ranges: ToolRanges): FormEvaluation {
  const { settings, entries } = form;
  const context = createSuggestionContext(entries, ranges);
  const suggestions = suggestPsetValues(settings.strategy, getEntryValues(entries), context);
  const group = resolveGroup(STRATEGY_LAYOUTS[settings.strategy], entries, suggestions);
  const stepGroups = settings.strategy === 'multi_step' ? resolveSteps(form, ranges) : [];

  const pset = buildPset(form, group.values, stepGroups);
  const validation = validatePset(pset, ranges);
  const sections = createSections(group, validation);
  const steps = stepGroups.map(({ id, type, ...stepGroup }, stepIndex) => ({
    id,
    type,
    values: stepGroup.values,
    sections: createSections(stepGroup, validation, stepIndex),
    warning: findIssue(validation.warnings, 'steps', stepIndex),
  }));
  return {
    pset,
    isValid: validation.errors.length === 0 && !hasError(listFields({ sections, steps })),
    sections,
    steps,
    nameError: findIssue(validation.errors, 'name'),
    stepsError: findIssue(validation.errors, 'steps'),
  };
}

/** The fields of the Pset and of its steps, optionally only those of one section. */
export function listFields(
  { sections, steps = [] }: { sections: SectionState[]; steps?: StepState[] },
  sectionName?: SectionName,
): FieldState[] {
  return [...steps.flatMap(step => step.sections), ...sections]
    .filter(section => sectionName === undefined || section.name === sectionName)
    .flatMap(section => section.fields);
}

export function hasError(fields: FieldState[]): boolean {
  return fields.some(field => field.error !== undefined);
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

function createSections(
  group: FieldGroup,
  validation: PsetValidation,
  stepIndex?: number,
): SectionState[] {
  const sections = group.layout.map(([name, parameters]) => ({
    name,
    fields: parameters.map(field => createFieldState({ field, stepIndex }, group, validation)),
  }));
  // An invalid target makes its suggestions invalid too. Only the cause is worth reporting.
  const fields = listFields({ sections });
  if (hasError(fields.filter(field => !isSuggested(field)))) {
    fields.filter(isSuggested).forEach(field => (field.error = undefined));
  }
  return sections;
}

function createFieldState(
  { field, stepIndex }: ParameterPath,
  { entries, suggestions, values }: FieldGroup,
  { errors, warnings }: PsetValidation,
): FieldState {
  const entry = entries[field];
  const value = values[field] ?? null;
  const inputError = value === null ? (entry?.inputError ?? EMPTY_ERROR) : undefined;
  // An empty minimum of a torque step means that the step has no lower limit.
  const isOmitted =
    inputError?.code === 'empty' && field === 'torqueMin' && stepIndex !== undefined;
  const error = inputError && !isOmitted ? inputError : findIssue(errors, field, stepIndex);
  return {
    field,
    stepIndex,
    value,
    input: entry?.input,
    hasEntry: entry !== undefined,
    isCustom: field in suggestions && value !== suggestions[field],
    error,
    warning: error ? undefined : findIssue(warnings, field, stepIndex),
  };
}

function isSuggested({ field, hasEntry }: FieldState): boolean {
  return !hasEntry && field !== 'torqueTarget' && field !== 'angleTarget';
}

function findIssue(
  issues: PsetIssue[],
  field: PsetIssue['field'],
  stepIndex?: number,
): PsetIssue | undefined {
  return issues.find(issue => issue.field === field && issue.stepIndex === stepIndex);
}
