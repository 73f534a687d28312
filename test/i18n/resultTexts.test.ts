import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { createResultTexts } from '@/i18n/resultTexts';
import { createResult, HINGE_LIMITS, TORQUE_HIGH } from '@test/fixtures/results';

function explainInFootPounds(torque: number, torqueMax: number) {
  const i18n = createI18n('en-GB');
  const texts = createResultTexts(i18n.getFixedT(null, 'results'), createFormatters(i18n, 'ftlb'));
  const result = createResult({ ...TORQUE_HIGH, torque, limits: { ...HINGE_LIMITS, torqueMax } });
  return texts.explainStatus(result).join(' ').replaceAll('\u00A0', ' ');
}

test('a torque shown as 10.47 ft·lb is 0.57 above a maximum shown as 9.9', () => {
  expect(explainInFootPounds(14.2, 13.42)).toBe('0.57 ft·lb above the maximum of 9.9 ft·lb.');
});

test('a torque that rounds to its maximum still exceeds it', () => {
  expect(explainInFootPounds(13.44, 13.43)).toBe('0.01 ft·lb above the maximum of 9.91 ft·lb.');
});
