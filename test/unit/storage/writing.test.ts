import { logReading } from '@/domain/commands/readingCommands';
import { listRecords } from '@/domain/library/library';
import { getBookTotal } from '@/domain/totals';

import { createLargeDataSet } from '../../../dev/sampleData/createLargeDataSet';
import { buildSnapshot } from '../../../dev/sampleData/recordBuilders';
import { moonBook, oneChild } from '../../fixtures/family';
import { createTestStore, loadStoredSnapshot } from '../createTestStore';

const bookId = moonBook.id;
const records = { ...oneChild, book: [moonBook] };

async function getStoredTotal(storage) {
  return getBookTotal((await loadStoredSnapshot(storage)).library, bookId);
}

test('a reading and its pending flag are there after a restart', async () => {
  const { store, storage } = await createTestStore(records);
  await store.executeCommand(logReading, { bookId });
  const { library } = await loadStoredSnapshot(storage);
  expect(listRecords(library, 'reading')).toMatchObject([{ bookId, pending: true }]);
});

test('a reading rewrites only its own bucket', async () => {
  const { store, storage } = await createTestStore(records);
  const { changes } = await store.executeCommand(logReading, { bookId });
  const bucketKey = `reading/${changes[0].record.id.slice(0, 2)}`;
  expect(storage.writes.map(Object.keys)).toEqual([[bucketKey, 'layoutVersion']]);
});

test('concurrent changes are all stored', async () => {
  const { store, storage } = await createTestStore(records);
  await Promise.all(Array.from({ length: 50 }, () => store.executeCommand(logReading, { bookId })));
  expect(await getStoredTotal(storage)).toBe(50);
});

test('a failed write is not reported as saved', async () => {
  const { store, storage } = await createTestStore(records);
  storage.isWriteFailing = true;
  const { isSaved } = await store.executeCommand(logReading, { bookId });
  expect([isSaved, store.getState().hasUnsavedChanges]).toEqual([false, true]);
});

test('the next write includes a failed one', async () => {
  const { store, storage } = await createTestStore(records);
  storage.isWriteFailing = true;
  await store.executeCommand(logReading, { bookId });
  storage.isWriteFailing = false;
  await store.executeCommand(logReading, { bookId });
  expect(await getStoredTotal(storage)).toBe(2);
});

test('a value over 2 MB is refused and the stored data stays', async () => {
  const { store, storage } = await createTestStore(records);
  await store.executeCommand(logReading, { bookId });
  const { isSaved } = await store.executeCommand(logReading, {
    bookId,
    comment: 'a'.repeat(2_200_000),
  });
  expect([isSaved, await getStoredTotal(storage)]).toEqual([false, 1]);
});

test('the largest library fits one write on a storage with Android’s limits', async () => {
  const snapshot = buildSnapshot(createLargeDataSet(new Date(2026, 5, 15), 20_000, 1));
  const { store } = await createTestStore();
  expect(await store.writeSnapshot(() => snapshot)).toBe(true);
});
