import { z } from 'zod';

import { roundDecimal } from './decimal';

export const TORQUE_UNITS = ['Nm', 'ftlb', 'inlb'] as const;
export const torqueUnitSchema = z.enum(TORQUE_UNITS);
export type TorqueUnit = z.infer<typeof torqueUnitSchema>;

export const TORQUE_UNIT_SYMBOLS: Record<TorqueUnit, string> = {
  Nm: 'N·m',
  ftlb: 'ft·lb',
  inlb: 'in·lb',
};

/** The number of decimals that a torque field holds in each unit. */
export const TORQUE_FRACTION_DIGITS: Record<TorqueUnit, number> = { Nm: 2, ftlb: 2, inlb: 1 };

/** Exact, from the definitions of the pound, standard gravity and the foot. */
const NM_PER_FOOT_POUND = 0.45359237 * 9.80665 * 0.3048;

export const NM_PER_UNIT: Record<TorqueUnit, number> = {
  Nm: 1,
  ftlb: NM_PER_FOOT_POUND,
  inlb: NM_PER_FOOT_POUND / 12,
};

/** Converts a typed torque to its stored form: N·m, rounded to 0.01. */
export function convertToNm(torque: number, unit: TorqueUnit): number {
  return roundDecimal(torque * NM_PER_UNIT[unit], TORQUE_FRACTION_DIGITS.Nm);
}

/**
 * Converts a stored torque for display. Lossy, so never convert the result back:
 * 18.00 N·m is 13.28 ft·lb, which is 18.01 N·m.
 */
export function convertFromNm(torqueNm: number, unit: TorqueUnit): number {
  return roundDecimal(torqueNm / NM_PER_UNIT[unit], TORQUE_FRACTION_DIGITS[unit]);
}
