import { getPhotoLimit } from '../billing/entitlements.js';
import type { Environment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { Queryable } from '../database/connection.js';
import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import { inviteRoutes } from './inviteRoutes.js';
import { eraseExpiredInvites } from './invites.js';
import { memberRoutes } from './memberRoutes.js';

export interface SharingDependencies {
  /** The number of cover photos that the account can sync. */
  getPhotoLimit: (database: Queryable, userId: string, now: Date) => Promise<number>;
}

export const createSharingDependencies: (
  environment: Environment,
  core: CoreDependencies,
) => SharingDependencies = () => ({ getPhotoLimit });

export const eraseExpiredInvitesJob = defineCronJob({
  name: 'eraseExpiredInvites',
  schedule: '37 3 * * *',
  run: ({ database, clock }) => eraseExpiredInvites(database, clock.now()),
});

export const sharingModule: AreaModule = {
  routes: [...inviteRoutes, ...memberRoutes],
  jobs: [eraseExpiredInvitesJob],
};
