import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import type { AreaModule } from '../modules.js';
import { idSchema } from '../sync/records.js';
import {
  createAccount,
  createSession,
  findAccountByRecoveryCode,
  getAccount,
  replaceRecoveryCode,
} from './accounts.js';
import { deleteAccount } from './deleteAccount.js';
import { ACCOUNT_RATE_LIMIT, displayNameSchema, typedCodeSchema } from './requestRules.js';
import { sessions, users } from './schema.js';

const accountSchema = z
  .object({ userId: idSchema, displayName: z.string() })
  .meta({ id: 'Account' });

const accountRequestSchema = z
  .object({ displayName: displayNameSchema })
  .meta({ id: 'AccountRequest' });

const createAccountRoute = defineRoute({
  method: 'post',
  path: '/accounts',
  operationId: 'createAccount',
  summary: 'Create an account and its first session',
  rateLimit: { name: 'createAccount', maxRequestCount: 20, windowSeconds: 3_600 },
  body: accountRequestSchema,
  response: {
    status: 201,
    description: 'The credentials. The server keeps only their hashes.',
    schema: z
      .object({ token: z.string(), userId: idSchema, recoveryCode: z.string() })
      .meta({ id: 'NewAccount' }),
  },
  handler: ({ dependencies: { database, clock }, body }) =>
    database.transaction((transaction) =>
      createAccount(transaction, body.displayName, clock.now()),
    ),
});

const getAccountRoute = defineRoute({
  method: 'get',
  path: '/accounts/current',
  operationId: 'getAccount',
  summary: 'Get the signed-in account',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  response: { status: 200, description: 'The account', schema: accountSchema },
  handler: ({ dependencies, session }) => getAccount(dependencies.database, session.userId),
});

const renameAccountRoute = defineRoute({
  method: 'patch',
  path: '/accounts/current',
  operationId: 'renameAccount',
  summary: 'Change the display name',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  body: accountRequestSchema,
  response: { status: 200, description: 'The account', schema: accountSchema },
  handler: async ({ dependencies, session: { userId }, body: { displayName } }) => {
    await dependencies.database.update(users).set({ displayName }).where(eq(users.id, userId));
    return { userId, displayName };
  },
});

const deleteAccountRoute = defineRoute({
  method: 'delete',
  path: '/accounts/current',
  operationId: 'deleteAccount',
  summary: 'Erase the account and the shelves that it owns',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  response: { status: 204, description: 'The account is erased' },
  handler: ({ dependencies: { database, clock }, session }) =>
    database.transaction((transaction) => deleteAccount(transaction, session.userId, clock.now())),
});

const replaceRecoveryCodeRoute = defineRoute({
  method: 'post',
  path: '/accounts/current/recovery-code',
  operationId: 'replaceRecoveryCode',
  summary: "Replace the recovery code and end the account's other sessions",
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  response: {
    status: 200,
    description: 'The new code',
    schema: z.object({ recoveryCode: z.string() }).meta({ id: 'RecoveryCode' }),
  },
  handler: ({ dependencies, session }) =>
    dependencies.database.transaction(async (transaction) => {
      const recoveryCode = await replaceRecoveryCode(transaction, session.userId);
      // Whoever signed in with a leaked code, or holds a lost phone, loses access too.
      await transaction
        .delete(sessions)
        .where(and(eq(sessions.userId, session.userId), ne(sessions.id, session.id)));
      return { recoveryCode };
    }),
});

const createSessionRoute = defineRoute({
  method: 'post',
  path: '/sessions',
  operationId: 'createSession',
  summary: 'Sign in with a recovery code',
  rateLimit: { name: 'createSession', maxRequestCount: 10, windowSeconds: 900 },
  body: z.object({ recoveryCode: typedCodeSchema }).meta({ id: 'SessionRequest' }),
  response: {
    status: 201,
    description: 'The new session',
    schema: z
      .object({ token: z.string(), userId: idSchema, displayName: z.string() })
      .meta({ id: 'NewSession' }),
  },
  errors: { 404: '`recovery_code_unknown`' },
  handler: async ({ dependencies: { database, clock }, body }) => {
    const account = await findAccountByRecoveryCode(database, body.recoveryCode);
    if (account === undefined) {
      throw new ApiError(404, 'recovery_code_unknown', 'No account has this recovery code.');
    }
    return { ...account, token: await createSession(database, account.userId, clock.now()) };
  },
});

const deleteSessionRoute = defineRoute({
  method: 'delete',
  path: '/sessions/current',
  operationId: 'deleteSession',
  summary: 'Sign out',
  authentication: 'required',
  rateLimit: ACCOUNT_RATE_LIMIT,
  response: { status: 204, description: 'The token is no longer valid' },
  handler: async ({ dependencies, session }) => {
    await dependencies.database.delete(sessions).where(eq(sessions.id, session.id));
  },
});

export const accountsModule: AreaModule = {
  routes: [
    createAccountRoute,
    getAccountRoute,
    renameAccountRoute,
    deleteAccountRoute,
    replaceRecoveryCodeRoute,
    createSessionRoute,
    deleteSessionRoute,
  ],
  jobs: [],
};
