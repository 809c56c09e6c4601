import { z } from 'zod';

import { ACCOUNT_RATE_LIMIT } from '../accounts/requestRules.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { idSchema } from '../sync/records.js';
import { authorizeShelf, NON_MEMBER_ERRORS } from './authorizeShelf.js';
import { changeRole, listMembers, removeMember, transferOwnership } from './members.js';
import { assignableRoleSchema, roleSchema } from './roles.js';

const memberKeySchema = z.object({ shelfId: idSchema, userId: idSchema });

const namedUserSchema = z.object({ userId: idSchema, displayName: z.string() });

const memberSchema = namedUserSchema
  .extend({ role: roleSchema, joinedAt: z.iso.datetime() })
  .meta({ id: 'Member' });

const MEMBER_CHANGE_ERRORS = {
  403: `\`read_only\`, \`owner_only\`, ${NON_MEMBER_ERRORS}`,
  404: '`member_not_found`',
  409: '`member_is_owner`',
};

const listMembersRoute = defineRoute({
  method: 'get',
  path: '/members',
  operationId: 'listMembers',
  summary: "List a shelf's members",
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  query: z.object({ shelfId: idSchema }),
  response: {
    status: 200,
    description: 'The members, owner first, and the former members, whose readings stay',
    schema: z
      .object({ members: z.array(memberSchema), formerMembers: z.array(namedUserSchema) })
      .meta({ id: 'MemberList' }),
  },
  errors: { 403: NON_MEMBER_ERRORS },
  handler: async ({ dependencies: { database }, session, query }) => {
    await authorizeShelf(database, session.userId, query.shelfId, 'supporter');
    return listMembers(database, query.shelfId);
  },
});

const changeRoleRoute = defineRoute({
  method: 'patch',
  path: '/members',
  operationId: 'changeRole',
  summary: "Change a member's role",
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  query: memberKeySchema,
  body: z.object({ role: assignableRoleSchema }).meta({ id: 'ChangeRoleRequest' }),
  response: { status: 204, description: 'The member has the role' },
  errors: MEMBER_CHANGE_ERRORS,
  handler: ({ dependencies, session, query, body }) =>
    dependencies.database.transaction((transaction) =>
      changeRole(transaction, session.userId, query, body.role),
    ),
});

const removeMemberRoute = defineRoute({
  method: 'delete',
  path: '/members',
  operationId: 'removeMember',
  summary: "Remove a member, or leave the shelf with the caller's own `userId`",
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  query: memberKeySchema,
  response: { status: 204, description: 'The member is removed' },
  errors: MEMBER_CHANGE_ERRORS,
  handler: ({ dependencies, session, query }) =>
    dependencies.database.transaction((transaction) =>
      removeMember(transaction, session.userId, query),
    ),
});

const transferOwnershipRoute = defineRoute({
  method: 'put',
  path: '/shelves/:shelfId/owner',
  operationId: 'transferOwnership',
  summary: 'Make a partner the owner',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  params: z.object({ shelfId: idSchema }),
  body: z.object({ userId: idSchema }).meta({ id: 'TransferOwnershipRequest' }),
  response: { status: 204, description: 'The caller is now a partner' },
  errors: { ...MEMBER_CHANGE_ERRORS, 409: '`member_is_owner`, `partner_required`' },
  handler: ({ dependencies, session, params, body }) =>
    dependencies.database.transaction((transaction) =>
      transferOwnership(transaction, session.userId, { ...params, ...body }),
    ),
});

export const memberRoutes: Route[] = [
  listMembersRoute,
  changeRoleRoute,
  removeMemberRoute,
  transferOwnershipRoute,
];
