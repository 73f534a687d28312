import { mean, sampleStandardDeviation } from 'simple-statistics';

import { simulateRundown } from '@dev/simulator/rundown/simulateRundown';
import { planSteps } from '@dev/simulator/rundown/stepPlan';
import {
  CHECK_STRAP_PSET,
  DOOR_LINE_PSETS,
  HINGE_PSET,
  LATCH_PSET,
  LOCK_NUT_PSET,
  SEAL_PLATE_PSET,
} from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';

const SAMPLE_PSETS = DOOR_LINE_PSETS.map(({ pset }) => pset);

const MONITORED_PSET = {
  ...HINGE_PSET,
  torqueMin: 9,
  torqueTarget: 10,
  torqueMax: 11,
  thresholdTorque: 5,
  angleMin: 30,
  angleMax: 90,
};

function createTool(pset, options = {}) {
  return new SimulatedTool({ configuration: { psets: [{ slot: 1, pset }] }, ...options });
}

function runRundowns(tool, count, jointFault) {
  return Array.from({ length: count }, () => tool.runRundown(jointFault));
}

function collectStatuses(pset, jointFault) {
  return [...new Set(runRundowns(createTool(pset), 200, jointFault).map(({ status }) => status))];
}

describe('a noise-free joint tightened to 10 N·m', () => {
  test.each([
    { jointAngle: 30, finalSpeedRpm: 50, torque: 10.2, angle: 15.6 },
    { jointAngle: 30, finalSpeedRpm: 500, torque: 12, angle: 21 },
    { jointAngle: 720, finalSpeedRpm: 50, torque: 10.01, angle: 360.6 },
    { jointAngle: 720, finalSpeedRpm: 500, torque: 10.08, angle: 366 },
  ])(
    'of $jointAngle° at $finalSpeedRpm rpm ends at $torque N·m and $angle°',
    ({ jointAngle, finalSpeedRpm, torque, angle }) => {
      const segments = [{ angle: jointAngle, torqueRise: 10 }];

      const { judgement, curve } = simulateRundown(
        planSteps({ ...MONITORED_PSET, angleMax: 720, finalSpeedRpm }),
        {
          joint: { dragTorque: 0.2, seatAngle: 1800, segments },
          gain: 1,
          shutOffDeviate: 0,
          interruption: null,
        },
      );

      const [, finalAngle] = curve.keyframes.at(-1);
      expect(judgement.torque).toBe(torque);
      expect(finalAngle - curve.originAngle).toBeCloseTo(angle, 6);
    },
  );
});

describe('without a fault', () => {
  test.each(SAMPLE_PSETS)('$name ($strategy) is always OK', pset => {
    expect(collectStatuses(pset)).toEqual(['ok']);
  });

  test.each([
    ['narrow torque limits', { ...LATCH_PSET, torqueMin: 7.85, torqueMax: 8.15 }],
    ['a target equal to its minimum', { ...LATCH_PSET, torqueMin: 8 }],
    ['the lowest speed', { ...LATCH_PSET, speedRpm: 20, finalSpeedRpm: 20, timeoutSeconds: 2 }],
    ['narrow angle limits', { ...HINGE_PSET, angleMin: 200, angleMax: 210 }],
    ['a narrow monitored torque', { ...CHECK_STRAP_PSET, torqueMin: 12.5, torqueMax: 13.5 }],
    ['a late window', { ...LOCK_NUT_PSET, windowStartAngle: 3000, windowEndAngle: 3600 }],
  ])('a Pset with %s is always OK', (_, pset) => {
    expect(collectStatuses(pset)).toEqual(['ok']);
  });

  const threadSearch = {
    type: 'angle',
    min: 90,
    target: 100,
    max: 110,
    torqueMax: 1,
    speedRpm: 150,
  };
  const finalTurn = { type: 'angle', min: 350, target: 360, max: 370, torqueMax: 7, speedRpm: 50 };
  const snug = { type: 'torque', min: null, target: 6, max: 6.6, angleMax: 720, speedRpm: 600 };
  const finalTorque = { type: 'torque', min: 11, target: 12, max: 13, angleMax: 90, speedRpm: 40 };
  const prevailing = {
    type: 'prevailing',
    windowStartAngle: 90,
    windowEndAngle: 720,
    min: 0.5,
    max: 2,
    speedRpm: 300,
  };
  const delay = { type: 'delay', delayMs: 0 };

  test.each([
    ['angle, torque, torque', [threadSearch, snug, finalTorque]],
    ['angle, angle', [threadSearch, finalTurn]],
    ['torque, angle, torque', [snug, finalTurn, finalTorque]],
    ['prevailing, torque, angle', [prevailing, snug, finalTurn]],
    ['angle, prevailing, torque', [threadSearch, prevailing, finalTorque]],
    ['delay, torque', [delay, finalTorque]],
  ])('the steps %s are always OK', (_, steps) => {
    expect(collectStatuses({ ...SEAL_PLATE_PSET, steps })).toEqual(['ok']);
  });

  test('torque scatters by about 1% just above the target', () => {
    const torques = runRundowns(createTool(LATCH_PSET), 1000).map(({ torque }) => torque);

    expect(mean(torques)).toBeCloseTo(8.04, 2);
    expect(sampleStandardDeviation(torques)).toBeCloseTo(0.08, 2);
  });

  test('a final speed that is too high overshoots the torque maximum', () => {
    expect(collectStatuses({ ...HINGE_PSET, finalSpeedRpm: 800 })).toEqual(['nok_torque_high']);
  });

  test('angle control stops at the target angle', () => {
    const angles = runRundowns(createTool(CHECK_STRAP_PSET), 200).map(({ angle }) => angle);

    expect(mean(angles)).toBeCloseTo(60.6, 0);
  });

  test('a multi-step result lists each step and carries the limits of the last', () => {
    expect(createTool(SEAL_PLATE_PSET).runRundown()).toMatchObject({
      stepCount: 3,
      steps: [{ type: 'torque' }, { type: 'delay' }, { type: 'angle' }],
      limits: { angleMin: 85, angleTarget: 90, angleMax: 95, torqueMax: 14, torqueTarget: null },
      speedRpm: 120,
      failedStepIndex: null,
    });
  });

  test('a prevailing torque result has a window step and a torque step', () => {
    expect(createTool(LOCK_NUT_PSET).runRundown().steps).toMatchObject([
      { type: 'prevailing', angle: 1080, limits: { torqueMin: 0.8, torqueMax: 2.4 } },
      { type: 'torque', limits: { torqueTarget: 10 } },
    ]);
  });

  test('a seed determines the results', () => {
    const [first, repeated, other] = [7, 7, 8].map(seed =>
      runRundowns(createTool(HINGE_PSET, { seed }), 5),
    );

    expect(repeated).toEqual(first);
    expect(other).not.toEqual(first);
  });
});

describe('joint faults', () => {
  test.each([
    ['cross_thread', 'nok_angle_high', ['angle_high', 'torque_low'], null],
    ['stripped_thread', 'nok_angle_high', ['angle_high', 'torque_low'], null],
    ['rehit', 'nok_torque_high', ['torque_high', 'angle_low'], 'E053'],
    ['bottomed_out', 'nok_angle_low', ['angle_low'], null],
    ['oily_thread', 'nok_angle_high', ['angle_high'], null],
    ['trigger_released', 'nok_torque_low', ['torque_low'], 'E051'],
  ])('%s gives %s under angle monitoring', (jointFault, status, failedLimits, errorCode) => {
    const result = createTool(MONITORED_PSET).runRundown(jointFault);

    expect(result).toMatchObject({ status, failedLimits, errorCode, failedStepIndex: 0 });
  });

  test.each([
    ['cross_thread', 'ok'],
    ['bottomed_out', 'ok'],
    ['oily_thread', 'ok'],
    ['stripped_thread', 'nok_torque_low'],
    ['trigger_released', 'nok_torque_low'],
    ['seized_thread', 'nok_torque_high'],
    ['transducer_fault', 'error'],
  ])('%s always gives %s under plain torque control', (jointFault, status) => {
    expect(collectStatuses(LATCH_PSET, jointFault)).toEqual([status]);
  });

  test.each(SAMPLE_PSETS)('seized_thread always gives torque high with $name', pset => {
    expect(collectStatuses(pset, 'seized_thread')).toEqual(['nok_torque_high']);
  });

  test.each([
    ['transducer_fault', 'E012'],
    ['angle_sensor_fault', 'E013'],
    ['motor_hot', 'E015'],
    ['motor_stall', 'E021'],
    ['voltage_collapse', 'E032'],
  ])('%s gives the error %s', (jointFault, errorCode) => {
    const result = createTool(LATCH_PSET).runRundown(jointFault);

    expect(result).toMatchObject({ status: 'error', errorCode });
  });

  test('a stripped thread runs into the timeout if no angle is monitored', () => {
    expect(createTool(LATCH_PSET).runRundown('stripped_thread').errorCode).toBe('E052');
  });

  test.each([
    ['worn_lock_nut', 'nok_torque_low', 'E054'],
    ['damaged_thread', 'nok_torque_high', 'E055'],
  ])('%s ends the rundown in the prevailing window with %s', (jointFault, status, errorCode) => {
    const result = createTool(LOCK_NUT_PSET).runRundown(jointFault);

    expect(result).toMatchObject({ status, errorCode, stepCount: 2, failedStepIndex: 0 });
    expect(result.steps).toHaveLength(1);
  });

  test('a rundown that ends early is low even inside its limits', () => {
    const result = createTool({ ...LATCH_PSET, torqueMin: 5 }).runRundown('trigger_released');

    expect(result).toMatchObject({ torque: 6.84, status: 'nok_torque_low' });
  });
});
