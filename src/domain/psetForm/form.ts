// The editor's state and the edits to it. A form is plain JSON, and is stored as the draft.
import type { Pset, StepType } from '@/domain/pset';
import type { PsetSetting } from '@/domain/psetDiff';
import {
  getSteps,
  getStepValues,
  type Parameter,
  PARAMETER_QUANTITIES,
  PARAMETERS,
  type ParameterValues,
  type StepValues,
} from '@/domain/psetParameters';
import type { ToolRanges } from '@/domain/toolModel';
import type { TorqueUnit } from '@/domain/units';

import {
  createEntries,
  type FieldEntries,
  getEntryValues,
  parseEntry,
  reparseInvalidEntries,
} from './fieldEntry';
import { type Layout, listParameters, STEP_LAYOUTS, STRATEGY_LAYOUTS } from './layout';
import { suggestStepTarget } from './suggestions';

const TORQUE_PARAMETERS = PARAMETERS.filter(
  parameter => PARAMETER_QUANTITIES[parameter] === 'torque',
);

const DERIVED_PARAMETERS: Partial<Record<Parameter, Parameter[]>> = {
  torqueTarget: ['torqueMin', 'torqueMax', 'thresholdTorque'],
  angleTarget: ['angleMin', 'angleMax'],
};

type PsetSettings = Pick<Pset, PsetSetting>;

interface StepForm {
  /** Identifies the step while it is moved. */
  id: number;
  type: StepType;
  entries: FieldEntries;
}

export interface PsetForm {
  /** The Pset that the edits started from; null for a new one. */
  basePset: Pset | null;
  settings: PsetSettings;
  /** `entries` and `steps` also keep what the current strategy does not use. */
  entries: FieldEntries;
  steps: StepForm[];
}

export interface ParameterPath {
  field: Parameter;
  stepIndex?: number;
}

export function createBlankForm(name: string, units: TorqueUnit): PsetForm {
  return {
    basePset: null,
    settings: {
      name,
      units,
      mode: 'assembly',
      strategy: 'torque_control',
      direction: 'clockwise',
      reverseAllowed: true,
    },
    entries: {},
    steps: [],
  };
}

export function createForm(pset: Pset): PsetForm {
  const { name, units, mode, strategy, direction, reverseAllowed } = pset;
  return {
    basePset: pset,
    settings: { name, units, mode, strategy, direction, reverseAllowed },
    entries: createEntries(pset),
    steps: getSteps(pset).map((step, index) => ({
      id: index + 1,
      type: step.type,
      entries: createEntries(getStepValues(step)),
    })),
  };
}

export function changeSettings(
  form: PsetForm,
  changes: Partial<Omit<PsetSettings, 'units'>>,
): PsetForm {
  return { ...form, settings: { ...form.settings, ...changes } };
}

export function changeUnits(form: PsetForm, units: TorqueUnit): PsetForm {
  return {
    ...form,
    settings: { ...form.settings, units },
    entries: reparseInvalidEntries(form.entries, units),
    steps: form.steps.map(step => ({
      ...step,
      entries: reparseInvalidEntries(step.entries, units),
    })),
  };
}

export function enterText(
  form: PsetForm,
  { field, stepIndex }: ParameterPath,
  text: string,
  ranges: ToolRanges,
): PsetForm {
  const input = { text, unit: form.settings.units };
  const baseValues = [form.basePset ?? {}, ...getSteps(form.basePset).map(getStepValues)];

  function addEntry(entries: FieldEntries): FieldEntries {
    const psetTorquesNm = [...baseValues, getEntryValues(entries)].flatMap(listTorques);
    const knownTorquesNm = [ranges.torqueMaxNm, ranges.torqueMinNm, ...psetTorquesNm];
    return { ...entries, [field]: parseEntry(field, input, knownTorquesNm) };
  }

  if (stepIndex === undefined) {
    return { ...form, entries: addEntry(form.entries) };
  }
  const steps = form.steps.map((step, index) =>
    index === stepIndex ? { ...step, entries: addEntry(step.entries) } : step,
  );
  return { ...form, steps };
}

export function addStep(form: PsetForm, type: StepType, ranges: ToolRanges): PsetForm {
  const entries = createEntries(suggestStepTarget(type, form.steps.map(getEnteredValues), ranges));
  const id = Math.max(0, ...form.steps.map(step => step.id)) + 1;
  return { ...form, steps: [...form.steps, { id, type, entries }] };
}

export function moveStep(form: PsetForm, stepId: number, toIndex: number): PsetForm {
  const { steps } = deleteStep(form, stepId);
  steps.splice(toIndex, 0, ...form.steps.filter(step => step.id === stepId));
  return { ...form, steps };
}

export function deleteStep(form: PsetForm, stepId: number): PsetForm {
  return { ...form, steps: form.steps.filter(step => step.id !== stepId) };
}

/** `hidden` covers what Assembly mode hides, and `all` also what follows from a target. */
export type SuggestionScope = 'hidden' | 'all';

/** Keeps what describes the joint, such as its direction and monitored limits, since no target implies it. */
export function applySuggestions(form: PsetForm, scope: SuggestionScope): PsetForm {
  function removeEntries(entries: FieldEntries, layout: Layout): FieldEntries {
    const derived = listParameters(layout).flatMap(target => DERIVED_PARAMETERS[target] ?? []);
    const removed: string[] = [
      ...listParameters(layout, 'advanced'),
      ...(scope === 'all' ? derived : []),
    ];
    return Object.fromEntries(Object.entries(entries).filter(([name]) => !removed.includes(name)));
  }

  const { strategy } = form.settings;
  return {
    ...form,
    entries: removeEntries(form.entries, STRATEGY_LAYOUTS[strategy]),
    steps: form.steps.map(step =>
      strategy === 'multi_step'
        ? { ...step, entries: removeEntries(step.entries, STEP_LAYOUTS[step.type]) }
        : step,
    ),
  };
}

export function getEnteredValues(step: StepForm): StepForm & StepValues {
  return { ...step, values: getEntryValues(step.entries) };
}

function listTorques(values: ParameterValues): number[] {
  return TORQUE_PARAMETERS.flatMap(parameter => values[parameter] ?? []);
}
