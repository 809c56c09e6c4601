import { createAccount } from '../../src/accounts/accounts.js';
import type { AssignableRole } from '../../src/sharing/roles.js';
import { shelfMembers } from '../../src/sharing/schema.js';
import type { TestApp } from './createTestApp.js';

export interface TestAccount {
  userId: string;
  token: string;
  recoveryCode: string;
  /** For supertest's `set`. */
  headers: { Authorization: string };
}

export async function createTestAccount(app: TestApp, displayName = 'Mika'): Promise<TestAccount> {
  const account = await createAccount(app.database, displayName, app.clock.now());
  return { ...account, headers: { Authorization: `Bearer ${account.token}` } };
}

/** Creates an account that has `role` on the shelf. */
export async function createTestMember(
  app: TestApp,
  shelfId: string,
  role: AssignableRole,
  displayName = 'Ken',
): Promise<TestAccount> {
  const account = await createTestAccount(app, displayName);
  await app.database
    .insert(shelfMembers)
    .values({ shelfId, userId: account.userId, role, joinedAt: app.clock.now() });
  return account;
}
