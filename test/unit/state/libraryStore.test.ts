import { editBook } from '@/domain/commands/bookCommands';
import { editChild } from '@/domain/commands/childCommands';
import { logReading } from '@/domain/commands/readingCommands';
import { findRecord } from '@/domain/library/library';
import { addAndSelectChild, changeSortMode, deleteChild, getSortMode } from '@/state/shelfActions';

import { buildChild, buildReading, buildShelf } from '../../../dev/sampleData/recordBuilders';
import {
  buildMemberDocuments,
  buildSignedInDocuments,
  hana,
  hanaShelf,
  moonBook,
  oneChild,
  ren,
  renShelf,
  twoChildren,
} from '../../fixtures/family';
import { createTestStore } from '../createTestStore';

const bookId = moonBook.id;
const shelfId = hanaShelf.id;
const reading = buildReading({ bookId, readAt: '2024-05-15T18:00:00.000Z' });
const records = { ...oneChild, book: [moonBook], reading: [reading] };

test('an edit marks a synced record pending', async () => {
  const { store, getLibrary } = await createTestStore({
    ...records,
    book: [{ ...moonBook, pending: false }],
  });
  await store.executeCommand(editBook, { bookId, fields: { title: 'Edited' } });
  expect(findRecord(getLibrary(), 'book', bookId).pending).toBe(true);
});

test('an edit is later than the version that it was made from, despite a slow clock', async () => {
  const { store, getLibrary } = await createTestStore({
    ...records,
    book: [{ ...moonBook, updatedAt: '2030-01-01T00:00:00.000Z' }],
  });
  await store.executeCommand(editBook, { bookId, fields: { title: 'Edited' } });
  expect(findRecord(getLibrary(), 'book', bookId).updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('a supporter’s write is refused', async () => {
  const { store } = await createTestStore(records, buildMemberDocuments('supporter'));
  await expect(store.executeCommand(logReading, { bookId })).rejects.toThrow('read-only');
});

test('a supporter edits a child of their own', async () => {
  const documents = buildMemberDocuments('supporter');
  const { store, getLibrary } = await createTestStore(twoChildren, documents);
  await store.executeCommand(editChild, { shelfId: renShelf.id, name: 'Taro' });
  expect(findRecord(getLibrary(), 'child', ren.id).name).toBe('Taro');
});

test('a supporter sorts without writing to the shelf', async () => {
  const { store, getLibrary } = await createTestStore(records, buildMemberDocuments('supporter'));
  const library = getLibrary();
  await changeSortMode(store, shelfId, 'title');
  expect(getSortMode(store.getState(), hanaShelf)).toBe('title');
  expect(getLibrary()).toBe(library);
});

test('a partner cannot delete the child', async () => {
  const { store } = await createTestStore(records, buildSignedInDocuments('partner'));
  await expect(deleteChild(store, shelfId)).rejects.toThrow('Only the owner');
});

test('deleting a child who never synced erases the records from storage', async () => {
  const { store, storage } = await createTestStore(records);
  await deleteChild(store, shelfId);
  expect([...new Set(storage.entries.values())].sort()).toEqual(['1', '[]']);
});

test('deleting a synced child leaves a pending deletion', async () => {
  const { store, getLibrary } = await createTestStore(records, buildSignedInDocuments('owner'));
  await deleteChild(store, shelfId);
  expect(findRecord(getLibrary(), 'child', hana.id)).toMatchObject({
    deleted: true,
    pending: true,
  });
});

test.each(['2024-05-16', '2030-01-01'])(
  'the birthday %s is refused with the date of the earliest reading',
  async (birthday) => {
    const { store } = await createTestStore(records);
    const input = { shelfId, name: 'Hana', accentColor: 'violet', birthday };
    await expect(store.executeCommand(editChild, input)).rejects.toThrow('May 15, 2024');
  },
);

test('a future birthday is refused for a new child', async () => {
  const { store } = await createTestStore();
  const fields = { name: 'Mio', accentColor: 'rose', birthday: '2026-06-16' };
  await expect(addAndSelectChild(store, fields)).rejects.toThrow('future');
});

test('a 21st child is refused with the limit', async () => {
  const child = Array.from({ length: 20 }, () => buildChild());
  const shelf = child.map(({ id }) => buildShelf({ childId: id }));
  const { store } = await createTestStore({ child, shelf });
  const fields = { name: 'Mio', accentColor: 'rose', birthday: null };
  await expect(addAndSelectChild(store, fields)).rejects.toThrow('up to 20 children');
});
