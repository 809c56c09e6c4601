import { createInvite, fetchMembers } from '@/api/sharing';
import { fetchShelves } from '@/api/sync';
import { deleteReading } from '@/domain/commands/readingCommands';
import { listRecords } from '@/domain/library/library';
import { RECORD_TYPES } from '@/domain/records';
import { getShelfRole, memberNamesDocument } from '@/state/sharingDocuments';
import { deleteChild } from '@/state/shelfActions';
import { readDocument } from '@/storage/snapshot';
import { countPendingChanges, listSameChildCandidates } from '@/sync/selectors';
import { resetShelf } from '@/sync/shelfConnections';

import { buildReading } from '../../dev/sampleData/recordBuilders';
import { createReplyAdapter } from '../../dev/standIns/httpAdapters';
import { loseResponse } from './support/interceptors';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, syncInOrder, TestPhone } from './support/TestPhone';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;
let recoveryCode: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId, recoveryCode } = await createTestFamily(server));
});

async function signInOnNewPhone(code = recoveryCode): Promise<TestPhone> {
  const phone = new TestPhone(server);
  await phone.sync.signIn({ recoveryCode: code, uploadedShelfIds: [] });
  return phone;
}

function listAllRecords({ library }: Pick<TestPhone, 'library'>): unknown[] {
  return RECORD_TYPES.flatMap((type) => listRecords(library, type));
}

describe('signing in', () => {
  test('a child who is added later syncs too', async () => {
    await owner.addChild('Ren');
    await owner.runSync();

    const phone = await signInOnNewPhone();
    await phone.runSync();

    expect(phone.listChildNames().sort()).toEqual(['Hana', 'Ren']);
  });

  test('a child who was left out can be uploaded later', async () => {
    const phone = new TestPhone(server);
    const ownShelfId = await phone.addChild('Ren');
    await phone.sync.turnOnSharing({ displayName: 'Aya', uploadedShelfIds: [] });

    await phone.sync.uploadShelf(ownShelfId);
    await phone.runSync();

    expect(await fetchShelves(phone.httpClient)).toMatchObject([{ shelfId: ownShelfId }]);
  });

  test('the first download reports its progress', async () => {
    const reading = Array.from({ length: 1_997 }, () => buildReading({ bookId }));
    await owner.writeRecords({ reading });
    await owner.runSync();
    const phone = await signInOnNewPhone();
    const fractions = new Set<number | undefined>();
    phone.sync.status.subscribe(({ download }) => fractions.add(download?.fraction));

    await phone.runSync();

    expect([...fractions]).toEqual([0, 0.5, 1, undefined]);
  });

  test('a typed recovery code is stored in its issued form', async () => {
    const phone = await signInOnNewPhone(recoveryCode.toLowerCase().replaceAll('-', ' '));

    expect(await phone.sync.getRecoveryCode()).toBe(recoveryCode);
  });

  test('a replaced recovery code is stored', async () => {
    const newCode = await owner.sync.replaceRecoveryCode();

    expect(await owner.sync.getRecoveryCode()).toBe(newCode);
  });

  test('a token that survived a reinstall is not a session', async () => {
    const { code } = await createInvite(owner.httpClient, { shelfIds: [shelfId], role: 'partner' });
    const previousUserId = partner.userId;
    partner.services.storage.entries.clear();
    await partner.restart();

    const newAccount = { displayName: 'Aya', uploadedShelfIds: [] };
    await partner.sync.acceptInvite({ code, newAccount });

    expect(partner.userId).not.toBe(previousUserId);
  });

  test('an account that was restored without its token is signed out, also offline', async () => {
    await owner.services.tokenStore.removeToken('session');
    owner.services.network.setOnline(false);
    await owner.restart();

    expect(await owner.sync.syncNow()).toEqual({ outcome: 'signedOut' });
  });
});

test('signing out offline removes the credentials and keeps the records', async () => {
  await owner.logReading(bookId);
  owner.services.network.setOnline(false);

  await owner.sync.signOut();

  expect(await owner.services.tokenStore.getToken('session')).toBeNull();
  expect(await owner.sync.getRecoveryCode()).toBeNull();
  expect(owner.listVisibleReadings()).toMatchObject([{ pending: true }]);
});

test("the name of a departed member arrives with the member's reading", async () => {
  const { userId } = partner;
  await partner.logReading(bookId);
  await partner.sync.leaveShelf(shelfId);

  await owner.runSync();

  expect(owner.listVisibleReadings()).toMatchObject([{ createdBy: userId }]);
  expect(readDocument(owner.snapshot, memberNamesDocument)[userId]).toBe('Ken');
});

describe('leaving a shelf', () => {
  test('it erases the shelf from the phone without a notice', async () => {
    await partner.sync.leaveShelf(shelfId);
    await partner.runSync();

    expect(listAllRecords(partner)).toEqual([]);
    expect(partner.notices).toEqual([]);
  });

  test('it changes nothing offline', async () => {
    partner.services.network.setOnline(false);

    await expect(partner.sync.leaveShelf(shelfId)).rejects.toThrow('Network Error');
    expect(partner.listChildNames()).toEqual(['Hana']);
  });
});

describe('deleting a child', () => {
  test('the records are erased once the deletion has synced', async () => {
    await deleteChild(owner.store, shelfId);

    await owner.runSync();

    expect(listAllRecords(owner)).toEqual([]);
  });

  test('after a lost response they are erased without a notice', async () => {
    await deleteChild(owner.store, shelfId);
    owner.interceptNextSyncRequest(loseResponse);
    await owner.sync.syncNow();

    await owner.runSync();

    expect(listAllRecords(owner)).toEqual([]);
    expect(owner.notices).toEqual([]);
  });

  test('the child returns if ownership was handed over meanwhile', async () => {
    await deleteChild(owner.store, shelfId);
    await owner.httpClient.put(`/shelves/${shelfId}/owner`, { userId: partner.userId });

    await owner.runSync();

    expect(owner.listChildNames()).toEqual(['Hana']);
    expect(countPendingChanges(owner.snapshot)).toBe(0);
  });
});

describe('deleting the account', () => {
  test('own shelves stay as complete local copies that can be shared again', async () => {
    await partner.logReading(bookId);
    await partner.runSync();

    await owner.sync.deleteAccount([]);
    await owner.turnOnSharing();

    expect(owner.listVisibleReadings()).toMatchObject([{ pending: false }]);
  });

  test('a shelf that is handed over stays with the partner', async () => {
    await owner.sync.deleteAccount([{ shelfId, userId: partner.userId }]);

    await partner.runSync();

    expect(partner.listChildNames()).toEqual(['Hana']);
    expect(getShelfRole(partner.snapshot, shelfId)).toBe('owner');
    expect(owner.listChildNames()).toEqual(['Hana']);
  });

  test("other owners' shelves are removed from the phone", async () => {
    await partner.sync.deleteAccount([]);

    expect(listAllRecords(partner)).toEqual([]);
    expect((await fetchMembers(owner.httpClient, shelfId)).members).toHaveLength(1);
  });

  test("a captive portal's answer does not count as a deletion", async () => {
    const replyAsPortal = createReplyAdapter(() => ({ status: 200, data: '<h1>Wi-Fi</h1>' }));
    owner.interceptor = (request, forward) =>
      request.method === 'delete' ? replyAsPortal(request) : forward(request);

    await expect(owner.sync.deleteAccount([])).rejects.toThrow('Expected status 204');
    expect(await owner.sync.getRecoveryCode()).toBe(recoveryCode);
  });
});

describe.each(['local', 'synced'])('"Same child?" with a %s own child', (kind) => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = new TestPhone(server);
    await phone.logReading(await phone.addBook(await phone.addChild(' hana')));
    if (kind === 'synced') await phone.turnOnSharing();
    await owner.invite(phone, shelfId, 'partner');
    const [candidate] = listSameChildCandidates(phone.snapshot, [shelfId]);
    await phone.sync.joinSameChild(candidate);
    await syncInOrder(phone, owner);
  });

  test('the readings join the matching book of the shared shelf', () => {
    expect(owner.listVisibleReadings()).toMatchObject([{ bookId }]);
  });

  test('only the shared shelf remains', async () => {
    expect(listRecords(phone.library, 'shelf')).toMatchObject([{ id: shelfId }]);
    expect(await fetchShelves(phone.httpClient)).toMatchObject([{ shelfId }]);
  });
});

describe('restoring a backup while sharing', () => {
  /** Returns the function that restores the owner's current data, pending and with no cursor. */
  function backUp(): () => Promise<unknown> {
    const backup = resetShelf(owner.snapshot, shelfId);
    return () => owner.sync.runExclusively(() => owner.store.writeSnapshot(() => backup));
  }

  test("the family's newer readings and deletions still apply", async () => {
    const deletedId = await owner.logReading(bookId);
    await syncInOrder(owner, partner);
    const restore = backUp();
    await partner.store.executeCommand(deleteReading, deletedId);
    const newId = await partner.logReading(bookId);
    await syncInOrder(partner, owner);

    await restore();
    await owner.runSync();

    expect(owner.listVisibleReadings()).toMatchObject([{ id: newId }]);
  });

  test('a child who was since deleted returns as a copy', async () => {
    await owner.logReading(bookId);
    const restore = backUp();
    await deleteChild(owner.store, shelfId);
    await owner.runSync();

    await restore();
    await syncInOrder(owner, owner);

    expect(owner.listShelfIds()).not.toContain(shelfId);
    expect(owner.listVisibleReadings()).toMatchObject([{ pending: false }]);
    expect(owner.notices).toMatchObject([{ kind: 'keptAsCopy', childName: 'Hana' }]);
  });

  test('a response that was requested before the restore is not applied', async () => {
    const restore = backUp();
    await partner.logReading(bookId);
    await partner.runSync();
    let restoration: Promise<unknown> | undefined;
    owner.interceptNextSyncRequest((request, forward) =>
      forward(request).finally(() => void (restoration = restore())),
    );

    expect(await owner.sync.syncNow()).toEqual({ outcome: 'interrupted' });
    await restoration;
    await owner.runSync();

    expect(owner.listVisibleReadings()).toHaveLength(1);
  });
});
