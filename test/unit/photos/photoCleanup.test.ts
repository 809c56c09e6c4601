import { addDays } from 'date-fns/addDays';

import { deleteBook, editBook } from '@/domain/commands/bookCommands';
import { undoChanges } from '@/domain/commands/undoChanges';
import { CLEANUP_DELAY_MS, startPhotoCleanup } from '@/state/photoCleanup';
import { deleteChild } from '@/state/shelfActions';
import { listStoredPhotoIds } from '@/storage/photoFiles';

import { buildBook } from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook, oneChild, renShelf, twoChildren } from '../../fixtures/family';
import { foxPhoto, moonPhoto } from '../../fixtures/photos';
import { createPhoneWithPhotos, launchPhotoApp } from './launchPhotoApp';

const photoBook = { ...moonBook, coverPhotoId: moonPhoto.id };
const oneBook = { ...oneChild, book: [photoBook] };
const QUARANTINE_KEY = 'quarantine/2026-06-01T00:00:00.000Z/book/3f';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Resolves after the cleanup at launch. */
async function startCleanup(records = oneBook, photos = [moonPhoto], extraEntries = {}) {
  const services = await createPhoneWithPhotos(records, photos);
  await services.storage.setMany(extraEntries);
  const app = await launchPhotoApp(services);
  startPhotoCleanup(app);
  await listFilesAfterCleanup(app);
  return app;
}

async function listFilesAfterCleanup(app) {
  await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
  return listStoredPhotoIds(app.services.fileStore);
}

function removePhoto(app) {
  return app.store.executeCommand(editBook, {
    bookId: photoBook.id,
    fields: { coverPhotoId: null },
  });
}

function advanceDays(app, dayCount: number) {
  app.services.clock.now = addDays(app.services.clock.now, dayCount);
  app.clock.refresh();
}

test('a photo that no book uses is erased at launch', async () => {
  const app = await startCleanup(oneBook, [moonPhoto, foxPhoto]);
  expect(await listStoredPhotoIds(app.services.fileStore)).toEqual([moonPhoto.id]);
});

test('a photo that is removed from its book is erased', async () => {
  const app = await startCleanup();
  await removePhoto(app);
  expect(await listFilesAfterCleanup(app)).toEqual([]);
});

test('a photo stays while a sibling’s book uses it', async () => {
  const renBook = buildBook({ shelfId: renShelf.id, title: 'Moon', coverPhotoId: moonPhoto.id });
  const app = await startCleanup({ ...twoChildren, book: [photoBook, renBook] });
  await removePhoto(app);
  expect(await listFilesAfterCleanup(app)).toEqual([moonPhoto.id]);
});

test('Undo after deleting a book finds its photo', async () => {
  const app = await startCleanup();
  const deletion = await app.store.executeCommand(deleteBook, photoBook.id);
  await listFilesAfterCleanup(app);
  await app.store.executeCommand(undoChanges, [deletion]);
  expect(await listFilesAfterCleanup(app)).toEqual([moonPhoto.id]);
});

test.each([
  [30, [moonPhoto.id]],
  [31, []],
])('a deleted book’s photo follows Recently Deleted: day %i', async (dayCount, expectedIds) => {
  const app = await startCleanup();
  await app.store.executeCommand(deleteBook, photoBook.id);
  await listFilesAfterCleanup(app);
  advanceDays(app, dayCount);
  expect(await listFilesAfterCleanup(app)).toEqual(expectedIds);
});

test('the photos of a deleted child are erased', async () => {
  const app = await startCleanup();
  await deleteChild(app.store, hanaShelf.id);
  expect(await listFilesAfterCleanup(app)).toEqual([]);
});

describe('when the removal is not stored', () => {
  async function failRemoval() {
    const app = await startCleanup();
    app.services.storage.isWriteFailing = true;
    await removePhoto(app);
    await listFilesAfterCleanup(app);
    return app;
  }

  test('the photo stays', async () => {
    expect(await listFilesAfterCleanup(await failRemoval())).toEqual([moonPhoto.id]);
  });

  test('the photo is erased after a later write succeeds', async () => {
    const app = await failRemoval();
    app.services.storage.isWriteFailing = false;
    await app.store.saveChanges();
    expect(await listFilesAfterCleanup(app)).toEqual([]);
  });
});

describe('when records may be lost', () => {
  test('a photo without a record stays after a storage recovery', async () => {
    const app = await startCleanup(oneChild, [foxPhoto], { [QUARANTINE_KEY]: '[{' });
    expect(await listFilesAfterCleanup(app)).toEqual([foxPhoto.id]);
  });

  test('a photo that the user removes after a storage recovery is erased', async () => {
    const app = await startCleanup(oneBook, [moonPhoto, foxPhoto], { [QUARANTINE_KEY]: '[{' });
    await removePhoto(app);
    expect(await listFilesAfterCleanup(app)).toEqual([foxPhoto.id]);
  });

  test('photos stay on a phone that launches without a child', async () => {
    const app = await startCleanup({}, [foxPhoto]);
    expect(await listFilesAfterCleanup(app)).toEqual([foxPhoto.id]);
  });
});
