import fc from 'fast-check';

import { evaluateForm, hasEdits } from '@/domain/psetForm/evaluateForm';
import { formatEntry } from '@/domain/psetForm/fieldEntry';
import {
  changeSettings,
  changeUnits,
  createBlankForm,
  createForm,
  deleteStep,
  enterText,
  moveStep,
  type PsetForm,
} from '@/domain/psetForm/form';
import type { Parameter } from '@/domain/psetParameters';
import { convertFromNm, TORQUE_FRACTION_DIGITS, TORQUE_UNITS } from '@/domain/units';
import {
  ANGLE_MONITOR_PSET,
  CT_18P_RANGES,
  MULTI_STEP_PSET,
  TORQUE_CONTROL_PSET,
  VALID_PSETS,
} from '@test/fixtures/psets';

const BLANK_FORM = createBlankForm('Bracket', 'Nm');

function typeText(form: PsetForm, field: Parameter, text: string, stepIndex?: number) {
  return enterText(form, { field, stepIndex }, text, CT_18P_RANGES);
}

function evaluateOnCt18p(form: PsetForm) {
  return evaluateForm(form, CT_18P_RANGES);
}

function listErrors(form: PsetForm) {
  return evaluateOnCt18p(form).allFields.flatMap(({ field, error }) =>
    error ? [[field, error.code]] : [],
  );
}

test.each(VALID_PSETS)('an unedited draft of a $strategy Pset describes that Pset', pset => {
  const draft = JSON.parse(JSON.stringify(createForm(pset)));

  expect(evaluateOnCt18p(draft).pset).toStrictEqual(pset);
});

describe('typed text', () => {
  test.each(['12,5', '12.5'])('%j is 12.5 N·m', text => {
    expect(evaluateOnCt18p(typeText(BLANK_FORM, 'torqueTarget', text))).toMatchObject({
      isValid: true,
      pset: { torqueTarget: 12.5 },
    });
  });

  test.each(['12,5x', '', '1,000'])('%j makes the form invalid', text => {
    const form = typeText(createForm(ANGLE_MONITOR_PSET), 'torqueTarget', text);

    expect(evaluateOnCt18p(form).isValid).toBe(false);
  });

  test('an invalid target is reported without the suggestions that follow from it', () => {
    expect(listErrors(typeText(BLANK_FORM, 'torqueTarget', '30'))).toEqual([
      ['torqueTarget', 'above_tool_maximum'],
    ]);
  });

  test('an empty min of an earlier torque step means no lower limit', () => {
    const form = typeText(createForm(MULTI_STEP_PSET), 'torqueMin', '', 0);

    expect(evaluateOnCt18p(form)).toMatchObject({
      isValid: true,
      pset: { steps: [{ min: null }, {}, {}] },
    });
  });

  test('an unparsable min of an earlier torque step is not taken for an empty one', () => {
    const form = typeText(createForm(MULTI_STEP_PSET), 'torqueMin', '5x', 0);

    expect(evaluateOnCt18p(form).isValid).toBe(false);
  });

  test('spaces around a typed name are removed', () => {
    expect(evaluateOnCt18p(changeSettings(BLANK_FORM, { name: ' Lid ' })).pset.name).toBe('Lid');
  });

  test('typing the stored value in another form is no edit', () => {
    const form = typeText(createForm(TORQUE_CONTROL_PSET), 'torqueTarget', '8,00');

    expect(hasEdits(evaluateOnCt18p(form), TORQUE_CONTROL_PSET)).toBe(false);
  });

  test('unparsable text in an empty field is an edit', () => {
    const form = typeText(BLANK_FORM, 'torqueTarget', '12,5x');

    expect(hasEdits(evaluateOnCt18p(form), evaluateOnCt18p(BLANK_FORM).pset)).toBe(true);
  });
});

describe('units', () => {
  const anyUnit = fc.constantFrom(...TORQUE_UNITS);
  const anyTorque = fc.integer({ min: 1, max: 1800 }).map(centiNm => centiNm / 100);

  test('switching units never changes a stored, typed or suggested value', () => {
    const property = fc.property(
      anyTorque,
      anyTorque,
      anyUnit,
      fc.array(anyUnit),
      (torqueMax, target, units, laterUnits) => {
        const storedForm = createForm({ ...TORQUE_CONTROL_PSET, torqueMax, units });
        for (const startForm of [storedForm, createBlankForm('Bracket', units)]) {
          let form = typeText(startForm, 'torqueTarget', target.toFixed(1));
          const { pset } = evaluateOnCt18p(form);
          for (const laterUnit of laterUnits) {
            form = changeUnits(form, laterUnit);
            expect(evaluateOnCt18p(form).pset).toEqual({ ...pset, units: laterUnit });
          }
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  test('a typed torque reads the same once it is stored, whatever the Pset held', () => {
    const property = fc.property(anyTorque, anyTorque, anyUnit, (torqueMax, target, units) => {
      const text = target.toFixed(TORQUE_FRACTION_DIGITS[units]);
      const form = createForm({ ...TORQUE_CONTROL_PSET, torqueMax, units });

      const { torqueTarget } = typeText(form, 'torqueTarget', text).entries;

      expect(convertFromNm(torqueTarget!.value!, units)).toBe(Number(text));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('two decimals, which in·lb refuses, are accepted after a switch to N·m', () => {
    const form = typeText(createBlankForm('Bracket', 'inlb'), 'torqueTarget', '12.25');

    expect(evaluateOnCt18p(changeUnits(form, 'Nm'))).toMatchObject({
      isValid: true,
      pset: { torqueTarget: 12.25 },
    });
  });

  test('the tool maximum as displayed in ft·lb is the tool maximum', () => {
    const form = typeText(
      createForm({ ...TORQUE_CONTROL_PSET, units: 'ftlb' }),
      'torqueMax',
      '13.28',
    );

    expect(evaluateOnCt18p(form)).toMatchObject({ isValid: true, pset: { torqueMax: 18 } });
  });

  test('a torque just above the displayed tool maximum is an error, and is not clamped', () => {
    const form = typeText(
      createForm({ ...TORQUE_CONTROL_PSET, units: 'ftlb' }),
      'torqueMax',
      '13.29',
    );

    expect(listErrors(form)).toEqual([['torqueMax', 'above_tool_maximum']]);
  });

  test('a max that reads the same as the target in ft·lb is not below it', () => {
    const pset = { ...TORQUE_CONTROL_PSET, torqueTarget: 8.02, units: 'ftlb' } as const;

    expect(evaluateOnCt18p(typeText(createForm(pset), 'torqueMax', '5.92')).pset).toMatchObject({
      torqueTarget: 8.02,
      torqueMax: 8.02,
    });
  });

  test.each([
    ['torqueMax', 18, 'Nm', '18,0'],
    ['torqueMax', 18, 'ftlb', '13,28'],
    ['torqueMax', 150, 'inlb', '1327,6'],
    ['angleMax', 3600, 'inlb', '3600'],
  ] as const)('%s = %d is shown under %s as %j, without grouping', (field, value, unit, text) => {
    expect(formatEntry(field, { value }, unit, ',')).toBe(text);
  });
});

describe('switching', () => {
  test.each(VALID_PSETS)('the mode changes no value of a $strategy Pset', pset => {
    const mode = pset.mode === 'assembly' ? 'industrial' : 'assembly';

    expect(evaluateOnCt18p(changeSettings(createForm(pset), { mode })).pset).toEqual({
      ...pset,
      mode,
    });
  });

  test('to another strategy and back keeps a typed value', () => {
    let form = typeText(createForm(ANGLE_MONITOR_PSET), 'angleMax', '70');
    form = changeSettings(form, { strategy: 'multi_step' });
    form = changeSettings(form, { strategy: 'torque_control_angle_monitor' });

    expect(evaluateOnCt18p(form).pset).toEqual({ ...ANGLE_MONITOR_PSET, angleMax: 70 });
  });

  test('the strategy ignores an error in a field that the new one lacks', () => {
    const form = typeText(createForm(ANGLE_MONITOR_PSET), 'angleMax', 'x');

    expect(evaluateOnCt18p(changeSettings(form, { strategy: 'torque_control' })).isValid).toBe(
      true,
    );
  });
});

describe('steps', () => {
  const [torqueStep, delayStep, angleStep] = MULTI_STEP_PSET.steps;

  test('a moved step keeps its values', () => {
    expect(evaluateOnCt18p(moveStep(createForm(MULTI_STEP_PSET), 2, 0)).pset).toMatchObject({
      steps: [delayStep, torqueStep, angleStep],
    });
  });

  test('deleting a step leaves the others unchanged', () => {
    expect(evaluateOnCt18p(deleteStep(createForm(MULTI_STEP_PSET), 2)).pset).toMatchObject({
      steps: [torqueStep, angleStep],
    });
  });
});
