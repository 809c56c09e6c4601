import { applyBackup, exportBackup, readBackup } from '@/features/backup/backupSnapshot';
import { changeSortMode, deleteChild } from '@/state/shelfActions';
import { listSyncedShelfIds } from '@/sync/selectors';

import { createFakeServer, type FakeServer } from '../../../dev/fakeServer/createFakeServer';
import { replyWithError } from '../../sync/support/interceptors';
import { createTestFamily, syncInOrder, TestPhone } from '../../sync/support/TestPhone';

let server: FakeServer;
let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;
let recoveryCode: string;

beforeEach(async () => {
  server = createFakeServer();
  ({ owner, partner, shelfId, bookId, recoveryCode } = await createTestFamily(server));
});

function saveBackup(phone: TestPhone): string {
  return exportBackup(phone.snapshot, phone.services.getNow());
}

async function restoreBackup(phone: TestPhone, text: string) {
  await phone.sync.runExclusively(() =>
    phone.store.writeSnapshot((snapshot) => applyBackup(snapshot, readBackup(text), 'replace')),
  );
}

test('a restored child who was never shared is not uploaded', async () => {
  const otherPhone = new TestPhone(server);
  await otherPhone.addChild('Ren');

  await restoreBackup(owner, saveBackup(otherPhone));
  await owner.runSync();

  expect(listSyncedShelfIds(owner.snapshot)).toEqual([shelfId]);
});

test('a second restore while signed out keeps an unsent reading', async () => {
  const text = saveBackup(owner);
  await owner.sync.signOut();
  await owner.logReading(bookId);

  await restoreBackup(owner, text);
  await restoreBackup(owner, text);

  expect(owner.listVisibleReadings()).toHaveLength(1);
});

test('deleting a restored child while signed out leaves the family’s shelf', async () => {
  const newPhone = new TestPhone(server);
  await restoreBackup(newPhone, saveBackup(owner));

  await deleteChild(newPhone.store, shelfId);
  await newPhone.sync.signIn({ recoveryCode, uploadedShelfIds: [] });
  await syncInOrder(newPhone, partner);

  expect([newPhone.listChildNames(), partner.listChildNames()]).toEqual([['Hana'], ['Hana']]);
});

describe('a shelf that the server has deleted', () => {
  async function syncDeletedShelf(phone: TestPhone) {
    phone.interceptor = (request, forward) =>
      request.url === '/sync' && JSON.parse(request.data).shelfId === shelfId
        ? replyWithError(403, 'shelf_deleted')(request, forward)
        : forward(request);
    await phone.runSync();
    await phone.runSync();
  }

  test('returns as one copy after two restores, with the readings logged in between', async () => {
    await owner.logReading(bookId);
    const text = saveBackup(owner);
    await restoreBackup(owner, text);
    await syncDeletedShelf(owner);
    await owner.logReading(owner.listVisibleBooks()[0].id);

    await restoreBackup(owner, text);
    await syncDeletedShelf(owner);

    expect(owner.listChildNames()).toEqual(['Hana']);
    expect(owner.listVisibleReadings()).toHaveLength(2);
  });

  test('leaves no copy with a supporter whose storage was recovered', async () => {
    const supporter = new TestPhone(server);
    await owner.invite(supporter, shelfId, 'supporter');
    await supporter.recoverFromCorruptValue('reading/bb');

    await syncDeletedShelf(supporter);

    expect(supporter.listChildNames()).toEqual([]);
  });
});

describe('a shared shelf with a placeholder child', () => {
  /** Rejects each sent child and shelf, as the server does when their ids differ from its own. */
  function rejectParents(phone: TestPhone, { returnsChanges }: { returnsChanges: boolean }) {
    phone.interceptor = async (request, forward) => {
      if (request.url !== '/sync') return forward(request);
      if (phone.listSyncRequests().length > 20) throw new Error('Too many sync requests.');
      const body = JSON.parse(request.data);
      const response = await forward({
        ...request,
        data: JSON.stringify({ ...body, changes: [] }),
      });
      const rejections = body.changes.map(({ recordType, record }) => ({
        recordType,
        id: record.id,
        code: 'wrong_shelf',
        message: 'wrong_shelf',
      }));
      const changes = returnsChanges ? response.data.changes : [];
      return { ...response, data: { ...response.data, changes, rejections } };
    };
  }

  beforeEach(async () => {
    await owner.services.storage.setMany({ 'child/': '[{"id' });
    await owner.recoverFromCorruptValue('shelf/');
    await changeSortMode(owner.store, shelfId, 'title');
  });

  test('takes the server’s shelf over its pending one', async () => {
    rejectParents(owner, { returnsChanges: true });

    await owner.runSync();

    expect(owner.listChildNames()).toEqual(['Hana']);
  });

  test('sends a rejected deletion once', async () => {
    await deleteChild(owner.store, shelfId);
    rejectParents(owner, { returnsChanges: false });
    const requestCount = owner.listSyncRequests().length;

    await owner.runSync();

    expect(owner.listSyncRequests()).toHaveLength(requestCount + 1);
  });
});
