import { countVisibleRecords } from '@/domain/commands/applyChanges';
import { listChildShelves } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { recoverStorage } from '@/state/recoverStorage';
import { loadSnapshot } from '@/storage/loadSnapshot';
import { exportRawData } from '@/storage/recovery';

import { buildReading, buildStorageEntries } from '../../../dev/sampleData/recordBuilders';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import {
  buildMemberDocuments,
  hanaShelf,
  moonBook,
  oneChild,
  twoChildren,
} from '../../fixtures/family';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import { loadStoredSnapshot } from '../createTestStore';

const entries = buildStorageEntries(
  { ...oneChild, book: [moonBook], reading: [buildReading({ id: 'aa01', bookId: moonBook.id })] },
  buildMemberDocuments('owner'),
);

async function recoverEntries(corruptEntries) {
  const storage = createFakeStorage({ ...entries, ...corruptEntries });
  await recoverStorage({ storage, getNow: () => new Date(0) }, await loadSnapshot(storage));
  return storage;
}

test('layout version 1 opens whole', async () => {
  const { library } = await loadStoredSnapshot(createFakeStorage(storageVersion1));
  const [{ child, shelf }] = listChildShelves(library);
  expect([child.name, getShelfTotal(library, shelf.id)]).toEqual(['Hana', 13]);
});

test('an earlier layout is migrated in order, in one write', async () => {
  const storage = createFakeStorage({ layoutVersion: '1', 'document/steps': '"1"' });
  const appendStep = (step) => (stored) => ({
    'document/steps': JSON.stringify(JSON.parse(stored['document/steps']) + step),
  });
  await loadSnapshot(storage, [appendStep('2'), appendStep('3')]);
  expect(storage.writes).toEqual([{ layoutVersion: '3', 'document/steps': '"123"' }]);
});

test('a newer layout is not opened', async () => {
  const storage = createFakeStorage({ ...entries, layoutVersion: '999' });
  expect(await loadSnapshot(storage)).toEqual({ status: 'newerLayout' });
});

test('a failing read is not treated as empty', async () => {
  const storage = createFakeStorage(entries);
  storage.isReadFailing = true;
  expect(await loadSnapshot(storage)).toEqual({ status: 'unavailable' });
});

test.each([
  ['reading/bb', '[{"id":"bb01","boo'],
  ['reading/bb', '{}'],
  ['reading/bb', '[null]'],
  ['reading/bb', ''],
  ['document/appearance', 'dar'],
  ['layoutVersion', 'x'],
])('the value %s = %s is reported and not overwritten', async (key, value) => {
  const storage = createFakeStorage({ ...entries, [key]: value });
  expect(await loadSnapshot(storage)).toMatchObject({ unreadableEntries: { [key]: value } });
  expect(storage.writes).toEqual([]);
});

test('one value that the storage refuses to read leaves the others recoverable', async () => {
  const storage = createFakeStorage(entries);
  const getMany = (keys) =>
    keys.includes('reading/aa') ? Promise.reject(new Error('Row too big.')) : storage.getMany(keys);
  const result = await loadSnapshot({ ...storage, getMany });
  expect(result.unreadableEntries).toEqual({ 'reading/aa': '' });
});

test('the raw export holds every value', async () => {
  const corruptEntries = { ...entries, 'reading/bb': '[{"id' };
  const text = await exportRawData(createFakeStorage(corruptEntries));
  expect(JSON.parse(text)).toEqual(corruptEntries);
});

test('recovery keeps a copy of the unreadable value', async () => {
  const storage = await recoverEntries({ 'reading/bb': '[{"id' });
  expect(storage.entries.get('quarantine/1970-01-01T00:00:00.000Z/reading/bb')).toBe('[{"id');
});

test.each(['reading/bb', 'child/', 'shelf/', 'layoutVersion'])(
  'recovery from a corrupt %s shows the readable records',
  async (key) => {
    const { library } = await loadStoredSnapshot(await recoverEntries({ [key]: '[{"id' }));
    expect(countVisibleRecords(library)).toEqual({ childCount: 1, bookCount: 1, readingCount: 1 });
  },
);

test('recovery resets the cursors, so that sync downloads the lost records', async () => {
  const { documents } = await loadStoredSnapshot(await recoverEntries({ 'reading/bb': '[' }));
  expect(documents.shelfConnections[hanaShelf.id].cursor).toBeNull();
});

describe('recovery from a corrupt book value', () => {
  const bookKey = `book/${moonBook.id.slice(0, 2)}`;

  test.each([
    ['one child', oneChild, 1],
    ['two children', twoChildren, 3],
  ])('shows the book’s readings on an unshared phone with %s', async (_, records, childCount) => {
    const storage = await recoverEntries({
      ...buildStorageEntries(records, { shelfConnections: {} }),
      [bookKey]: '[{"id',
    });
    const { library } = await loadStoredSnapshot(storage);
    expect(countVisibleRecords(library)).toEqual({ childCount, bookCount: 1, readingCount: 1 });
  });

  test('shows the book’s readings on a shared shelf', async () => {
    const { library } = await loadStoredSnapshot(await recoverEntries({ [bookKey]: '[{"id' }));
    expect(countVisibleRecords(library).readingCount).toBe(1);
  });
});
