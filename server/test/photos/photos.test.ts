import { randomBytes } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { FREE_PHOTO_LIMIT } from '../../src/billing/tiers.js';
import { DAY_MS } from '../../src/clock.js';
import { eraseUnusedPhotosJob } from '../../src/photos/module.js';
import { photos } from '../../src/photos/schema.js';
import type { Book } from '../../src/sync/records.js';
import { buyPass } from '../billing/requests.js';
import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import { buildBook } from '../support/records.js';
import { describeFailure } from '../support/sharingRequests.js';
import { uploadTestShelf } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

let family: TestFamily;
let photoId: string;

beforeEach(async () => {
  family = await createTestFamily(app);
  photoId = createPhotoId();
});

function createPhotoId(): string {
  return randomBytes(32).toString('hex');
}

function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const JPEG = await createImage().jpeg().toBuffer();

function uploadPhoto(bytes: Buffer, id = photoId, shelfId = family.shelfId) {
  const request = app.request.put(`/shelves/${shelfId}/photos/${id}`).set(family.owner.headers);
  return request.type('jpeg').send(bytes);
}

function downloadPhoto() {
  const path = `/shelves/${family.shelfId}/photos/${photoId}`;
  return app.request.get(path).set(family.supporter.headers);
}

async function readStoredMetadata() {
  return sharp((await downloadPhoto()).body as Buffer).metadata();
}

async function listPhotoIds(): Promise<unknown> {
  const path = `/shelves/${family.shelfId}/photos`;
  const { body } = await app.request.get(path).set(family.supporter.headers);
  return (body as { photoIds: unknown }).photoIds;
}

test('a photo is served as an upright JPEG without metadata', async () => {
  const image = createImage()
    .withExif({ IFD0: { Make: 'Phone' } })
    .withMetadata({ orientation: 6 });
  await uploadPhoto(await image.jpeg().toBuffer());

  const { format, width, height, exif } = await readStoredMetadata();

  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 30, height: 40 });
});

test('a large PNG is reduced to 900 pixels', async () => {
  await uploadPhoto(await createImage(1_800, 900).png().toBuffer());

  expect(await readStoredMetadata()).toMatchObject({ format: 'jpeg', width: 900, height: 450 });
});

test('a second upload under the same id changes nothing', async () => {
  await uploadPhoto(JPEG);

  await uploadPhoto(await createImage(10, 10).jpeg().toBuffer()).expect(204);

  expect(await readStoredMetadata()).toMatchObject({ width: 40 });
});

test("a photo's id gives no access through another shelf", async () => {
  const stranger = await createTestAccount(app);
  const { shelfId } = await uploadTestShelf(app, stranger);
  await uploadPhoto(JPEG);

  const response = await app.request
    .get(`/shelves/${shelfId}/photos/${photoId}`)
    .set(stranger.headers);

  expect(describeFailure(response)).toBe('404 photo_not_found');
});

describe('invalid uploads', () => {
  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('Not an image')],
    ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')],
    ['a truncated JPEG', JPEG.subarray(0, -10)],
  ])('%s is not an image', async (_, bytes) => {
    expect(describeFailure(await uploadPhoto(bytes))).toBe('422 invalid_image');
  });

  test('an image past the pixel limit is refused', async () => {
    const bytes = await createImage(5_001, 5_000).png().toBuffer();

    expect(describeFailure(await uploadPhoto(bytes))).toBe('422 image_too_large');
  });

  test('a body over 2 MB is refused', async () => {
    const bytes = Buffer.concat([JPEG, Buffer.alloc(2_000_000)]);

    expect(describeFailure(await uploadPhoto(bytes))).toBe('413 payload_too_large');
  });
});

describe('an account that is two photos below its quota', () => {
  beforeEach(async () => {
    const rows = Array.from({ length: FREE_PHOTO_LIMIT - 2 }, () => ({
      shelfId: family.shelfId,
      id: createPhotoId(),
      jpeg: JPEG,
      uploadedBy: family.owner.userId,
      uploadedAt: app.clock.now(),
    }));
    await app.database.insert(photos).values(rows);
  });

  test('a pass raises the limit', async () => {
    await buyPass(app, family.owner, 'silver');

    const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(JPEG, createPhotoId())));

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  });

  test('simultaneous uploads stop at the limit', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(JPEG, createPhotoId())));

    expect(responses.filter(({ ok }) => !ok).map(describeFailure)).toEqual(['409 photo_limit']);
  });

  test("a photo on two siblings' shelves counts once", async () => {
    const sibling = await uploadTestShelf(app, family.owner);
    await uploadPhoto(JPEG);
    await uploadPhoto(JPEG, createPhotoId());

    expect((await uploadPhoto(JPEG, photoId, sibling.shelfId)).status).toBe(204);
  });
});

describe('the erase job', () => {
  async function uploadPhotoWithBook(fields: Partial<Book>): Promise<void> {
    const updatedAt = app.clock.now().toISOString();
    const book = buildBook(family.shelfId, { coverPhotoId: photoId, updatedAt, ...fields });
    await family.owner.client.upload({ book: [book] });
    await uploadPhoto(JPEG);
  }

  test.each([
    ['keeps a new photo whose book has not arrived', { coverPhotoId: null }, 0.5, true],
    ['erases a photo that no book uses', { coverPhotoId: null }, 2, false],
    ['keeps the photo of a live book', {}, 31, true],
    ['keeps the photo of a book that can be restored', { deleted: true }, 29, true],
    ['erases the photo of a book deleted over 30 days ago', { deleted: true }, 31, false],
  ])('it %s', async (_, fields, dayCount, isKept) => {
    await uploadPhotoWithBook(fields);
    app.clock.advance(dayCount * DAY_MS);

    await eraseUnusedPhotosJob.run(app.dependencies);

    expect(await listPhotoIds()).toEqual(isKept ? [photoId] : []);
  });
});
