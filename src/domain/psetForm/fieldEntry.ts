import { type DecimalErrorCode, parseDecimal } from '@/domain/decimal';
import {
  type Parameter,
  PARAMETER_QUANTITIES,
  PARAMETERS,
  type ParameterValues,
} from '@/domain/psetParameters';
import {
  convertFromNm,
  convertToNm,
  TORQUE_FRACTION_DIGITS,
  type TorqueUnit,
} from '@/domain/units';

interface TypedInput {
  text: string;
  /** The Pset's units when `text` was typed. */
  unit: TorqueUnit;
}

export interface InputError {
  code: DecimalErrorCode;
  maxFractionDigits: number;
}

/** A stored or typed value. Text that has given a value is never parsed again. */
export interface FieldEntry {
  /** In stored units. Null for unparsable text, and for a limit that is not monitored. */
  value: number | null;
  input?: TypedInput;
  inputError?: InputError;
}

/** A parameter with no entry takes its suggested value. */
export type FieldEntries = Partial<Record<Parameter, FieldEntry>>;

/**
 * A typed torque that reads the same as one of `knownTorquesNm` means that torque. On an 18 N·m
 * tool, 13.28 ft·lb is thus the displayed maximum, although it converts to 18.01 N·m.
 */
export function parseEntry(
  parameter: Parameter,
  input: TypedInput,
  knownTorquesNm: number[],
): FieldEntry {
  const isTorque = PARAMETER_QUANTITIES[parameter] === 'torque';
  const maxFractionDigits = isTorque ? TORQUE_FRACTION_DIGITS[input.unit] : 0;
  const parsed = parseDecimal(input.text, maxFractionDigits);
  if ('errorCode' in parsed) {
    return { value: null, input, inputError: { code: parsed.errorCode, maxFractionDigits } };
  }
  if (!isTorque) {
    return { value: parsed.value, input };
  }
  const knownTorqueNm = knownTorquesNm.find(
    torqueNm => convertFromNm(torqueNm, input.unit) === parsed.value,
  );
  return { value: knownTorqueNm ?? convertToNm(parsed.value, input.unit), input };
}

/** Text that had too many decimals for its unit is still displayed, and may be valid in `unit`. */
export function reparseInvalidEntries(entries: FieldEntries, unit: TorqueUnit): FieldEntries {
  const reparsedEntries = { ...entries };
  for (const parameter of PARAMETERS) {
    const entry = entries[parameter];
    if (entry?.input && entry.inputError) {
      reparsedEntries[parameter] = parseEntry(parameter, { text: entry.input.text, unit }, []);
    }
  }
  return reparsedEntries;
}

/** The text of a field: as typed, or else the value in `unit`, ungrouped so that it can be edited. */
export function formatEntry(
  parameter: Parameter,
  { value, input }: FieldEntry,
  unit: TorqueUnit,
  decimalSeparator: string,
): string {
  if (value === null || input?.unit === unit) {
    return input?.text ?? '';
  }
  if (PARAMETER_QUANTITIES[parameter] !== 'torque') {
    return String(value);
  }
  const torque = convertFromNm(value, unit);
  const text = Number.isInteger(torque) ? torque.toFixed(1) : String(torque);
  return text.replace('.', decimalSeparator);
}

export function createEntries(values: ParameterValues): FieldEntries {
  return Object.fromEntries(
    PARAMETERS.filter(parameter => parameter in values).map(parameter => [
      parameter,
      { value: values[parameter] },
    ]),
  );
}

export function getEntryValues(entries: FieldEntries): ParameterValues {
  return Object.fromEntries(
    Object.entries(entries).map(([parameter, entry]) => [parameter, entry.value]),
  );
}
