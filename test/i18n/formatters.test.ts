import { resolveLocale } from '@/domain/language';
import type { TorqueUnit } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

const TIMESTAMP = new Date(2026, 9, 14, 15, 4, 5).getTime();

function createFormattersFor(languageTag: string, torqueUnit: TorqueUnit = 'Nm') {
  return createFormatters(createI18n(resolveLocale(null, [languageTag])), torqueUnit);
}

test.each([
  ['en-US', '12.25\u00A0N·m'],
  ['de-DE', '12,25\u00A0N·m'],
  ['de-CH', '12.25\u00A0N·m'],
  ['es-ES', '12,25\u00A0N·m'],
  ['es-419', '12.25\u00A0N·m'],
  ['fr-FR', '12,25\u00A0N·m'],
  ['zh-Hans-CN', '12.25\u00A0N·m'],
])('a torque has the decimal separator of %s', (languageTag, expectedText) => {
  expect(createFormattersFor(languageTag).formatTorqueWithUnit(12.25)).toBe(expectedText);
});

test('a torque is converted to the selected unit', () => {
  expect(createFormattersFor('de-DE', 'ftlb').formatTorqueWithUnit(12)).toBe('8,85\u00A0ft·lb');
});

test('a measured torque keeps its trailing zeros', () => {
  expect(createFormattersFor('fr-FR').formatMeasuredTorque(12)).toBe('12,00');
});

test.each([
  [47, '47°'],
  [47.5, '47,5°'],
])('the angle %d has a decimal only if it needs one', (degrees, expectedText) => {
  expect(createFormattersFor('es-ES').formatAngle(degrees)).toBe(expectedText);
});

test.each([
  ['en-US', '184,302'],
  ['de-DE', '184.302'],
  ['es-ES', '184.302'],
  ['fr-FR', '184\u202F302'],
  ['zh-Hans-CN', '184,302'],
])('a count is grouped as in %s', (languageTag, expectedText) => {
  expect(createFormattersFor(languageTag).formatNumber(184_302)).toBe(expectedText);
});

test.each([
  [-0.04, '0.0'],
  [-0.05, '-0.1'],
])('%d has a sign only if it does not round to zero', (value, expectedText) => {
  expect(createFormattersFor('en-US').formatNumber(value, 1)).toBe(expectedText);
});

test.each([
  ['en-US', '98.4%'],
  ['de-DE', '98,4\u00A0%'],
  ['es-ES', '98,4\u00A0%'],
  ['fr-FR', '98,4\u00A0%'],
  ['zh-Hans-CN', '98.4%'],
])('a percentage is spaced as in %s', (languageTag, expectedText) => {
  expect(createFormattersFor(languageTag).formatPercent(0.984, 1)).toBe(expectedText);
});

test.each([
  ['en-US', '1.5 MB'],
  ['de-DE', '1,5\u00A0MB'],
  ['es-ES', '1,5\u00A0MB'],
  ['fr-FR', '1,5\u00A0Mo'],
  ['zh-Hans-CN', '1.5 MB'],
])('a file size has the unit of %s', (languageTag, expectedText) => {
  expect(createFormattersFor(languageTag).formatByteCount(1_572_864)).toBe(expectedText);
});

test.each([
  ['en-US', 'Oct 14, 2026'],
  ['en-GB', '14 Oct 2026'],
  ['de-DE', '14. Okt. 2026'],
  ['es-ES', '14 oct 2026'],
  ['fr-FR', '14 oct. 2026'],
  ['zh-Hans-CN', '2026年10月14日'],
])('a date is written as in %s', (languageTag, expectedText) => {
  expect(createFormattersFor(languageTag).formatDate(TIMESTAMP)).toBe(expectedText);
});

test.each(['en-GB', 'de-DE', 'es-ES', 'fr-FR', 'zh-Hans-CN'])(
  'a time has 24 hours in %s',
  languageTag => {
    expect(createFormattersFor(languageTag).formatTimeWithSeconds(TIMESTAMP)).toBe('15:04:05');
  },
);

test('a time has 12 hours in en-US', () => {
  expect(createFormattersFor('en-US').formatTime(TIMESTAMP)).toMatch(/^3:04\sPM$/);
});

test.each([
  ['en-US', 'Yesterday'],
  ['de-DE', 'Gestern'],
  ['es-ES', 'Ayer'],
  ['fr-FR', 'Hier'],
  ['zh-Hans-CN', '昨天'],
])('the previous local day has a name in %s', (languageTag, expectedText) => {
  jest.setSystemTime(new Date(2026, 9, 15, 0, 30));

  expect(createFormattersFor(languageTag).formatDay(TIMESTAMP)).toBe(expectedText);
});

test('a calibration factor always has four decimals', () => {
  expect(createFormattersFor('en-GB').formatFactor(1.004)).toBe('1.0040');
});
