import {
  and,
  countDistinct,
  eq,
  gt,
  isNull,
  lt,
  ne,
  not,
  notExists,
  or,
  type SQL,
} from 'drizzle-orm';

import { lockAccount } from '../accounts/accounts.js';
import { getPhotoLimit } from '../billing/entitlements.js';
import { DAY_MS } from '../clock.js';
import type { Queryable } from '../database/connection.js';
import type { CoreDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { authorizeShelf } from '../sharing/authorizeShelf.js';
import { books } from '../sync/schema.js';
import { lockShelf } from '../sync/shelfHead.js';
import { photos } from './schema.js';

/** A photo can arrive before the book that uses it. */
const UNUSED_PHOTO_RETENTION_MS = DAY_MS;
/** A deleted book can be restored for this long. */
const DELETED_BOOK_RETENTION_MS = 30 * DAY_MS;

export interface PhotoKey {
  shelfId: string;
  photoId: string;
}

function isPhoto({ shelfId, photoId }: PhotoKey): SQL | undefined {
  return and(eq(photos.shelfId, shelfId), eq(photos.id, photoId));
}

export async function findPhoto(database: Queryable, key: PhotoKey): Promise<Buffer | undefined> {
  const [photo] = await database.select({ jpeg: photos.jpeg }).from(photos).where(isPhoto(key));
  return photo?.jpeg;
}

export async function listPhotoIds(database: Queryable, shelfId: string): Promise<string[]> {
  const rows = await database
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.shelfId, shelfId));
  return rows.map(({ id }) => id);
}

/** Keeps the first photo stored under a key. A photo on several shelves counts once. */
export async function storePhoto(
  { database, clock }: CoreDependencies,
  userId: string,
  key: PhotoKey,
  jpeg: Buffer,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    await lockShelf(transaction, key.shelfId);
    await authorizeShelf(transaction, userId, key.shelfId, 'partner');
    if ((await transaction.$count(photos, isPhoto(key))) > 0) return;

    const limit = await getPhotoLimit(transaction, userId, clock.now());
    const [others] = await transaction
      .select({ count: countDistinct(photos.id) })
      .from(photos)
      .where(and(eq(photos.uploadedBy, userId), ne(photos.id, key.photoId)));
    if ((others?.count ?? 0) >= limit) {
      throw new ApiError(409, 'photo_limit', `This account can sync at most ${limit} photos.`);
    }
    await transaction.insert(photos).values({
      shelfId: key.shelfId,
      id: key.photoId,
      jpeg,
      uploadedBy: userId,
      uploadedAt: clock.now(),
    });
  });
}

export async function eraseUnusedPhotos(database: Queryable, now: Date): Promise<void> {
  const isRestorable = and(
    isNull(books.mergedIntoBookId),
    gt(books.updatedAt, new Date(now.getTime() - DELETED_BOOK_RETENTION_MS)),
  );
  const usingBooks = database
    .select({ id: books.id })
    .from(books)
    .where(
      and(
        eq(books.shelfId, photos.shelfId),
        eq(books.coverPhotoId, photos.id),
        or(not(books.deleted), isRestorable),
      ),
    );
  const uploadCutoff = new Date(now.getTime() - UNUSED_PHOTO_RETENTION_MS);
  await database
    .delete(photos)
    .where(and(lt(photos.uploadedAt, uploadCutoff), notExists(usingBooks)));
}
