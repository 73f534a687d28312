import fc from 'fast-check';

import { psetSchema, STEP_TYPES, type StepType, type Strategy } from '@/domain/pset';
import { evaluateForm } from '@/domain/psetForm/evaluateForm';
import {
  addStep,
  applySuggestions,
  changeSettings,
  createBlankForm,
  createForm,
  enterText,
  type PsetForm,
} from '@/domain/psetForm/form';
import type { Parameter } from '@/domain/psetParameters';
import { findToolModel, TOOL_MODELS, type ToolRanges } from '@/domain/toolModel';
import { convertFromNm, TORQUE_UNITS, type TorqueUnit } from '@/domain/units';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { ANGLE_MONITOR_PSET, CT_18P_RANGES, MULTI_STEP_PSET } from '@test/fixtures/psets';

const TORQUE_STRATEGIES = [
  'torque_control',
  'torque_control_angle_monitor',
  'prevailing_torque',
] as const;

function createNewForm(strategy: Strategy, units: TorqueUnit = 'Nm') {
  return changeSettings(createBlankForm('Bracket', units), { strategy });
}

function fillForm(
  form: PsetForm,
  texts: Partial<Record<Parameter, string>>,
  ranges = CT_18P_RANGES,
) {
  return Object.entries(texts).reduce(
    (filledForm, [field, text]) =>
      enterText(filledForm, { field: field as Parameter }, text, ranges),
    form,
  );
}

function createStepsForm(types: StepType[], ranges: ToolRanges) {
  return types.reduce((form, type) => addStep(form, type, ranges), createNewForm('multi_step'));
}

function getPset(form: PsetForm, ranges = CT_18P_RANGES) {
  return evaluateForm(form, ranges).pset;
}

function expectValidForm(form: PsetForm, ranges: ToolRanges) {
  const { pset, isValid } = evaluateForm(form, ranges);
  expect(isValid).toBe(true);
  expect(psetSchema.parse(pset)).toStrictEqual(pset);
}

describe.each(TOOL_MODELS)('on a $model', ({ model, ranges }) => {
  test.each(TORQUE_STRATEGIES)('any target in range gives a valid %s Pset', strategy => {
    const anyCentiNm = fc.integer({ min: ranges.torqueMinNm * 100, max: ranges.torqueMaxNm * 100 });
    const property = fc.property(anyCentiNm, fc.constantFrom(...TORQUE_UNITS), (centiNm, units) => {
      const torqueTarget = String(convertFromNm(centiNm / 100, units));
      expectValidForm(fillForm(createNewForm(strategy, units), { torqueTarget }, ranges), ranges);
    });
    fc.assert(property, { seed: 1, numRuns: 200, examples: [[ranges.torqueMaxNm * 100, 'ftlb']] });
  });

  test('any angle target gives a valid angle control Pset', () => {
    const property = fc.property(fc.integer({ min: 1, max: 36_000 }), angle => {
      const form = createNewForm('angle_control_torque_monitor');
      expectValidForm(fillForm(form, { angleTarget: String(angle) }, ranges), ranges);
    });
    fc.assert(property, { seed: 1 });
  });

  test('any permitted sequence of new steps is valid as prefilled', () => {
    const anyTypes = fc.array(fc.constantFrom(...STEP_TYPES), { minLength: 1, maxLength: 7 });
    const property = fc.property(
      anyTypes,
      fc.constantFrom('torque', 'angle'),
      (types, finalType) => {
        expectValidForm(createStepsForm([...types, finalType], ranges), ranges);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  const targets = { torqueTarget: String(ranges.torqueMaxNm / 2), angleTarget: '90' };

  test.each([
    ...TORQUE_STRATEGIES.map(strategy => fillForm(createNewForm(strategy), targets, ranges)),
    fillForm(createNewForm('angle_control_torque_monitor'), targets, ranges),
    createStepsForm(['prevailing', 'torque', 'delay', 'angle'], ranges),
  ])('a suggested $settings.strategy Pset gives an OK rundown', form => {
    const psets = [{ slot: 1, pset: getPset(form, ranges) }];
    const tool = new SimulatedTool({ model, configuration: { psets, activeSlot: 1 } });

    expect(tool.runRundown()?.status).toBe('ok');
  });
});

test('a new Pset has no target until one is typed', () => {
  expect(evaluateForm(createNewForm('torque_control'), CT_18P_RANGES)).toMatchObject({
    isValid: false,
    pset: { torqueTarget: null },
  });
});

test('a target of 10 N·m gives limits of ±10% and the derived values', () => {
  expect(getPset(fillForm(createNewForm('torque_control'), { torqueTarget: '10' }))).toMatchObject({
    torqueMin: 9,
    torqueMax: 11,
    thresholdTorque: 5,
    downshiftTorque: 3,
    speedRpm: 600,
    finalSpeedRpm: 50,
    timeoutSeconds: 10,
  });
});

test('a target of 20 ft·lb gives the same limits as typing 18 and 22 ft·lb', () => {
  const { ranges } = findToolModel('CA-60R')!;
  const form = fillForm(createNewForm('torque_control', 'ftlb'), { torqueTarget: '20' }, ranges);

  expect(getPset(form, ranges)).toMatchObject({
    torqueMin: 24.4,
    torqueTarget: 27.12,
    torqueMax: 29.83,
  });
});

test('a typed limit stays when the target changes', () => {
  const form = fillForm(createNewForm('torque_control'), { torqueMin: '7', torqueTarget: '10' });

  expect(getPset(form)).toMatchObject({ torqueMin: 7, torqueMax: 11 });
});

test('stored values stay when the target changes', () => {
  const form = fillForm(createForm(ANGLE_MONITOR_PSET), { torqueTarget: '12.5' });

  expect(getPset(form)).toEqual({ ...ANGLE_MONITOR_PSET, torqueTarget: 12.5 });
});

test('downshift and threshold stay above a high prevailing max', () => {
  const form = fillForm(createNewForm('prevailing_torque'), {
    torqueTarget: '10',
    prevailingMax: '6',
  });

  expect(getPset(form)).toMatchObject({ downshiftTorque: 6.2, thresholdTorque: 7 });
});

test.each([
  ['torque', { target: 14 }],
  ['angle', { torqueMax: 14 }],
] as const)(
  'a new %s step allows for the torque of the angle step before it',
  (type, expectedStep) => {
    const form = addStep(createForm(MULTI_STEP_PSET), type, CT_18P_RANGES);

    expect(getPset(form)).toMatchObject({ steps: [{}, {}, { torqueMax: 14 }, expectedStep] });
  },
);

test('using all suggestions replaces what follows from the target, and keeps monitored angles', () => {
  const form = fillForm(createForm(ANGLE_MONITOR_PSET), { torqueTarget: '15' });

  expect(getPset(applySuggestions(form, 'all'))).toEqual({
    ...ANGLE_MONITOR_PSET,
    torqueMin: 13.5,
    torqueTarget: 15,
    torqueMax: 16.5,
    thresholdTorque: 7.5,
    downshiftTorque: 4.5,
  });
});

test('using the hidden suggestions changes no visible field', () => {
  const form = createForm({ ...ANGLE_MONITOR_PSET, finalSpeedRpm: 200, timeoutSeconds: 30 });

  expect(getPset(applySuggestions(form, 'hidden'))).toEqual(ANGLE_MONITOR_PSET);
});

test('using suggestions keeps the direction of a left-hand thread', () => {
  const form = createForm({ ...ANGLE_MONITOR_PSET, direction: 'counterclockwise' });

  expect(getPset(applySuggestions(form, 'all')).direction).toBe('counterclockwise');
});
