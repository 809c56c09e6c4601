import type { AreaModule } from '../modules.js';

export const syncModule: AreaModule = { routes: [], jobs: [] };
