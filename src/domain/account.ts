import { z } from 'zod';

import { timestampSchema } from './timestamp';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  expiresAt: timestampSchema,
});

/** The signed-in user. The access token is stored separately, in the keystore. */
export type Account = z.infer<typeof accountSchema>;

/** A sign-in code that has been mailed and not yet entered. */
export interface CodeRequest {
  email: string;
  sentAt: number;
}

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Ignores case, surrounding spaces and full-width forms. Returns null for an invalid address. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text.normalize('NFKC').trim().toLowerCase()).data ?? null;
}

/** Keeps only the digits of `text`, so that a code pasted with spaces or hyphens is accepted. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
