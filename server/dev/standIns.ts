import type { Router } from 'express';

import type { CoreDependencies } from '../src/dependencies.js';

export interface StandIns<AreaDependencies> {
  dependencies: AreaDependencies;
  /** Development-only routes, mounted at the root. Their paths start with /dev/. */
  router: Router;
}

/** `core.config.publicUrl` is the address of the running development server. */
export type CreateStandIns<AreaDependencies> = (
  core: CoreDependencies,
) => StandIns<AreaDependencies>;
