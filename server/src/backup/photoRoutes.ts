import { z } from 'zod';

import { defineRoute, type Route } from '../http/defineRoute.js';
import { backupIdSchema, photoIdSchema, photoManifestSchema } from './apiSchemas.js';
import {
  DRIVE_ERRORS,
  getUploadContent,
  runWithDrive,
  sendDriveFile,
  UPLOAD_ERRORS,
  WRITE_ERRORS,
} from './driveRequests.js';
import { createPhoto, deleteUnusedPhotos, downloadPhoto, savePhotoManifest } from './photoFiles.js';
import { METADATA_RATE_LIMIT, PHOTO_RATE_LIMIT } from './rateLimits.js';

export const MAX_PHOTO_BYTES = 2_000_000;
const MAX_MANIFEST_BYTES = 2_000_000;

const saveManifestRoute = defineRoute({
  method: 'put',
  path: '/backup/files/:backupId/photos',
  operationId: 'saveBackupPhotoManifest',
  summary: 'Declare the photos of a backup and delete the photos that no backup uses',
  usesBackupToken: true,
  params: z.object({ backupId: backupIdSchema }),
  body: photoManifestSchema,
  bodyLimitBytes: MAX_MANIFEST_BYTES,
  response: {
    status: 200,
    description: 'The declared photos that are not in Drive yet',
    schema: z.object({ missingPhotoIds: z.array(z.string()) }).meta({ id: 'MissingBackupPhotos' }),
  },
  errors: WRITE_ERRORS,
  handler: (context) =>
    runWithDrive(context, METADATA_RATE_LIMIT, async (drive) => {
      const { params, body, dependencies } = context;
      const missingPhotoIds = await savePhotoManifest(drive, params.backupId, body.photoIds);
      // The next manifest repeats a failed deletion.
      await deleteUnusedPhotos(drive).catch((error: unknown) => {
        dependencies.logger.warn({ err: error }, 'Deleting unused photos failed');
      });
      return { missingPhotoIds };
    }),
});

const uploadPhotoRoute = defineRoute({
  method: 'put',
  path: '/backup/photos/:photoId',
  operationId: 'uploadBackupPhoto',
  summary: 'Stream a cover photo to Drive unless it is already there',
  usesBackupToken: true,
  params: z.object({ photoId: photoIdSchema }),
  rawBodyContentType: 'image/jpeg',
  bodyLimitBytes: MAX_PHOTO_BYTES,
  response: { status: 204, description: 'Stored' },
  errors: UPLOAD_ERRORS,
  handler: (context) =>
    runWithDrive(context, PHOTO_RATE_LIMIT, (drive) =>
      createPhoto(drive, context.params.photoId, getUploadContent(context, MAX_PHOTO_BYTES)),
    ),
});

const downloadPhotoRoute = defineRoute({
  method: 'get',
  path: '/backup/photos/:photoId',
  operationId: 'downloadBackupPhoto',
  summary: 'Stream a cover photo from Drive',
  usesBackupToken: true,
  params: z.object({ photoId: photoIdSchema }),
  response: { status: 200, description: 'The file as uploaded', contentType: 'image/jpeg' },
  errors: { ...DRIVE_ERRORS, 404: '`photo_not_found`' },
  handler: (context) =>
    sendDriveFile(context, PHOTO_RATE_LIMIT, 'image/jpeg', (drive) =>
      downloadPhoto(drive, context.params.photoId),
    ),
});

export const photoRoutes: Route[] = [saveManifestRoute, uploadPhotoRoute, downloadPhotoRoute];
