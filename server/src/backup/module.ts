import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import { deleteExpiredAuthorizations } from './authorizations.js';
import { connectionRoutes } from './connectionRoutes.js';
import { deleteUnusedConnections } from './connections.js';
import { fileRoutes } from './fileRoutes.js';
import { photoRoutes } from './photoRoutes.js';
import { recoveryCodeRoutes } from './recoveryCodeRoutes.js';

export { type BackupDependencies, createBackupDependencies } from './settings.js';

export const deleteExpiredBackupCredentialsJob = defineCronJob({
  name: 'deleteExpiredBackupCredentials',
  schedule: '41 * * * *',
  run: async (dependencies) => {
    await deleteExpiredAuthorizations(dependencies);
    await deleteUnusedConnections(dependencies);
  },
});

export const backupModule: AreaModule = {
  routes: [...connectionRoutes, ...fileRoutes, ...recoveryCodeRoutes, ...photoRoutes],
  jobs: [deleteExpiredBackupCredentialsJob],
};
