import { Client } from 'pg';
import sharp from 'sharp';

import { getPhotoId } from '@/domain/photos';
import { createPhotoStore } from '@/state/photoStore';
import { readDocument } from '@/storage/snapshot';
import { rejectedPhotoIdsDocument } from '@/sync/photos/photoDocuments';
import { createPhotoSync } from '@/sync/photos/photoSync';

import { createCoverImage } from '../fixtures/createCoverImage';
import {
  createTemporaryDatabase,
  type ServerProcess,
  startServer,
  type TemporaryDatabase,
} from '../support/serverProcesses';
import { createTestFamily, type TestPhone } from './support/TestPhone';

let database: TemporaryDatabase;
let server: ServerProcess;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startServer(database);
});

afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

function addPhotoSync(phone: TestPhone) {
  const photoStore = createPhotoStore(phone.services.fileStore);
  const { store, httpClient, services } = phone;
  const photoSync = createPhotoSync({ store, httpClient, services, photoStore });
  return { phone, photoStore, runSync: () => phone.runSync().then(photoSync.syncPhotos) };
}

/** The owner adds a book with the photo `bytes`, and syncs. */
async function shareBookWithPhoto(bytes: Uint8Array) {
  const family = await createTestFamily(server);
  const [owner, partner] = [family.owner, family.partner].map(addPhotoSync);
  const photoId = getPhotoId(bytes);
  await owner.photoStore.savePhoto(photoId, bytes);
  await owner.phone.addBook(family.shelfId, { coverPhotoId: photoId });
  await owner.runSync();
  return { owner, partner, photoId, shelfId: family.shelfId };
}

async function runQuery(text: string, values: string[]): Promise<void> {
  const connection = new Client(database.url);
  await connection.connect();
  await connection.query(text, values).finally(() => connection.end());
}

test('a photo with an EXIF orientation reaches a partner upright and without EXIF', async () => {
  const sidewaysJpeg = await sharp(await createCoverImage('Fox Hill', 560, 420))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { partner, photoId } = await shareBookWithPhoto(sidewaysJpeg);

  await partner.runSync();

  const { width, height, exif } = await sharp(
    await partner.photoStore.readPhoto(photoId),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 420, height: 560, exif: undefined });
});

test('a server that lost a shelf gets its photos again in the same sync', async () => {
  const { owner, photoId, shelfId } = await shareBookWithPhoto(await createCoverImage('Fox Hill'));
  await runQuery('delete from shelves where id = $1', [shelfId]);

  await owner.runSync();

  const { data } = await owner.phone.httpClient.get(`/shelves/${shelfId}/photos`);
  expect(data).toEqual({ photoIds: [photoId] });
});

test('a truncated JPEG is marked as rejected', async () => {
  const jpeg = await createCoverImage('Fox Hill');
  const { owner, photoId } = await shareBookWithPhoto(jpeg.subarray(0, jpeg.length / 2));

  expect(readDocument(owner.phone.snapshot, rejectedPhotoIdsDocument)).toEqual([photoId]);
});
