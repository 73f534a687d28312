import { z } from 'zod';

import { languageSchema } from './language';
import { torqueUnitSchema } from './units';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** A missing or unknown value takes its default, so settings stored by any version open. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable().catch(null),
  defaultUnits: torqueUnitSchema.catch('Nm'),
  appearance: z.enum(APPEARANCES).catch('system'),
  technicianName: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
