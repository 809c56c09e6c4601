import type { Response, Test } from 'supertest';

import type { TestAccount } from './accounts.js';
import type { TestApp } from './createTestApp.js';

type Caller = Pick<TestAccount, 'headers'>;

export interface TestInvite {
  inviteId: string;
  code: string;
  inviteUrl: string;
  expiresAt: string;
}

/** Returns the status and error code, such as `403 read_only`. */
export function describeFailure({ status, body }: Response): string {
  return `${status} ${(body as { error?: { code: string } }).error?.code}`;
}

export async function createInvite(
  app: TestApp,
  caller: Caller,
  shelfIds: string[],
  role = 'supporter',
): Promise<TestInvite> {
  const request = app.request.post('/invites').set(caller.headers).send({ shelfIds, role });
  return (await request.expect(201)).body as TestInvite;
}

/** Without `caller`, it creates an account. */
export function acceptInvite(app: TestApp, code: string, caller?: Caller): Test {
  const request = app.request.post('/invites/accept').set(caller?.headers ?? {});
  return request.send({ code, displayName: 'Mio' });
}

/** The caller's role by shelf id. */
export async function getRoles(app: TestApp, caller: Caller): Promise<Record<string, string>> {
  const response = await app.request.get('/shelves').set(caller.headers).expect(200);
  const { shelves } = response.body as { shelves: { shelfId: string; role: string }[] };
  return Object.fromEntries(shelves.map(({ shelfId, role }) => [shelfId, role]));
}

export function getCaller(response: Response): Caller {
  return { headers: { Authorization: `Bearer ${(response.body as { token: string }).token}` } };
}
