import { z } from 'zod';

import { languageSchema } from './language';

/** Most severe first. */
export const SEVERITIES = ['fault', 'warn', 'info'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const errorCodeSchema = z.object({
  code: z.string().min(1),
  severity: z.enum(SEVERITIES),
  title: z.string().min(1),
  cause: z.string().min(1),
  remedy: z.string().min(1),
  lang: languageSchema,
  /** The catalogue version that last changed this text. */
  sourceVersion: z.int().min(0),
});

/** The explanation, in one language, of a code that a tool can raise. */
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The entries that bring one language's catalogue up to `version`. */
export interface ErrorCodeList {
  version: number;
  codes: ErrorCode[];
}
