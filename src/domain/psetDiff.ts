import type { Pset, Step, StepType } from './pset';
import {
  getSteps,
  getStepValues,
  type Parameter,
  PARAMETERS,
  type ParameterValues,
} from './psetParameters';

/** The fields of a Pset that are not numbers. */
export type PsetSetting = 'name' | 'strategy' | 'direction' | 'reverseAllowed' | 'units' | 'mode';

/** A null value means that the field or step is absent on that side. */
interface Difference<Kind, Field, Value> {
  kind: Kind;
  field: Field;
  /** Zero-based; absent for a field of the Pset itself. */
  stepIndex?: number;
  previous: Value | null;
  next: Value | null;
}

export type ParameterDifference = Difference<'parameter', Parameter, number>;
type PsetDifference =
  | ParameterDifference
  | Difference<'setting', PsetSetting, Pset[PsetSetting]>
  | Difference<'step', 'steps', StepType>;

/** Every field that differs, in display order. Steps are compared by position. */
export function diffPsets(previous: Pset | null, next: Pset | null): PsetDifference[] {
  const differences = [
    ...pairSettings(previous, next, ['name', 'strategy']),
    ...pairSteps(getSteps(previous), getSteps(next)),
    ...pairParameters(previous ?? {}, next ?? {}),
    ...pairSettings(previous, next, ['direction', 'reverseAllowed', 'units', 'mode']),
  ];
  return differences.filter(difference => difference.previous !== difference.next);
}

function pairSettings(
  previous: Pset | null,
  next: Pset | null,
  fields: PsetSetting[],
): PsetDifference[] {
  return fields.map(field => ({
    kind: 'setting',
    field,
    previous: previous?.[field] ?? null,
    next: next?.[field] ?? null,
  }));
}

function pairParameters(previous: ParameterValues, next: ParameterValues): PsetDifference[] {
  return PARAMETERS.map(field => ({
    kind: 'parameter',
    field,
    previous: previous[field] ?? null,
    next: next[field] ?? null,
  }));
}

function pairSteps(previousSteps: Step[], nextSteps: Step[]): PsetDifference[] {
  const longerSteps = previousSteps.length > nextSteps.length ? previousSteps : nextSteps;
  return longerSteps.flatMap((_, stepIndex) => {
    const previous = previousSteps[stepIndex];
    const next = nextSteps[stepIndex];
    const pairs: PsetDifference[] = [
      { kind: 'step', field: 'steps', previous: previous?.type ?? null, next: next?.type ?? null },
      ...pairParameters(previous ? getStepValues(previous) : {}, next ? getStepValues(next) : {}),
    ];
    return pairs.map(pair => ({ ...pair, stepIndex }));
  });
}
