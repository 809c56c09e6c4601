import { constants } from 'node:zlib';

import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import type { Route } from './http/defineRoute.js';
import { ApiError, createErrorHandler } from './http/errors.js';
import { createRequestLog } from './http/requestLog.js';
import { routes as apiRoutes } from './modules.js';

/** A smaller response arrives in one round trip, with or without compression. */
const INITIAL_TCP_WINDOW_BYTES = 14_000;

export function createApp(dependencies: Dependencies, routes: Route[] = apiRoutes): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLog(dependencies.logger));
  app.use(helmet());
  // A page of records must arrive within the phone's timeout on a slow connection too.
  app.use(
    '/sync',
    compression({ level: constants.Z_BEST_SPEED, threshold: INITIAL_TCP_WINDOW_BYTES }),
  );
  for (const route of routes) {
    app[route.contract.method](route.contract.path, (request, response) =>
      route.handleRequest(dependencies, request, response),
    );
  }
  app.use(() => {
    throw new ApiError(404, 'route_not_found', 'No route matches this method and path.');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
