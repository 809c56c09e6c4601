import { z } from 'zod';

import { defineRoute, type Route } from '../http/defineRoute.js';
import { backupCountsSchema, backupIdSchema, backupSummarySchema } from './apiSchemas.js';
import { createBackup, deleteExpiredBackups, downloadBackup, listBackups } from './backupFiles.js';
import {
  DRIVE_ERRORS,
  getUploadContent,
  runWithDrive,
  sendDriveFile,
  UPLOAD_ERRORS,
} from './driveRequests.js';
import { METADATA_RATE_LIMIT, TRANSFER_RATE_LIMIT } from './rateLimits.js';

export const MAX_BACKUP_BYTES = 150_000_000;

const listBackupsRoute = defineRoute({
  method: 'get',
  path: '/backup/files',
  operationId: 'listBackups',
  summary: 'List the backups in Drive',
  usesBackupToken: true,
  response: {
    status: 200,
    description: 'Newest first',
    schema: z.object({ backups: z.array(backupSummarySchema) }).meta({ id: 'BackupList' }),
  },
  errors: DRIVE_ERRORS,
  handler: async (context) => ({
    backups: await runWithDrive(context, METADATA_RATE_LIMIT, listBackups),
  }),
});

const uploadBackupRoute = defineRoute({
  method: 'post',
  path: '/backup/files',
  operationId: 'uploadBackup',
  summary: 'Stream a backup to Drive and delete the expired ones',
  usesBackupToken: true,
  query: backupCountsSchema,
  rawBodyContentType: 'application/octet-stream',
  bodyLimitBytes: MAX_BACKUP_BYTES,
  response: { status: 201, description: 'The stored backup', schema: backupSummarySchema },
  errors: UPLOAD_ERRORS,
  handler: (context) =>
    runWithDrive(context, TRANSFER_RATE_LIMIT, async (drive) => {
      const content = getUploadContent(context, MAX_BACKUP_BYTES);
      const backup = await createBackup(drive, context.query, content);
      // The backup is stored, and the next upload repeats a failed deletion.
      await deleteExpiredBackups(drive).catch((error: unknown) => {
        context.dependencies.logger.warn({ err: error }, 'Deleting expired backups failed');
      });
      return backup;
    }),
});

const downloadBackupRoute = defineRoute({
  method: 'get',
  path: '/backup/files/:backupId',
  operationId: 'downloadBackup',
  summary: 'Stream a backup from Drive',
  usesBackupToken: true,
  params: z.object({ backupId: backupIdSchema }),
  response: { status: 200, description: 'The file as uploaded', contentType: 'application/json' },
  errors: { ...DRIVE_ERRORS, 404: '`backup_not_found`' },
  handler: (context) =>
    sendDriveFile(context, TRANSFER_RATE_LIMIT, 'application/json', (drive) =>
      downloadBackup(drive, context.params.backupId),
    ),
});

export const fileRoutes: Route[] = [listBackupsRoute, uploadBackupRoute, downloadBackupRoute];
