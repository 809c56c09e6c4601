import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import { inviteRoutes } from './inviteRoutes.js';
import { eraseExpiredInvites } from './invites.js';
import { memberRoutes } from './memberRoutes.js';

export const eraseExpiredInvitesJob = defineCronJob({
  name: 'eraseExpiredInvites',
  schedule: '37 3 * * *',
  run: ({ database, clock }) => eraseExpiredInvites(database, clock.now()),
});

export const sharingModule: AreaModule = {
  routes: [...inviteRoutes, ...memberRoutes],
  jobs: [eraseExpiredInvitesJob],
};
