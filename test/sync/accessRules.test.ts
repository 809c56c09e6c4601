import { changeMemberRole, createInvite, removeMember } from '@/api/sharing';
import { findRecord } from '@/domain/library/library';
import { accountDocument, canEditShelf } from '@/state/sharingDocuments';
import { deleteChild } from '@/state/shelfActions';
import { readDocument } from '@/storage/snapshot';
import { countPendingChanges, listPausedShelves } from '@/sync/selectors';

import { createReplyAdapter } from '../../dev/standIns/httpAdapters';
import { loseResponse, replyWithError } from './support/interceptors';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, syncInOrder, TestPhone } from './support/TestPhone';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId } = await createTestFamily(server));
});

function listTitles(phone: TestPhone): string[] {
  return phone.listVisibleBooks().map(({ title }) => title);
}

function demotePartner() {
  const { userId } = partner;
  return changeMemberRole(owner.httpClient, { shelfId, userId, role: 'supporter' });
}

describe('rule 2: ownership', () => {
  test('a child who was left out at sign-in is not uploaded', async () => {
    const phone = new TestPhone(server);
    const uploadedShelfId = await phone.addChild('Ren');
    await phone.addChild('Mio');

    await phone.sync.turnOnSharing({ displayName: 'Aya', uploadedShelfIds: [uploadedShelfId] });
    await phone.runSync();

    expect(phone.listSyncRequests().map((request) => request.shelfId)).toEqual([uploadedShelfId]);
  });

  test('a shelf is paused under another account', async () => {
    await owner.sync.signOut();
    await owner.logReading(bookId);

    await owner.turnOnSharing('Someone else');
    await partner.runSync();

    expect(listPausedShelves(owner.snapshot)).toMatchObject([{ reason: 'otherAccount' }]);
    expect(partner.listVisibleReadings()).toEqual([]);
  });
});

describe('rule 11: 403', () => {
  test("read_only replaces the pending changes with the server's copy", async () => {
    await partner.renameBook(bookId, 'Dropped');
    await partner.logReading(bookId);
    partner.interceptNextSyncRequest((request, forward) =>
      demotePartner().then(() => forward(request)),
    );

    await partner.runSync();

    expect(listTitles(partner)).toEqual(['Sample Book']);
    expect(partner.listVisibleReadings()).toEqual([]);
    expect(canEditShelf(partner.snapshot, shelfId)).toBe(false);
  });

  test('the notice holds the dropped readings as text, also after a restart', async () => {
    await partner.logReading(bookId, { mood: 4, comment: 'Again!' });
    await demotePartner();

    await partner.runSync();
    await partner.restart();

    expect(partner.notices).toMatchObject([
      {
        kind: 'readOnly',
        childName: 'Hana',
        droppedReadingCount: 1,
        droppedReadingsText: expect.stringMatching(
          /^Jun 15, 2026, 7:30\spm · Sample Book · Mood 4 of 5 · Again!$/,
        ),
      },
    ]);
  });

  test('a supporter never uploads', async () => {
    await partner.logReading(bookId);
    await demotePartner();

    await partner.runSync();

    expect(partner.listSyncRequests().flatMap(({ changes }) => changes)).toEqual([]);
  });

  test('a reading whose response was lost is not reported as dropped', async () => {
    await partner.logReading(bookId);
    partner.interceptNextSyncRequest(loseResponse);
    await partner.sync.syncNow();
    await demotePartner();

    await partner.runSync();

    expect(partner.listVisibleReadings()).toHaveLength(1);
    expect(partner.notices).toEqual([]);
  });

  test.each([
    ['memberRemoved', () => removeMember(owner.httpClient, { shelfId, userId: partner.userId })],
    ['shelfDeleted', () => deleteChild(owner.store, shelfId).then(() => owner.runSync())],
  ])('%s removes the shelf with a notice', async (kind, endAccess) => {
    await partner.logReading(bookId);
    await endAccess();

    await partner.runSync();

    expect(findRecord(partner.library, 'book', bookId)).toBeUndefined();
    expect(partner.notices).toMatchObject([{ kind, childName: 'Hana', droppedReadingCount: 1 }]);
  });

  describe('not_member', () => {
    let phone: TestPhone;

    beforeEach(async () => {
      phone = new TestPhone(server);
      const { library } = owner;
      await phone.store.writeSnapshot((snapshot) => ({ ...snapshot, library }));
      await phone.logReading(bookId);
      await phone.turnOnSharing();
    });

    test('everything is kept and the shelf is paused', () => {
      expect(phone.listVisibleReadings()).toHaveLength(1);
      expect(listPausedShelves(phone.snapshot)).toMatchObject([{ reason: 'notMember' }]);
    });

    test('an invite resumes the shelf', async () => {
      const { code } = await createInvite(owner.httpClient, {
        shelfIds: [shelfId],
        role: 'partner',
      });

      await phone.sync.acceptInvite({ code });
      await syncInOrder(phone, owner);

      expect(owner.listVisibleReadings()).toHaveLength(1);
    });

    test('a copy under new ids syncs', async () => {
      await phone.sync.continueWithCopy(shelfId);
      await phone.runSync();

      expect(phone.listShelfIds()).not.toContain(shelfId);
      expect(phone.listVisibleReadings()).toMatchObject([{ pending: false }]);
    });
  });

  test.each([200, 401, 403])("a captive portal's %i is a network failure", async (status) => {
    await partner.logReading(bookId);
    partner.interceptNextSyncRequest(
      createReplyAdapter(() => ({ status, data: '<h1>Wi-Fi</h1>' })),
    );

    await partner.sync.syncNow();

    expect(partner.sync.status.getState().phase).toBe('offline');
    expect(countPendingChanges(partner.snapshot)).toBe(1);
  });
});

describe('rule 12: 401', () => {
  beforeEach(async () => {
    await partner.logReading(bookId);
    partner.interceptNextSyncRequest(replyWithError(401, 'unauthorized'));
    await partner.runSync();
  });

  test('it signs out and keeps the records', () => {
    expect(readDocument(partner.snapshot, accountDocument)).toBeNull();
    expect(partner.notices).toMatchObject([{ kind: 'signedOut' }]);
    expect(partner.listVisibleReadings()).toHaveLength(1);
  });

  test('pending changes are sent after signing in again', async () => {
    const recoveryCode = String(await partner.sync.getRecoveryCode());

    await partner.sync.signIn({ recoveryCode, uploadedShelfIds: [] });
    await syncInOrder(partner, owner);

    expect(owner.listVisibleReadings()).toHaveLength(1);
  });
});
