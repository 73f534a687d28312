import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { i18n } from 'i18next';

import { FACTOR_FRACTION_DIGITS } from '@/domain/calibration';
import {
  convertFromNm,
  TORQUE_FRACTION_DIGITS,
  TORQUE_UNIT_SYMBOLS,
  type TorqueUnit,
} from '@/domain/units';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Numbers and dates in the user's locale. Torque arguments are always in N·m. */
export interface Formatters {
  torqueUnit: TorqueUnit;
  /** N·m, ft·lb or in·lb. */
  torqueSymbol: string;
  /** A target or limit: 12.0 or 12.25. */
  formatTorque(torqueNm: number): string;
  /** A target or limit: 12.0 N·m. */
  formatTorqueWithUnit(torqueNm: number): string;
  /** A measurement, always with all its decimals: 12.00. */
  formatMeasuredTorque(torqueNm: number): string;
  /** 47° or 47.5°. */
  formatAngle(degrees: number): string;
  /** A calibration factor, always with all its decimals: 1.0040. */
  formatFactor(factor: number): string;
  formatNumber(value: number, minFractionDigits?: number, maxFractionDigits?: number): string;
  /** 0.984 with one digit is 98.4%. */
  formatPercent(ratio: number, fractionDigits?: number): string;
  formatByteCount(byteCount: number): string;
  /** 14 Sep 2026. */
  formatDate(at: number): string;
  /** 14 Sep. */
  formatMonthAndDay(at: number): string;
  /** Today, Yesterday or the date. */
  formatDay(at: number): string;
  formatWeekday(at: number): string;
  formatTime(at: number): string;
  formatTimeWithSeconds(at: number): string;
  formatDateTime(at: number): string;
}

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

export function createFormatters({ language, t }: i18n, torqueUnit: TorqueUnit): Formatters {
  const torqueSymbol = TORQUE_UNIT_SYMBOLS[torqueUnit];
  const torqueDigits = TORQUE_FRACTION_DIGITS[torqueUnit];

  function formatNumber(value: number, minDigits = 0, maxDigits = minDigits): string {
    const cacheKey = `${language} ${minDigits} ${maxDigits}`;
    const options = { minimumFractionDigits: minDigits, maximumFractionDigits: maxDigits };
    const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(language, options);
    numberFormats.set(cacheKey, numberFormat);
    // Intl keeps the sign of a negative value that rounds to zero, as in "-0.0".
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maxDigits;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  function formatTimestamp(at: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = `${language} ${new Date().getTimezoneOffset()} ${Object.keys(options)}`;
    const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(language, options);
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(at);
  }

  function formatTorque(torqueNm: number): string {
    return formatNumber(convertFromNm(torqueNm, torqueUnit), 1, torqueDigits);
  }

  function formatByteCount(byteCount: number): string {
    return byteCount < BYTES_PER_MEGABYTE
      ? t('kilobytes', { value: formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE)) })
      : t('megabytes', { value: formatNumber(byteCount / BYTES_PER_MEGABYTE, 1) });
  }

  function formatDay(at: number): string {
    if (isToday(at)) {
      return t('today');
    }
    return isYesterday(at) ? t('yesterday') : formatTimestamp(at, DATE_OPTIONS);
  }

  return {
    torqueUnit,
    torqueSymbol,
    formatTorque,
    formatTorqueWithUnit: torqueNm => `${formatTorque(torqueNm)}\u00A0${torqueSymbol}`,
    formatMeasuredTorque: torqueNm =>
      formatNumber(convertFromNm(torqueNm, torqueUnit), torqueDigits),
    formatAngle: degrees => `${formatNumber(degrees, 0, 1)}°`,
    formatFactor: factor => formatNumber(factor, FACTOR_FRACTION_DIGITS),
    formatNumber,
    formatPercent: (ratio, digits) => t('percent', { value: formatNumber(ratio * 100, digits) }),
    formatByteCount,
    formatDate: at => formatTimestamp(at, DATE_OPTIONS),
    formatMonthAndDay: at => formatTimestamp(at, { day: 'numeric', month: 'short' }),
    formatDay,
    formatWeekday: at => formatTimestamp(at, { weekday: 'short' }),
    formatTime: at => formatTimestamp(at, TIME_OPTIONS),
    formatTimeWithSeconds: at => formatTimestamp(at, { ...TIME_OPTIONS, second: '2-digit' }),
    formatDateTime: at => formatTimestamp(at, { ...DATE_OPTIONS, ...TIME_OPTIONS }),
  };
}
