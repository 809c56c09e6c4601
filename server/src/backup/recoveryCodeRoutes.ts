import { z } from 'zod';

import { defineRoute, type Route } from '../http/defineRoute.js';
import { recoveryCodeFileSchema } from './apiSchemas.js';
import { DRIVE_ERRORS, runWithDrive, WRITE_ERRORS } from './driveRequests.js';
import { METADATA_RATE_LIMIT } from './rateLimits.js';
import { readRecoveryCode, saveRecoveryCode } from './recoveryCodeFile.js';

const saveRecoveryCodeRoute = defineRoute({
  method: 'put',
  path: '/backup/recovery-codes/:accountId',
  operationId: 'saveBackupRecoveryCode',
  summary: "Store an account's recovery code in Drive as its own file",
  usesBackupToken: true,
  params: z.object({ accountId: z.uuid() }),
  body: recoveryCodeFileSchema,
  response: { status: 204, description: 'Stored' },
  errors: WRITE_ERRORS,
  handler: (context) =>
    runWithDrive(context, METADATA_RATE_LIMIT, (drive) =>
      saveRecoveryCode(drive, context.params.accountId, context.body.recoveryCode),
    ),
});

const getRecoveryCodeRoute = defineRoute({
  method: 'get',
  path: '/backup/recovery-codes/:accountId',
  operationId: 'getBackupRecoveryCode',
  summary: "Read an account's recovery code from Drive",
  usesBackupToken: true,
  params: z.object({ accountId: z.uuid() }),
  response: {
    status: 200,
    description: 'The code, or null if none is stored',
    schema: z.object({ recoveryCode: z.string().nullable() }).meta({ id: 'BackupRecoveryCode' }),
  },
  errors: DRIVE_ERRORS,
  handler: async (context) => ({
    recoveryCode: await runWithDrive(context, METADATA_RATE_LIMIT, (drive) =>
      readRecoveryCode(drive, context.params.accountId),
    ),
  }),
});

export const recoveryCodeRoutes: Route[] = [saveRecoveryCodeRoute, getRecoveryCodeRoute];
