import { createProfile } from '@/domain/psetProfile';

test('rises to a torque target, holds it in a delay and rises further in an angle step', () => {
  const segments = createProfile([
    { type: 'torque', values: { torqueTarget: 6 } },
    { type: 'delay', values: { delayMs: 500 } },
    { type: 'angle', values: { angleTarget: 90, torqueMax: 16 } },
  ]);

  expect(segments.map(segment => segment.endTorque)).toEqual([6, 6, 14]);
});

test.each([
  [30, 1.5],
  [90, 1.75],
])('draws an angle step of %d° with length %d', (angleTarget, end) => {
  expect(createProfile([{ type: 'angle', values: { angleTarget } }])).toMatchObject([{ end }]);
});

test('places the prevailing window by its angles and torques', () => {
  const values = { windowStartAngle: 60, windowEndAngle: 120, prevailingMin: 1, prevailingMax: 2 };

  expect(createProfile([{ type: 'prevailing', values }])).toMatchObject([
    { end: 1.5, monitoredArea: { start: 0.75, minTorque: 1, maxTorque: 2 } },
  ]);
});

test.each([null, -5])('draws a target of %j as zero', torqueTarget => {
  expect(createProfile([{ type: 'torque', values: { torqueTarget } }])).toMatchObject([
    { endTorque: 0 },
  ]);
});
