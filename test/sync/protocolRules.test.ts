// Rule 13 is in serverRestore.test.ts, and rule 14 in test/unit/sync/scheduler.test.ts.
import { changeMemberRole, createInvite, removeMember } from '@/api/sharing';
import { deleteBook, editBook } from '@/domain/commands/bookCommands';
import { addGoal } from '@/domain/commands/goalCommands';
import { listGoalsWithProgress } from '@/domain/goals/goalProgress';
import { findRecord, listRecords } from '@/domain/library/library';
import { accountDocument, canEditShelf } from '@/state/sharingDocuments';
import { deleteChild } from '@/state/shelfActions';
import { readDocument } from '@/storage/snapshot';
import { countPendingChanges, listPausedShelves } from '@/sync/selectors';

import { buildBook, buildReading } from '../../dev/sampleData/recordBuilders';
import { createReplyAdapter, rejectAsOffline } from '../../dev/standIns/httpAdapters';
import { loseResponse, replyWithError, runInFlight } from './support/interceptors';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, syncInOrder, TestPhone } from './support/TestPhone';

const ISBN = '9784000000001';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId } = await createTestFamily(server));
});

function renameBook(phone: TestPhone, title: string) {
  return phone.store.executeCommand(editBook, { bookId, fields: { title } });
}

function listTitles(phone: TestPhone): string[] {
  return phone.listVisibleBooks().map(({ title }) => title);
}

function logManyReadings(phone: TestPhone, length: number, comment: string | null = null) {
  const reading = Array.from({ length }, () => buildReading({ bookId, comment }));
  return phone.writeRecords({ reading });
}

function demotePartner() {
  const { userId } = partner;
  return changeMemberRole(owner.httpClient, { shelfId, userId, role: 'supporter' });
}

describe('rule 1: one shelf per request, in pages', () => {
  test('a 403 on one shelf leaves the other syncing', async () => {
    const ownShelfId = await partner.addChild('Ren');
    await removeMember(owner.httpClient, { shelfId, userId: partner.userId });

    await partner.runSync();

    expect(partner.listShelfIds()).toEqual([ownShelfId]);
    expect(countPendingChanges(partner.snapshot)).toBe(0);
  });

  test('changes are sent parents first', async () => {
    await partner.logReading(await partner.addBook(await partner.addChild('Ren')));

    await partner.runSync();

    const types = partner
      .listSyncRequests()
      .at(-1)
      ?.changes.map(({ recordType }) => recordType);
    expect(types).toEqual(['child', 'shelf', 'book', 'reading']);
  });

  test('a history of many pages arrives completely', async () => {
    await logManyReadings(owner, 6_500);

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(6_500);
    expect(countPendingChanges(owner.snapshot)).toBe(0);
  });

  test('long comments are sent in requests under the size limit', async () => {
    await logManyReadings(owner, 1_000, '🐛'.repeat(500));

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1_000);
  });

  test('a reading that arrives before its book is kept and hidden until the book arrives', async () => {
    bookId = await owner.addBook(shelfId);
    await logManyReadings(owner, 1_000);
    await owner.runSync();
    await renameBook(owner, 'Renamed');
    await owner.runSync();
    partner.interceptNextSyncRequest(
      runInFlight(async () => partner.interceptNextSyncRequest(rejectAsOffline)),
    );

    await partner.sync.syncNow();
    await partner.restart();
    expect(partner.listVisibleReadings()).toEqual([]);

    await partner.runSync();
    expect(partner.listVisibleReadings()).toHaveLength(1_000);
  });
});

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

test('rule 3: a phone with the current cursor sends no sync request', async () => {
  await owner.logReading(bookId);
  await syncInOrder(owner, partner);
  await partner.restart();
  partner.services.http.requests.length = 0;

  await partner.runSync();

  expect(partner.listSyncRequests()).toEqual([]);
});

describe('rule 4: conflicts', () => {
  test('the later edit wins, whichever phone syncs last', async () => {
    owner.advanceClock(2_000);
    partner.advanceClock(1_000);
    await renameBook(owner, 'Later');
    await renameBook(partner, 'Earlier');

    await syncInOrder(owner, partner, owner);

    expect([listTitles(owner), listTitles(partner)]).toEqual([['Later'], ['Later']]);
  });

  test('a resend after a lost response doubles nothing', async () => {
    await owner.logReading(bookId);
    owner.interceptNextSyncRequest(loseResponse);
    await owner.sync.syncNow();

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1);
  });
});

test('rule 5: an edit on a slow clock beats the version that it was made from', async () => {
  partner.advanceClock(-365 * 24 * 60 * 60 * 1000);

  await renameBook(partner, 'Edited');
  await syncInOrder(partner, owner);

  expect(listTitles(owner)).toEqual(['Edited']);
});

test('rule 6: an edit during a request stays pending and is sent next', async () => {
  await renameBook(owner, 'First');
  owner.interceptNextSyncRequest(runInFlight(() => renameBook(owner, 'Second')));

  await syncInOrder(owner, partner);

  expect([listTitles(owner), listTitles(partner)]).toEqual([['Second'], ['Second']]);
});

describe('rule 7: the same ISBN from two phones', () => {
  let ownersBookId: string;
  let partnersBookId: string;

  beforeEach(async () => {
    ownersBookId = await owner.addBook(shelfId, { isbn: ISBN });
    partnersBookId = await partner.addBook(shelfId, { isbn: ISBN });
  });

  test('both phones end with one book and both readings', async () => {
    await owner.logReading(ownersBookId);
    await partner.logReading(partnersBookId);

    await syncInOrder(owner, partner, owner);

    for (const phone of [owner, partner]) {
      expect(phone.listVisibleBooks().filter(({ isbn }) => isbn === ISBN)).toHaveLength(1);
      expect(phone.listVisibleReadings()).toHaveLength(2);
    }
  });

  test('a reading logged during the merge stays visible offline', async () => {
    await owner.runSync();
    partner.interceptNextSyncRequest(
      runInFlight(async () => {
        await partner.logReading(partnersBookId);
        partner.services.network.setOnline(false);
      }),
    );

    await partner.sync.syncNow();

    expect(partner.listVisibleReadings()).toMatchObject([{ bookId: ownersBookId, pending: true }]);
  });
});

describe('rule 8: a deletion against an unseen reading', () => {
  test.each(['deletion', 'reading'])('the book stays when the %s syncs first', async (first) => {
    await owner.store.executeCommand(deleteBook, bookId);
    await partner.logReading(bookId);

    const phones = first === 'deletion' ? [owner, partner] : [partner, owner];
    await syncInOrder(...phones, ...phones);

    expect(owner.listVisibleReadings()).toHaveLength(1);
    expect(partner.listVisibleReadings()).toHaveLength(1);
  });

  test('the book stays when it is deleted while the reading downloads', async () => {
    await partner.logReading(bookId);
    await partner.runSync();
    owner.interceptNextSyncRequest(
      runInFlight(() => owner.store.executeCommand(deleteBook, bookId)),
    );

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1);
  });

  test('a deletion after the reading has arrived holds', async () => {
    await partner.logReading(bookId);
    await syncInOrder(partner, owner);

    await owner.store.executeCommand(deleteBook, bookId);
    await syncInOrder(owner, partner);

    expect(partner.listVisibleBooks()).toEqual([]);
  });
});

test('rule 9: of two active goals, both phones show the one created last', async () => {
  const goal = { shelfId, startDate: '2026-06-01', deadline: '2026-12-31' };
  partner.advanceClock(1_000);
  await partner.store.executeCommand(addGoal, { ...goal, target: 200 });
  await owner.store.executeCommand(addGoal, { ...goal, target: 100 });

  await syncInOrder(partner, owner, partner);

  for (const { library, services } of [owner, partner]) {
    expect(listGoalsWithProgress(library, shelfId, services.clock.now)).toMatchObject([
      { goal: { target: 200 }, status: 'active' },
      { goal: { target: 100 }, status: 'replaced' },
    ]);
  }
});

describe('rule 10: invalid records', () => {
  async function addInvalidBookWithReading(): Promise<void> {
    const book = buildBook({ shelfId, title: 'Nul\0' });
    await owner.writeRecords({ book: [book] });
    bookId = book.id;
    await owner.logReading(bookId);
  }

  test('a rejected record stays on the phone, is reported and blocks nothing', async () => {
    const validReadingId = await owner.logReading(bookId);
    await addInvalidBookWithReading();

    await syncInOrder(owner, owner, partner);

    expect(owner.listVisibleReadings()).toHaveLength(2);
    expect(owner.sync.status.getState().rejections).toMatchObject([
      { code: 'invalid_record', change: { recordType: 'book' } },
      { code: 'missing_parent', change: { recordType: 'reading' } },
    ]);
    expect(partner.listVisibleReadings()).toMatchObject([{ id: validReadingId }]);
  });

  test('correcting a rejected book sends it with its readings', async () => {
    await addInvalidBookWithReading();
    await owner.runSync();

    await renameBook(owner, 'Valid');
    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1);
    expect(owner.sync.status.getState().rejections).toEqual([]);
  });

  test('a shelf whose child was rejected uploads once the child is valid', async () => {
    await owner.logReading(await owner.addBook(await owner.addChild('Nul\0')));
    await syncInOrder(owner, owner);
    const child = listRecords(owner.library, 'child').filter(({ pending }) => pending);

    await owner.writeRecords({ child: [{ ...child[0], name: 'Ren' }] });
    await owner.runSync();

    expect(countPendingChanges(owner.snapshot)).toBe(0);
  });

  test('an outdated app is asked to update and keeps its changes', async () => {
    await owner.logReading(bookId);
    owner.interceptNextSyncRequest((request, forward) => {
      const data = JSON.stringify({ ...JSON.parse(request.data), schemaVersion: 0 });
      return forward({ ...request, data });
    });

    await owner.sync.syncNow();

    expect(owner.sync.status.getState().phase).toBe('updateRequired');
    expect(countPendingChanges(owner.snapshot)).toBe(1);
  });
});

describe('rule 11: 403', () => {
  test("read_only replaces the pending changes with the server's copy", async () => {
    await renameBook(partner, 'Dropped');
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
