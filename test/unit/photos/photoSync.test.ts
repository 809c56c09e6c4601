import { editBook } from '@/domain/commands/bookCommands';
import { logReading } from '@/domain/commands/readingCommands';
import { accountDocument } from '@/state/sharingDocuments';
import { findPhotoLimitNotice } from '@/sync/photos/photoDocuments';
import { createPhotoSync } from '@/sync/photos/photoSync';

import { buildBook } from '../../../dev/sampleData/recordBuilders';
import { createErrorReply } from '../../../dev/standIns/httpAdapters';
import { createFakePhotoServer } from '../../fakes/createFakePhotoServer';
import { account, hanaShelf, renShelf, twoChildren } from '../../fixtures/family';
import { buildPhoto, foxPhoto, moonPhoto } from '../../fixtures/photos';
import { createPhoneWithPhotos, launchPhotoApp } from './launchPhotoApp';

const POLL_INTERVAL_MS = 15_000;
const HOUR_MS = 3_600_000;

function buildPhotoBook(photo, shelf = hanaShelf) {
  return buildBook({ shelfId: shelf.id, title: 'Moon Slippers', coverPhotoId: photo.id });
}

const moonBook = buildPhotoBook(moonPhoto);
const foxBook = buildPhotoBook(foxPhoto);
const moonKey = `${hanaShelf.id}/${moonPhoto.id}`;

/** A signed-in phone. `overrideReply` can answer a request instead of the server. */
async function createPhone({
  books = [moonBook],
  photos = [moonPhoto],
  role = 'owner',
  shelves = [hanaShelf, renShelf],
  overrideReply = (_request) => undefined,
} = {}) {
  const connection = { accountId: account.userId, role, cursor: 'cursor-1' };
  const services = await createPhoneWithPhotos({ ...twoChildren, book: books }, photos, {
    account,
    shelfConnections: Object.fromEntries(shelves.map(({ id }) => [id, connection])),
  });
  const server = createFakePhotoServer();
  services.http.setHandler((request) => overrideReply(request) ?? server.handleRequest(request));
  return { ...(await launchPhone(services)), server };
}

async function launchPhone(services) {
  const app = await launchPhotoApp(services);
  const photoSync = createPhotoSync(app);
  return {
    ...app,
    photoSync,
    syncAfter(delayMs = 0) {
      services.clock.now = new Date(services.clock.now.getTime() + delayMs);
      return photoSync.syncPhotos();
    },
    listUploads: () => services.http.requests.filter(({ method }) => method === 'put'),
  };
}

describe('uploading', () => {
  test('the server receives the bytes of a photo that a book uses', async () => {
    const phone = await createPhone({ photos: [moonPhoto, foxPhoto] });
    await phone.syncAfter();
    expect([...phone.server.photos]).toEqual([[moonKey, moonPhoto.bytes]]);
  });

  test('siblings’ shelves each receive the shared file', async () => {
    const phone = await createPhone({ books: [moonBook, buildPhotoBook(moonPhoto, renShelf)] });
    await phone.syncAfter();
    expect([...phone.server.photos.keys()]).toEqual([moonKey, `${renShelf.id}/${moonPhoto.id}`]);
  });

  test('a child who is not shared sends nothing', async () => {
    const phone = await createPhone({ shelves: [renShelf] });
    await phone.syncAfter();
    expect(phone.services.http.requests).toEqual([]);
  });

  test('a supporter never uploads', async () => {
    const phone = await createPhone({ role: 'supporter' });
    await phone.syncAfter();
    expect(phone.listUploads()).toEqual([]);
  });

  test('signing out stops a run before its next photo', async () => {
    const phone = await createPhone({
      books: [moonBook, foxBook],
      photos: [moonPhoto, foxPhoto],
      overrideReply: ({ method }) => {
        if (method === 'put') void phone.store.writeDocument(accountDocument, () => null);
      },
    });
    await phone.syncAfter();
    expect(phone.listUploads()).toHaveLength(1);
  });

  test('a photo added offline uploads after a restart', async () => {
    const { services, server, syncAfter } = await createPhone();
    services.network.setOnline(false);
    await syncAfter();
    services.network.setOnline(true);
    await (await launchPhone(services)).syncAfter();
    expect(server.photos.has(moonKey)).toBe(true);
  });

  test('a restart does not upload a photo again', async () => {
    const phone = await createPhone();
    await phone.syncAfter();
    await (await launchPhone(phone.services)).syncAfter();
    expect(phone.listUploads()).toHaveLength(1);
  });

  test('a photo that the server lost uploads again within an hour', async () => {
    const phone = await createPhone();
    await phone.syncAfter();
    phone.server.photos.clear();
    await phone.syncAfter(HOUR_MS);
    expect(phone.server.photos.has(moonKey)).toBe(true);
  });

  test('an unreadable file does not block the other photos', async () => {
    const phone = await createPhone({ books: [moonBook, foxBook], photos: [moonPhoto, foxPhoto] });
    jest.spyOn(phone.services.fileStore, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
    await phone.syncAfter();
    expect(phone.server.photos.size).toBe(1);
  });

  test('a photo that the server cannot decode is sent once', async () => {
    const phone = await createPhone({
      overrideReply: ({ method }) =>
        method === 'put' ? createErrorReply(422, 'invalid_image') : undefined,
    });
    await phone.syncAfter();
    await (await launchPhone(phone.services)).syncAfter();
    expect(phone.listUploads()).toHaveLength(1);
  });

  test.each([
    [59_000, 1],
    [60_000, 2],
  ])('after Retry-After: 60 and %i ms, the upload count is %i', async (delayMs, expectedCount) => {
    const reply = { ...createErrorReply(429, 'rate_limited'), headers: { 'retry-after': '60' } };
    const phone = await createPhone({
      overrideReply: ({ method }) => (method === 'put' ? reply : undefined),
    });
    await phone.syncAfter();
    await phone.syncAfter(delayMs);
    expect(phone.listUploads()).toHaveLength(expectedCount);
  });
});

describe('downloading', () => {
  test('a photo that was not uploaded yet arrives at the next poll', async () => {
    const phone = await createPhone({ photos: [], role: 'supporter' });
    await phone.syncAfter();
    phone.server.photos.set(moonKey, moonPhoto.bytes);
    await phone.syncAfter(POLL_INTERVAL_MS);
    expect(await phone.photoStore.readPhoto(moonPhoto.id)).toEqual(moonPhoto.bytes);
  });

  test('a photo that never arrives costs at most 10 requests an hour', async () => {
    const phone = await createPhone({ photos: [] });
    for (let timeMs = 0; timeMs < HOUR_MS; timeMs += POLL_INTERVAL_MS) {
      await phone.syncAfter(POLL_INTERVAL_MS);
    }
    expect(phone.services.http.requests.length).toBeLessThanOrEqual(10);
  });

  test('a captive portal’s page is not stored as the photo', async () => {
    const phone = await createPhone({ photos: [] });
    phone.server.photos.set(moonKey, new TextEncoder().encode('<html>Sign in to Wi-Fi</html>'));
    await phone.syncAfter();
    expect(phone.photoStore.hasPhoto(moonPhoto.id)).toBe(false);
  });

  test('a failed write is retried', async () => {
    const phone = await createPhone({ photos: [] });
    phone.server.photos.set(moonKey, moonPhoto.bytes);
    jest.spyOn(phone.services.fileStore, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await phone.syncAfter();
    await phone.syncAfter(POLL_INTERVAL_MS);
    expect(phone.photoStore.hasPhoto(moonPhoto.id)).toBe(true);
  });
});

describe('scheduling', () => {
  test('a "+1" causes no photo request', async () => {
    const phone = await createPhone();
    await phone.syncAfter();
    phone.services.http.requests.length = 0;
    await phone.store.executeCommand(logReading, { bookId: moonBook.id });
    await phone.syncAfter(POLL_INTERVAL_MS);
    expect(phone.services.http.requests).toEqual([]);
  });

  test('a replaced photo uploads at the next run', async () => {
    const phone = await createPhone({ photos: [moonPhoto, foxPhoto] });
    await phone.syncAfter();
    const fields = { coverPhotoId: foxPhoto.id };
    await phone.store.executeCommand(editBook, { bookId: moonBook.id, fields });
    await phone.syncAfter();
    expect(phone.server.photos.has(`${hanaShelf.id}/${foxPhoto.id}`)).toBe(true);
  });

  test('simultaneous calls upload a photo once', async () => {
    const phone = await createPhone();
    await Promise.all([phone.syncAfter(), phone.syncAfter()]);
    expect(phone.listUploads()).toHaveLength(1);
  });
});

describe('past the account’s limit', () => {
  async function createPhoneOverLimit() {
    const photos = ['a', 'b', 'c', 'd'].map(buildPhoto);
    const phone = await createPhone({
      photos,
      books: photos.map((photo) => buildPhotoBook(photo)),
    });
    phone.server.photoLimit = 1;
    await phone.syncAfter();
    return phone;
  }

  test('the run stops at the first refusal', async () => {
    expect((await createPhoneOverLimit()).listUploads()).toHaveLength(2);
  });

  test('the account gets a notice', async () => {
    const { store } = await createPhoneOverLimit();
    expect(findPhotoLimitNotice(store.getState())).toMatchObject({ isDismissed: false });
  });

  test('another account does not see the notice', async () => {
    const { store } = await createPhoneOverLimit();
    await store.writeDocument(accountDocument, () => ({ userId: 'other', displayName: 'Dad' }));
    expect(findPhotoLimitNotice(store.getState())).toBeNull();
  });

  test('the notice outlasts a failed run after a restart', async () => {
    const { services } = await createPhoneOverLimit();
    services.network.setOnline(false);
    const phone = await launchPhone(services);
    await phone.syncAfter();
    expect(findPhotoLimitNotice(phone.store.getState())).not.toBeNull();
  });

  test('a higher limit uploads the rest and removes the notice', async () => {
    const phone = await createPhoneOverLimit();
    phone.server.photoLimit = 5_000;
    phone.photoSync.resetRetryDelays();
    await phone.syncAfter();
    expect(phone.server.photos.size).toBe(4);
    expect(findPhotoLimitNotice(phone.store.getState())).toBeNull();
  });

  test('a sibling still receives a photo that already counts', async () => {
    const renBooks = [foxPhoto, moonPhoto].map((photo) => buildPhotoBook(photo, renShelf));
    const phone = await createPhone({
      books: [moonBook, ...renBooks],
      photos: [moonPhoto, foxPhoto],
    });
    phone.server.photoLimit = 1;
    await phone.syncAfter();
    expect(phone.server.photos.has(`${renShelf.id}/${moonPhoto.id}`)).toBe(true);
  });
});

test('syncing 5,000 photos stores no document', async () => {
  const photos = Array.from({ length: 5_000 }, (_, index) => buildPhoto(String(index)));
  const phone = await createPhone({ photos, books: photos.map((photo) => buildPhotoBook(photo)) });
  photos
    .slice(1)
    .forEach(({ id, bytes }) => phone.server.photos.set(`${hanaShelf.id}/${id}`, bytes));
  phone.server.photoLimit = 5_000;
  const { documents } = phone.store.getState();
  await phone.syncAfter();
  expect(phone.server.photos.size).toBe(5_000);
  expect(phone.store.getState().documents).toBe(documents);
});
