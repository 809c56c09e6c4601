import { z } from 'zod';

import {
  ACCOUNT_RATE_LIMIT,
  displayNameSchema,
  typedCodeSchema,
} from '../accounts/requestRules.js';
import { defineRoute, type Route } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import { getClientKey, type RateLimit } from '../rateLimit/rateLimiter.js';
import { idSchema } from '../sync/records.js';
import { MAX_OWNED_SHELF_COUNT } from '../sync/shelves.js';
import { NON_MEMBER_ERRORS } from './authorizeShelf.js';
import { renderInvitePage } from './invitePage.js';
import { acceptInvite, createInvite, listOpenInvites, revokeInvite } from './invites.js';
import { assignableRoleSchema, roleSchema } from './roles.js';

const ACCEPT_RATE_LIMIT: RateLimit = {
  name: 'acceptInvite',
  maxRequestCount: 10,
  windowSeconds: 900,
};

const createInviteRoute = defineRoute({
  method: 'post',
  path: '/invites',
  operationId: 'createInvite',
  summary: 'Create an invite to one or more shelves',
  authentication: 'required',
  rateLimit: { name: 'createInvite', maxRequestCount: 30, windowSeconds: 3_600 },
  body: z
    .object({
      shelfIds: z.array(idSchema).min(1).max(MAX_OWNED_SHELF_COUNT),
      role: assignableRoleSchema,
    })
    .meta({ id: 'CreateInviteRequest' }),
  response: {
    status: 201,
    description: 'The invite. The server keeps only the hash of its code.',
    schema: z
      .object({
        inviteId: idSchema,
        code: z.string(),
        inviteUrl: z.string(),
        expiresAt: z.iso.datetime(),
      })
      .meta({ id: 'NewInvite' }),
  },
  errors: { 403: `\`read_only\`, ${NON_MEMBER_ERRORS}` },
  handler: async ({ dependencies: { database, clock, config }, session, body }) => {
    const invite = await database.transaction((transaction) =>
      createInvite(transaction, session.userId, body, clock.now()),
    );
    return { ...invite, inviteUrl: `${config.publicUrl}/invite/${invite.code}` };
  },
});

const openInviteSchema = z
  .object({
    inviteId: idSchema,
    role: roleSchema,
    shelfIds: z.array(idSchema),
    createdBy: idSchema,
    createdByName: z.string(),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'OpenInvite' });

const listInvitesRoute = defineRoute({
  method: 'get',
  path: '/invites',
  operationId: 'listInvites',
  summary: 'List the open invites to the shelves that the account can edit',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  response: {
    status: 200,
    description: 'The invites, newest first',
    schema: z.object({ invites: z.array(openInviteSchema) }).meta({ id: 'InviteList' }),
  },
  handler: async ({ dependencies: { database, clock }, session }) => ({
    invites: await listOpenInvites(database, session.userId, clock.now()),
  }),
});

const revokeInviteRoute = defineRoute({
  method: 'delete',
  path: '/invites/:inviteId',
  operationId: 'revokeInvite',
  summary: 'Revoke an open invite for the shelves that the account can edit',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  params: z.object({ inviteId: idSchema }),
  response: { status: 204, description: 'The invite is revoked' },
  errors: { 404: '`invite_unknown`' },
  handler: ({ dependencies: { database, clock }, session, params }) =>
    database.transaction((transaction) =>
      revokeInvite(transaction, session.userId, params.inviteId, clock.now()),
    ),
});

const acceptInviteRoute = defineRoute({
  method: 'post',
  path: '/invites/accept',
  operationId: 'acceptInvite',
  summary: 'Accept an invite, with the signed-in account or with a new one',
  authentication: 'optional',
  rateLimit: ACCEPT_RATE_LIMIT,
  body: z
    .object({ code: typedCodeSchema, displayName: displayNameSchema.optional() })
    .meta({ id: 'AcceptInviteRequest' }),
  response: {
    status: 200,
    description: '`token` and `recoveryCode` are null if the request had a bearer token',
    schema: z
      .object({
        token: z.string().nullable(),
        userId: idSchema,
        recoveryCode: z.string().nullable(),
        shelfIds: z.array(idSchema),
      })
      .meta({ id: 'InviteAcceptance' }),
  },
  errors: {
    404: '`invite_unknown`',
    409: '`member_limit`',
    410: '`invite_expired`, `invite_used`',
  },
  handler: async ({ dependencies: { database, clock, rateLimiter }, session, body, request }) => {
    // A session's attempts also count for its address, so that new accounts add no attempts.
    if (session) await rateLimiter.consume(ACCEPT_RATE_LIMIT, getClientKey(request));
    const { code, displayName } = body;
    const invitee = session ?? (displayName === undefined ? null : { displayName });
    if (invitee === null) {
      throw new ApiError(400, 'invalid_request', 'body.displayName: is required without a token');
    }
    return database.transaction((transaction) =>
      acceptInvite(transaction, code, invitee, clock.now()),
    );
  },
});

const invitePageRoute = defineRoute({
  method: 'get',
  path: '/invite/:code',
  operationId: 'getInvitePage',
  summary: 'The page of an invite link. It does not look the code up.',
  params: z.object({ code: z.string() }),
  response: { status: 200, description: 'A page that opens the app', contentType: 'text/html' },
  errors: { 404: 'A page that says that the link is incomplete' },
  handler: ({ params, response }) => {
    const { status, html } = renderInvitePage(params.code);
    response.status(status).type('html').send(html);
  },
});

export const inviteRoutes: Route[] = [
  createInviteRoute,
  listInvitesRoute,
  revokeInviteRoute,
  acceptInviteRoute,
  invitePageRoute,
];
