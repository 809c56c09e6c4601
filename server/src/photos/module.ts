import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import type { RateLimit } from '../rateLimit/rateLimiter.js';
import { authorizeShelf, NON_MEMBER_ERRORS } from '../sharing/authorizeShelf.js';
import { idSchema, photoIdSchema } from '../sync/records.js';
import { encodePhoto } from './encodePhoto.js';
import { eraseUnusedPhotos, findPhoto, listPhotoIds, storePhoto } from './photos.js';

const MAX_UPLOAD_BYTES = 2_000_000;

const READ_RATE_LIMIT: RateLimit = { name: 'readPhoto', maxRequestCount: 1_200, windowSeconds: 60 };

const photoKeySchema = z.object({ shelfId: idSchema, photoId: photoIdSchema });

const listPhotosRoute = defineRoute({
  method: 'get',
  path: '/shelves/:shelfId/photos',
  operationId: 'listPhotos',
  summary: 'List the cover photos that the server holds for a shelf',
  authentication: 'required',
  rateLimit: READ_RATE_LIMIT,
  params: z.object({ shelfId: idSchema }),
  response: {
    status: 200,
    description: 'The photo ids, in no defined order',
    schema: z.object({ photoIds: z.array(photoIdSchema) }).meta({ id: 'PhotoList' }),
  },
  errors: { 403: NON_MEMBER_ERRORS },
  handler: async ({ dependencies: { database }, session, params }) => {
    await authorizeShelf(database, session.userId, params.shelfId, 'supporter');
    return { photoIds: await listPhotoIds(database, params.shelfId) };
  },
});

// `photoId` is not compared with the body's digest: a phone that downloaded a re-encoded photo
// uploads those bytes under the original id when it copies the book to another shelf.
const uploadPhotoRoute = defineRoute({
  method: 'put',
  path: '/shelves/:shelfId/photos/:photoId',
  operationId: 'uploadPhoto',
  summary: "Store a cover photo under the SHA-256 digest of the phone's original file",
  authentication: 'required',
  rateLimit: { name: 'uploadPhoto', maxRequestCount: 120, windowSeconds: 60 },
  params: photoKeySchema,
  rawBodyContentType: 'image/jpeg',
  bodyLimitBytes: MAX_UPLOAD_BYTES,
  response: { status: 204, description: 'The shelf has the photo' },
  errors: {
    403: `\`read_only\`, ${NON_MEMBER_ERRORS}`,
    409: '`photo_limit`',
    422: '`invalid_image`, `image_too_large`',
  },
  handler: async ({ dependencies, session, params, bodyChunks }) => {
    // Checked again when the photo is stored. This check saves the decoding.
    await authorizeShelf(dependencies.database, session.userId, params.shelfId, 'partner');
    const jpeg = await encodePhoto(await buffer(bodyChunks));
    await storePhoto(dependencies, session.userId, params, jpeg);
  },
});

const getPhotoRoute = defineRoute({
  method: 'get',
  path: '/shelves/:shelfId/photos/:photoId',
  operationId: 'getPhoto',
  summary: 'Download a cover photo',
  authentication: 'required',
  rateLimit: READ_RATE_LIMIT,
  params: photoKeySchema,
  response: { status: 200, description: 'The re-encoded photo', contentType: 'image/jpeg' },
  errors: { 403: NON_MEMBER_ERRORS, 404: '`photo_not_found`' },
  handler: async ({ dependencies: { database }, session, params, response }) => {
    await authorizeShelf(database, session.userId, params.shelfId, 'supporter');
    const jpeg = await findPhoto(database, params);
    if (jpeg === undefined) {
      throw new ApiError(404, 'photo_not_found', `The shelf has no photo ${params.photoId}.`);
    }
    response.type('image/jpeg').send(jpeg);
  },
});

export const eraseUnusedPhotosJob = defineCronJob({
  name: 'eraseUnusedPhotos',
  schedule: '27 * * * *',
  run: ({ database, clock }) => eraseUnusedPhotos(database, clock.now()),
});

export const photosModule: AreaModule = {
  routes: [listPhotosRoute, uploadPhotoRoute, getPhotoRoute],
  jobs: [eraseUnusedPhotosJob],
};
