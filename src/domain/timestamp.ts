import { z } from 'zod';

const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

/** Milliseconds since the Unix epoch, the form of every time in the database and on the wire. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
