// The fake server and the real one must pass the same tests.
import type { AxiosInstance } from 'axios';

import { createAccount, createSession } from '@/api/accounts';
import { lookUpIsbn, searchCatalog } from '@/api/books';
import {
  acceptInvite,
  type AssignableRole,
  changeMemberRole,
  createInvite,
  fetchMembers,
  removeMember,
} from '@/api/sharing';
import { fetchShelves, sendSyncRequest } from '@/api/sync';
import { type LocalChange, removePendingFlag } from '@/sync/localChanges';

import { createFakeServer } from '../../dev/fakeServer/createFakeServer';
import { buildBook, buildChild, buildShelf } from '../../dev/sampleData/recordBuilders';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { TestPhone, type TestServer } from './support/TestPhone';

const SAMPLE_BOOK = {
  isbn: '9784000000001',
  title: 'Sample Book',
  author: 'A. Writer',
  publisher: 'Pub Co',
};

const { signal } = new AbortController();

describe.each<[string, TestServer]>([
  ['the fake server', createFakeServer()],
  ['the real server', setUpTemporaryServer()],
])('%s', (_, server) => {
  let owner: AxiosInstance;
  let ownerAccount: { userId: string; recoveryCode: string };
  let shelfId: string;

  async function createClient(token?: string | null): Promise<AxiosInstance> {
    const { services, httpClient } = new TestPhone(server);
    if (token) await services.tokenStore.setToken('session', token);
    return httpClient;
  }

  function postSync(client: AxiosInstance, changes: LocalChange[], cursor: string | null = null) {
    return sendSyncRequest(client, { shelfId, cursor, changes: changes.map(removePendingFlag) });
  }

  function createBookChange(fields: object = {}): LocalChange {
    return { recordType: 'book', record: buildBook({ shelfId, title: 'Owl', ...fields }) };
  }

  async function addMember(role: AssignableRole, inviter = owner) {
    const { code } = await createInvite(inviter, { shelfIds: [shelfId], role });
    const { token, userId } = await acceptInvite(await createClient(), {
      code,
      displayName: 'Ken',
    });
    return { client: await createClient(token), userId, code };
  }

  beforeEach(async () => {
    const account = await createAccount(await createClient(), { displayName: 'Mika' });
    const child = buildChild();
    const shelf = buildShelf({ childId: child.id });
    ownerAccount = account;
    owner = await createClient(account.token);
    shelfId = shelf.id;
    await postSync(owner, [
      { recordType: 'child', record: child },
      { recordType: 'shelf', record: shelf },
    ]);
  });

  test('lookup finds the sample book by ISBN', async () => {
    expect(await lookUpIsbn(await createClient(), SAMPLE_BOOK.isbn, signal)).toMatchObject(
      SAMPLE_BOOK,
    );
  });

  test('lookup finds the sample book by keyword', async () => {
    const [firstResult] = await searchCatalog(await createClient(), 'sample book', signal);

    expect(firstResult).toMatchObject(SAMPLE_BOOK);
  });

  test('lookup reports an unknown ISBN', async () => {
    expect(await lookUpIsbn(await createClient(), '9789999999991', signal)).toBeNull();
  });

  test('a recovery code signs in to the account and its shelves', async () => {
    const { recoveryCode } = ownerAccount;

    const { token } = await createSession(await createClient(), { recoveryCode });

    expect(await fetchShelves(await createClient(token))).toMatchObject([
      { shelfId, role: 'owner' },
    ]);
  });

  test.each([undefined, 'unknown'])('the token %s is a 401', async (token) => {
    await expect(fetchShelves(await createClient(token))).rejects.toMatchObject({ status: 401 });
  });

  test('a cursor returns the later changes of others', async () => {
    const partner = await addMember('partner');
    const { cursor } = await postSync(owner, []);
    const change = createBookChange();
    await postSync(partner.client, [change]);

    const { changes } = await postSync(owner, [createBookChange()], cursor);

    expect(changes).toEqual([removePendingFlag(change)]);
  });

  test('the last writer wins', async () => {
    const later = createBookChange({ updatedAt: '2026-02-02T00:00:00.000Z' });
    const earlier = createBookChange({ id: later.record.id, title: 'Earlier' });
    const { cursor } = await postSync(owner, [later]);

    expect((await postSync(owner, [earlier], cursor)).changes).toEqual([removePendingFlag(later)]);
  });

  test("a partner's invite gives its role", async () => {
    const partner = await addMember('partner');

    const { client } = await addMember('supporter', partner.client);

    expect(await fetchShelves(client)).toMatchObject([{ shelfId, role: 'supporter' }]);
  });

  test('an invite works once', async () => {
    const { code } = await addMember('partner');

    await expect(
      acceptInvite(await createClient(), { code, displayName: 'Mio' }),
    ).rejects.toMatchObject({ status: 410, code: 'invite_used' });
  });

  test('a demoted partner cannot write', async () => {
    const { client, userId } = await addMember('partner');

    await changeMemberRole(owner, { shelfId, userId, role: 'supporter' });

    await expect(postSync(client, [createBookChange()])).rejects.toMatchObject({
      status: 403,
      code: 'read_only',
    });
  });

  test('a stranger cannot read', async () => {
    const { token } = await createAccount(await createClient(), { displayName: 'Mio' });

    await expect(postSync(await createClient(token), [])).rejects.toMatchObject({
      code: 'not_member',
    });
  });

  test('only the owner removes a partner', async () => {
    const [first, { userId }] = [await addMember('partner'), await addMember('partner')];

    await expect(removeMember(first.client, { shelfId, userId })).rejects.toMatchObject({
      code: 'owner_only',
    });
  });

  test('a removed member loses access and is listed as a former member', async () => {
    const { client, userId } = await addMember('partner');

    await removeMember(owner, { shelfId, userId });

    await expect(postSync(client, [])).rejects.toMatchObject({ code: 'member_removed' });
    expect(await fetchMembers(owner, shelfId)).toMatchObject({
      members: [{ userId: ownerAccount.userId, displayName: 'Mika', role: 'owner' }],
      formerMembers: [{ userId, displayName: 'Ken' }],
    });
  });

  test('a new account has no pass', async () => {
    expect((await owner.get('/entitlement')).data).toMatchObject({ tier: 'none', expiresAt: null });
  });

  test('a new account has no reports', async () => {
    expect((await owner.get('/reports')).data).toEqual({ reports: [] });
  });
});
