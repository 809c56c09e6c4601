import { z } from 'zod';

import { normalizeCode } from '@/domain/codes';
import { nameSchema } from '@/domain/fieldSchemas';

import { extractInviteCode } from './inviteLinks';

const INVITE_CODE_LENGTH = 8;
const RECOVERY_CODE_LENGTH = 24;

const shelfIdsSchema = z.array(z.string());

export const displayNameFormSchema = z.object({ displayName: nameSchema });

export const newAccountFormSchema = displayNameFormSchema.extend({
  uploadedShelfIds: shelfIdsSchema,
});

export const signInFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .length(
      RECOVERY_CODE_LENGTH,
      `A recovery code has ${RECOVERY_CODE_LENGTH} letters and numbers.`,
    ),
  uploadedShelfIds: shelfIdsSchema,
});

export const acceptInviteFormSchema = newAccountFormSchema.extend({
  code: z
    .string()
    .overwrite(extractInviteCode)
    .overwrite(normalizeCode)
    .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`),
});

/** A signed-in user has a name already, so the form hides that field. */
export const signedInAcceptInviteFormSchema = acceptInviteFormSchema.extend({
  displayName: z.string(),
});

export const inviteFormSchema = z.object({
  role: z.enum(['partner', 'supporter']),
  shelfIds: shelfIdsSchema.min(1, 'Choose at least one child.'),
});
