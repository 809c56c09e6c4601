import { z } from 'zod';

import { roleEnum } from './schema.js';

export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

/** The roles that an invite or a role change can give. */
export const assignableRoleSchema = z.enum(['partner', 'supporter']).meta({ id: 'AssignableRole' });
export type AssignableRole = z.output<typeof assignableRoleSchema>;

const ROLE_RANKS: Record<Role, number> = { supporter: 0, partner: 1, owner: 2 };

export function isRoleAtLeast(role: Role, minimumRole: Role): boolean {
  return ROLE_RANKS[role] >= ROLE_RANKS[minimumRole];
}
