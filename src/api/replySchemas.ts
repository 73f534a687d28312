// `satisfies` makes the type check fail if a schema and the server's OpenAPI file disagree.
import { z } from 'zod';

import { errorCodeSchema } from '@/domain/errorCode';

import type { components } from './openapi.generated';

export type ApiSchemas = components['schemas'];

export const sessionSchema = z.object({
  userId: z.string(),
  accessToken: z.string().min(1),
  expiresAt: z.iso.datetime({ offset: true }),
}) satisfies z.ZodType<ApiSchemas['Session']>;

export const errorCodeListSchema = z.object({
  version: z.int().min(0),
  codes: z.array(errorCodeSchema),
}) satisfies z.ZodType<ApiSchemas['ErrorCodeList']>;

export const firmwareListSchema = z.object({
  items: z.array(
    z.object({
      model: z.string().min(1),
      version: z.string().min(1),
      url: z.string().min(1),
      sha256: z.hash('sha256').toLowerCase(),
    }),
  ),
}) satisfies z.ZodType<ApiSchemas['FirmwareList']>;

/** Rejects the page that a network's login portal returns in place of a 204. */
export const emptyReplySchema = z.literal('');
