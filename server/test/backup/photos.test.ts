import { afterAll, expect, test } from 'vitest';

import { MAX_PHOTO_BYTES } from '../../src/backup/photoRoutes.js';
import { type ConnectedPhone, connectPhone, createBackupTestApp } from './backupTestApp.js';

const FIRST_PHOTO_ID = 'a'.repeat(64);
const SECOND_PHOTO_ID = 'b'.repeat(64);
const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80]);

const app = await createBackupTestApp();
afterAll(app.close);

function sendPhoto(phone: ConnectedPhone, photoId: string, bytes = PHOTO_BYTES) {
  return phone.sendRequest('put', `/backup/photos/${photoId}`).type('image/jpeg').send(bytes);
}

/** Backs up as the app does, and returns the ids of the photos that it had to upload. */
async function backUpWithPhotos(phone: ConnectedPhone, photoIds: string[]): Promise<string[]> {
  const { id } = await phone.uploadBackup();
  const response = await phone.sendRequest('put', `/backup/files/${id}/photos`).send({ photoIds });
  const { missingPhotoIds } = response.body as { missingPhotoIds: string[] };
  for (const photoId of missingPhotoIds) await sendPhoto(phone, photoId).expect(204);
  return missingPhotoIds;
}

async function repeatBackup(phone: ConnectedPhone, photoIds: string[], backupCount: number) {
  for (let index = 0; index < backupCount; index++) await backUpWithPhotos(phone, photoIds);
}

function listPhotoNames(phone: ConnectedPhone): string[] {
  return phone.listDriveFiles('photo').map(({ name }) => name);
}

test('a photo returns byte for byte', async () => {
  const phone = await connectPhone(app);
  await backUpWithPhotos(phone, [FIRST_PHOTO_ID]);

  const response = await phone.sendRequest('get', `/backup/photos/${FIRST_PHOTO_ID}`);

  expect(response.body).toEqual(PHOTO_BYTES);
});

test('a later backup needs only its new photos', async () => {
  const phone = await connectPhone(app);
  await backUpWithPhotos(phone, [FIRST_PHOTO_ID]);

  const uploadedIds = await backUpWithPhotos(phone, [FIRST_PHOTO_ID, SECOND_PHOTO_ID]);

  expect(uploadedIds).toEqual([SECOND_PHOTO_ID]);
});

test('a resent photo is stored once', async () => {
  const phone = await connectPhone(app);

  await sendPhoto(phone, FIRST_PHOTO_ID).expect(204);
  await sendPhoto(phone, FIRST_PHOTO_ID, Buffer.alloc(500_000)).expect(204);

  expect(phone.listDriveFiles('photo')).toHaveLength(1);
});

test('a photo stays while the oldest kept backup uses it', async () => {
  const phone = await connectPhone(app);
  await backUpWithPhotos(phone, [FIRST_PHOTO_ID]);

  await repeatBackup(phone, [], 4);

  expect(listPhotoNames(phone)).toEqual([`photo-${FIRST_PHOTO_ID}.jpg`]);
});

test('a photo is deleted with the last backup that used it', async () => {
  const phone = await connectPhone(app);
  await backUpWithPhotos(phone, [FIRST_PHOTO_ID, SECOND_PHOTO_ID]);

  await repeatBackup(phone, [SECOND_PHOTO_ID], 5);

  expect(listPhotoNames(phone)).toEqual([`photo-${SECOND_PHOTO_ID}.jpg`]);
});

test('a manifest is deleted with its backup', async () => {
  const phone = await connectPhone(app);

  await repeatBackup(phone, [], 6);

  expect(phone.listDriveFiles('photoManifest')).toHaveLength(5);
});

test('no photo is deleted while a kept backup lacks its manifest', async () => {
  const phone = await connectPhone(app);
  await backUpWithPhotos(phone, [FIRST_PHOTO_ID]);
  await phone.uploadBackup();

  await repeatBackup(phone, [], 4);

  expect(listPhotoNames(phone)).toEqual([`photo-${FIRST_PHOTO_ID}.jpg`]);
});

test('an unknown photo is not found', async () => {
  const phone = await connectPhone(app);

  const response = await phone.sendRequest('get', `/backup/photos/${FIRST_PHOTO_ID}`);

  expect(response.body).toMatchObject({ error: { code: 'photo_not_found' } });
});

test('a photo id that is not a digest is refused', async () => {
  const phone = await connectPhone(app);

  expect((await sendPhoto(phone, 'cover.jpg')).status).toBe(400);
});

test('a photo over the limit is refused', async () => {
  const phone = await connectPhone(app);

  const response = await sendPhoto(phone, FIRST_PHOTO_ID, Buffer.alloc(MAX_PHOTO_BYTES + 1));

  expect(response.status).toBe(413);
});
