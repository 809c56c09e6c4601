import { z } from 'zod';

import { defineRoute, type Route } from '../http/defineRoute.js';
import { recordCallback, redeemAuthorization, startAuthorization } from './authorizations.js';
import { createConnection, deleteConnection } from './connections.js';
import { convertGoogleError, getBackupToken } from './driveRequests.js';
import { CONNECT_RATE_LIMIT } from './rateLimits.js';
import { CALLBACK_PATH } from './settings.js';

/** Fixed, so that no request can send the one-time code elsewhere. */
const APP_CALLBACK_URL = 'oncemore://backup/callback';

const callbackParameterSchema = z.string().max(2000).optional();

const startAuthorizationRoute = defineRoute({
  method: 'post',
  path: '/backup/authorizations',
  operationId: 'startBackupAuthorization',
  summary: 'Start connecting Google Drive',
  rateLimit: CONNECT_RATE_LIMIT,
  body: z.object({
    codeChallenge: z
      .string()
      .regex(/^[\w-]{43}$/)
      .meta({ description: 'The S256 challenge of RFC 7636' }),
  }),
  response: {
    status: 201,
    description: 'The consent page to open in the system browser',
    schema: z.object({ authorizationUrl: z.url() }).meta({ id: 'BackupAuthorization' }),
  },
  errors: { 501: '`backup_not_configured`' },
  handler: async ({ dependencies, body }) => ({
    authorizationUrl: await startAuthorization(dependencies, body.codeChallenge),
  }),
});

const callbackRoute = defineRoute({
  method: 'get',
  path: CALLBACK_PATH,
  operationId: 'receiveGoogleCallback',
  summary: 'Receive the result of the consent page',
  rateLimit: CONNECT_RATE_LIMIT,
  query: z.object({
    state: callbackParameterSchema,
    code: callbackParameterSchema,
    error: callbackParameterSchema,
  }),
  response: {
    status: 302,
    description: `To ${APP_CALLBACK_URL} with \`code\`, or \`error\`: declined, expired or failed`,
  },
  errors: { 501: '`backup_not_configured`' },
  handler: async ({ dependencies, query, response }) => {
    const result = await recordCallback(dependencies, query);
    response.redirect(`${APP_CALLBACK_URL}?${new URLSearchParams(result).toString()}`);
  },
});

const createConnectionRoute = defineRoute({
  method: 'post',
  path: '/backup/connection',
  operationId: 'createBackupConnection',
  summary: 'Exchange the one-time code for a backup token',
  rateLimit: CONNECT_RATE_LIMIT,
  body: z.object({
    code: z.string().max(100),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  }),
  response: {
    status: 201,
    description: 'The bearer token of the other /backup routes, and the Google account',
    schema: z
      .object({ token: z.string(), emailAddress: z.string().nullable() })
      .meta({ id: 'BackupConnection' }),
  },
  errors: {
    400: '`invalid_request` or `invalid_backup_code`',
    403: '`consent_declined`',
    501: '`backup_not_configured`',
    502: '`google_unavailable`',
  },
  handler: async ({ dependencies, body }) => {
    try {
      return await createConnection(dependencies, await redeemAuthorization(dependencies, body));
    } catch (error) {
      throw convertGoogleError(dependencies, error);
    }
  },
});

const deleteConnectionRoute = defineRoute({
  method: 'delete',
  path: '/backup/connection',
  operationId: 'deleteBackupConnection',
  summary: 'Disconnect the backup token from Google Drive',
  usesBackupToken: true,
  rateLimit: CONNECT_RATE_LIMIT,
  response: { status: 204, description: 'Disconnected. The files stay in Drive.' },
  errors: { 401: '`backup_disconnected`: the request has no backup token' },
  handler: ({ dependencies, request }) => deleteConnection(dependencies, getBackupToken(request)),
});

export const connectionRoutes: Route[] = [
  startAuthorizationRoute,
  callbackRoute,
  createConnectionRoute,
  deleteConnectionRoute,
];
