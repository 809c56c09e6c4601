import type { AreaModule } from '../modules.js';
import { getCoverRoute, lookUpBooksRoute } from './routes.js';

export const catalogModule: AreaModule = { routes: [lookUpBooksRoute, getCoverRoute], jobs: [] };
