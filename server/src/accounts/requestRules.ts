import { z } from 'zod';

import { createTextSchema } from '../http/textSchema.js';
import type { RateLimit } from '../rateLimit/rateLimiter.js';
import { MAX_NAME_LENGTH } from '../sync/records.js';

export const displayNameSchema = createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH })
  .trim()
  .refine((name) => name !== '', { error: 'must not be blank' })
  .meta({ minLength: 1, maxLength: MAX_NAME_LENGTH });

/** An invite code or recovery code as typed, before `normalizeCode`. */
export const typedCodeSchema = z.string().min(1).max(100);

/** Shared by the signed-in routes that manage accounts, invites and members. */
export const ACCOUNT_RATE_LIMIT: RateLimit = {
  name: 'account',
  maxRequestCount: 120,
  windowSeconds: 60,
};
