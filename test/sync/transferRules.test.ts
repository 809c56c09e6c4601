import { removeMember } from '@/api/sharing';
import { listRecords } from '@/domain/library/library';
import { countPendingChanges } from '@/sync/selectors';

import { buildBook, buildReading } from '../../dev/sampleData/recordBuilders';
import { rejectAsOffline } from '../../dev/standIns/httpAdapters';
import { runInFlight } from './support/interceptors';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, syncInOrder, type TestPhone } from './support/TestPhone';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId } = await createTestFamily(server));
});

function logManyReadings(phone: TestPhone, length: number, comment: string | null = null) {
  const reading = Array.from({ length }, () => buildReading({ bookId, comment }));
  return phone.writeRecords({ reading });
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
    await owner.renameBook(bookId, 'Renamed');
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

test('rule 3: a phone with the current cursor sends no sync request', async () => {
  await owner.logReading(bookId);
  await syncInOrder(owner, partner);
  await partner.restart();
  partner.services.http.requests.length = 0;

  await partner.runSync();

  expect(partner.listSyncRequests()).toEqual([]);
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

    await owner.renameBook(bookId, 'Valid');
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
