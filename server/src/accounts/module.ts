import type { AreaModule } from '../modules.js';

export const accountsModule: AreaModule = { routes: [], jobs: [] };
