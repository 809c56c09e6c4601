import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { generateToken, hashToken } from '../security/tokens.js';
import { generateRecoveryCode, hashCode } from './codes.js';
import { sessions, users } from './schema.js';

export interface Account {
  userId: string;
  displayName: string;
}

export interface NewAccount {
  token: string;
  userId: string;
  recoveryCode: string;
}

const accountColumns = { userId: users.id, displayName: users.displayName };

/** Returns the bearer token of the new session. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await database.insert(sessions).values({ userId, tokenHash: hashToken(token), createdAt: now });
  return token;
}

export async function createAccount(
  transaction: Queryable,
  displayName: string,
  now: Date,
): Promise<NewAccount> {
  const userId = randomUUID();
  const recoveryCode = generateRecoveryCode();
  await transaction
    .insert(users)
    .values({ id: userId, displayName, recoveryCodeHash: hashCode(recoveryCode), createdAt: now });
  return { token: await createSession(transaction, userId, now), userId, recoveryCode };
}

export async function findAccountByRecoveryCode(
  database: Queryable,
  recoveryCode: string,
): Promise<Account | undefined> {
  const [account] = await database
    .select(accountColumns)
    .from(users)
    .where(eq(users.recoveryCodeHash, hashCode(recoveryCode)));
  return account;
}

/** The account can be deleted between a request's authentication and its handler. */
function requireAccount(account: Account | undefined): Account {
  if (account === undefined) throw new ApiError(401, 'unauthorized', 'The account was deleted.');
  return account;
}

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const [account] = await database.select(accountColumns).from(users).where(eq(users.id, userId));
  return requireAccount(account);
}

/** Serializes an account's quota checks and its deletion. Take this lock before any shelf lock. */
export async function lockAccount(transaction: Queryable, userId: string): Promise<void> {
  const [account] = await transaction
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  requireAccount(account);
}

export async function replaceRecoveryCode(database: Queryable, userId: string): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await database
    .update(users)
    .set({ recoveryCodeHash: hashCode(recoveryCode) })
    .where(eq(users.id, userId));
  return recoveryCode;
}
