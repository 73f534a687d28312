import { computeToolError, evaluateCalibration, getCalibrationDueDate } from '@/domain/calibration';
import { isWithinTolerance } from '@/domain/calibrationRun';

function createReadings(toolNm: number, references: number[]) {
  return references.map(refNm => ({ toolNm, refNm }));
}

test('the new factor is the mean ratio, and the spread is the range of the ratios over it', () => {
  expect(evaluateCalibration(createReadings(10, [10.2, 10.3, 10.25]), 1)).toEqual({
    newFactor: 1.025,
    spread: 0.0098,
    failedRules: [],
    isAccepted: true,
  });
});

test('the bounds apply to the new factor, not to the ratio', () => {
  expect(evaluateCalibration(createReadings(10, [10.5, 10.5, 10.5]), 1.06)).toMatchObject({
    newFactor: 1.113,
    failedRules: ['calibration_factor_out_of_range'],
  });
});

test.each([
  ['a factor of exactly 0.90', 9, [8.1, 8.1, 8.1], true],
  ['a factor of exactly 1.10', 9, [9.9, 9.9, 9.9], true],
  ['a spread of exactly 5%', 12, [11.7, 12, 12.3], true],
  ['a factor of 0.8999', 10, [8.999, 8.999, 8.999], false],
  ['a factor of 1.1001', 10, [11.001, 11.001, 11.001], false],
  ['a spread of 5.01%', 10, [9.75, 10, 10.251], false],
  ['a tool reading of 0', 0, [0, 0, 0], false],
])('%s (tool %d, reference %j) gives isAccepted %s', (_name, toolNm, references, isAccepted) => {
  expect(evaluateCalibration(createReadings(toolNm, references), 1).isAccepted).toBe(isAccepted);
});

test('a tool that reads low has a negative error', () => {
  expect(computeToolError(createReadings(9.7, [10, 10, 10]))).toBe(-0.03);
});

test('as-left errors that cancel out are not within tolerance', () => {
  expect(isWithinTolerance(createReadings(10, [9.5, 10.5]))).toBe(false);
});

test('a calibration on 29 February is due on 28 February', () => {
  const dueDate = getCalibrationDueDate(new Date(2028, 1, 29).getTime());

  expect(new Date(dueDate)).toEqual(new Date(2029, 1, 28));
});
