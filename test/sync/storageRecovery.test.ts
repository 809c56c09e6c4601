import { editBook } from '@/domain/commands/bookCommands';
import { listBooks } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { applyBackup, exportBackup, readBackup } from '@/features/backup/backupSnapshot';
import { excludedShelfIdsDocument } from '@/state/sharingDocuments';
import { listSyncedShelfIds } from '@/sync/selectors';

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

function recoverFromCorruptBook(phone: TestPhone, id: string) {
  return phone.recoverFromCorruptValue(`book/${id.slice(0, 2)}`);
}

describe('on a phone with one shared shelf', () => {
  test('the server’s book replaces its placeholder', async () => {
    await owner.logReading(bookId);
    await recoverFromCorruptBook(owner, bookId);

    await owner.runSync();

    expect(owner.listVisibleBooks()).toMatchObject([{ title: 'Sample Book' }]);
  });

  test('the reading of a book that was never uploaded reaches the family', async () => {
    const newBookId = await owner.addBook(shelfId);
    await owner.logReading(newBookId);
    await recoverFromCorruptBook(owner, newBookId);

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toMatchObject([{ bookId: newBookId }]);
  });

  test('a supporter gets the book back without a notice', async () => {
    const supporter = new TestPhone(server);
    await owner.logReading(bookId);
    await owner.runSync();
    await owner.invite(supporter, shelfId, 'supporter');
    await recoverFromCorruptBook(supporter, bookId);

    await supporter.runSync();

    expect(supporter.listVisibleBooks()).toMatchObject([{ title: 'Sample Book' }]);
    expect(supporter.notices).toEqual([]);
  });
});

describe('on a phone with a shared and an unshared shelf', () => {
  let unsharedBookId: string;

  beforeEach(async () => {
    const unsharedShelfId = await owner.addChild('Ren');
    await owner.store.writeDocument(excludedShelfIdsDocument, () => [unsharedShelfId]);
    // Each test corrupts the storage value of only one of the two books.
    do unsharedBookId = await owner.addBook(unsharedShelfId);
    while (unsharedBookId.startsWith(bookId.slice(0, 2)));
  });

  test('the reading of an unshared book stays visible', async () => {
    await owner.logReading(unsharedBookId);
    await recoverFromCorruptBook(owner, unsharedBookId);

    await owner.runSync();

    expect(owner.listVisibleReadings()).toMatchObject([{ bookId: unsharedBookId }]);
  });

  test('the placeholder shelf is not uploaded', async () => {
    await owner.logReading(unsharedBookId);
    await recoverFromCorruptBook(owner, unsharedBookId);

    await owner.runSync();

    expect(listSyncedShelfIds(owner.snapshot)).toEqual([shelfId]);
  });

  test('a corrupt list of excluded shelves uploads no child', async () => {
    await owner.recoverFromCorruptValue('document/excludedShelfIds');

    await owner.runSync();

    expect(listSyncedShelfIds(owner.snapshot)).toEqual([shelfId]);
  });

  describe('a shared book with an unsent reading', () => {
    let backupText: string;

    beforeEach(async () => {
      backupText = exportBackup(owner.snapshot, owner.services.getNow());
      await owner.logReading(bookId);
      await recoverFromCorruptBook(owner, bookId);
    });

    test('sends the reading', async () => {
      await syncInOrder(owner, partner);

      expect(partner.listVisibleReadings()).toMatchObject([{ bookId }]);
    });

    test('leaves no placeholder child', async () => {
      await owner.runSync();

      expect(owner.listChildNames().sort()).toEqual(['Hana', 'Ren']);
    });

    test('returns to its shelf after an edit of its placeholder', async () => {
      await owner.store.executeCommand(editBook, { bookId, fields: { title: 'Unknown' } });

      await owner.runSync();

      expect(listBooks(owner.library, shelfId)).toMatchObject([{ title: 'Sample Book' }]);
    });

    test.each(['replace', 'merge'] as const)('keeps the reading in a %s restore', async (mode) => {
      const { library } = applyBackup(owner.snapshot, readBackup(backupText), mode);

      expect(getShelfTotal(library, shelfId)).toBe(1);
    });

    test('leaves no placeholder child after a merge restore', async () => {
      await owner.store.writeSnapshot((snapshot) =>
        applyBackup(snapshot, readBackup(backupText), 'merge'),
      );

      expect(owner.listChildNames().sort()).toEqual(['Hana', 'Ren']);
    });
  });
});
