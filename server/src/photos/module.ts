import type { AreaModule } from '../modules.js';

export const photosModule: AreaModule = { routes: [], jobs: [] };
