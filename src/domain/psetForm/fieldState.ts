import { isTarget, type ParameterValues } from '@/domain/psetParameters';
import { findIssue, type PsetIssue, type PsetValidation } from '@/domain/psetValidation';

import type { FieldEntries, FieldEntry, InputError } from './fieldEntry';
import type { ParameterPath } from './form';
import type { Layout, SectionName } from './layout';

const EMPTY_ERROR: InputError = { code: 'empty', maxFractionDigits: 0 };

/** The fields of the Pset itself, or of one step. */
export interface FieldGroup {
  layout: Layout;
  entries: FieldEntries;
  suggestions: ParameterValues;
  /** Each parameter's entry, or else its suggestion. */
  values: ParameterValues;
}

/** Everything that the editor shows of one number field. */
export interface FieldState extends ParameterPath, Pick<FieldEntry, 'value' | 'input'> {
  sectionName: SectionName;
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

export function createFieldStates(
  group: FieldGroup,
  validation: PsetValidation,
  stepIndex?: number,
): FieldState[] {
  const fields = group.layout.flatMap(([sectionName, parameters]) =>
    parameters.map(field => createFieldState({ field, stepIndex }, sectionName, group, validation)),
  );
  // An invalid target makes its suggestions invalid too. Only the cause is worth reporting.
  return hasError(fields.filter(field => !isSuggested(field)))
    ? fields.map(field => (isSuggested(field) ? { ...field, error: undefined } : field))
    : fields;
}

export function hasError(fields: FieldState[]): boolean {
  return fields.some(field => field.error !== undefined);
}

export function isSuggested({ field, hasEntry }: FieldState): boolean {
  return !hasEntry && !isTarget(field);
}

/** A torque step whose minimum is left empty has no lower limit. */
export function isOptional({ field, stepIndex }: ParameterPath): boolean {
  return field === 'torqueMin' && stepIndex !== undefined;
}

export function getSectionFields(fields: FieldState[], name: SectionName): FieldState[] {
  return fields.filter(field => field.sectionName === name);
}

/** The sections that both modes show without being expanded, in layout order. */
export function listMainSections(fields: FieldState[]): SectionState[] {
  return [...new Set(fields.map(field => field.sectionName))]
    .filter(name => name !== 'advanced' && name !== 'common')
    .map(name => ({ name, fields: getSectionFields(fields, name) }));
}

function createFieldState(
  path: ParameterPath,
  sectionName: SectionName,
  { entries, suggestions, values }: FieldGroup,
  { errors, warnings }: PsetValidation,
): FieldState {
  const { field, stepIndex } = path;
  const entry = entries[field];
  const value = values[field] ?? null;
  const inputError = value === null ? (entry?.inputError ?? EMPTY_ERROR) : undefined;
  const isOmitted = inputError?.code === 'empty' && isOptional(path);
  const error = inputError && !isOmitted ? inputError : findIssue(errors, field, stepIndex);
  return {
    field,
    stepIndex,
    sectionName,
    value,
    input: entry?.input,
    hasEntry: entry !== undefined,
    isCustom: field in suggestions && value !== suggestions[field],
    error,
    warning: error ? undefined : findIssue(warnings, field, stepIndex),
  };
}
