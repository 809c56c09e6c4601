import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { type Express, type Router } from 'express';
import type { DestinationStream } from 'pino';

import { createApp } from '../src/app.js';
import { type Clock, systemClock } from '../src/clock.js';
import { type Environment, isLoopbackUrl, parseConfig } from '../src/config.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import type { CoreDependencies, Dependencies } from '../src/dependencies.js';
import type { Route } from '../src/http/defineRoute.js';
import { closeHttpServer, openHttpServer } from '../src/http/httpServer.js';
import { createLogger } from '../src/logger.js';
import { createRateLimiter, type RateLimit } from '../src/rateLimit/rateLimiter.js';
import { createBackupStandIns } from './backupStandIns.js';
import { createBillingStandIns } from './billingStandIns.js';
import { createReportsStandIns } from './reportsStandIns.js';

const GENEROUS_MAX_REQUEST_COUNT = 1_000_000;

export interface DevelopmentServerOptions {
  /** The production variables. PUBLIC_URL defaults to the listening address, and PORT to 0. */
  environment: Environment;
  clock?: Clock;
  logDestination?: DestinationStream;
  getMaxRequestCount?: (limit: RateLimit) => number;
  /** Replaces some of the default stand-ins. */
  overrideDependencies?: (defaults: Dependencies) => Partial<Dependencies>;
  /** Replaces the API's routes. */
  routes?: Route[];
}

export interface DevelopmentServer {
  url: string;
  dependencies: Dependencies;
  close: () => Promise<void>;
}

function createStandIns(core: CoreDependencies): { dependencies: Dependencies; routers: Router[] } {
  const backup = createBackupStandIns(core);
  const billing = createBillingStandIns(core);
  const reports = createReportsStandIns(core);
  return {
    dependencies: {
      ...core,
      backup: backup.dependencies,
      billing: billing.dependencies,
      reports: reports.dependencies,
    },
    routers: [backup.router, billing.router, reports.router],
  };
}

/** Wraps the API with CORS for the browser preview and with the stand-ins' routes. */
function createDevelopmentApp(api: Express, routers: Router[]): Express {
  const allowLoopbackOrigins = cors({
    origin: (origin, callback) => callback(null, origin !== undefined && isLoopbackUrl(origin)),
    exposedHeaders: ['Retry-After'],
  });
  return express().use(allowLoopbackOrigins, ...routers, api);
}

/** Serves the real API with stand-ins for external services. It starts no job worker. */
export async function startDevelopmentServer({
  environment,
  clock = systemClock,
  logDestination,
  getMaxRequestCount = () => GENEROUS_MAX_REQUEST_COUNT,
  overrideDependencies,
  routes,
}: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const config = parseConfig({ PORT: '0', PUBLIC_URL: 'http://localhost', ...environment });
  const logger = createLogger(config.logLevel, logDestination);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  await migrateDatabase(pool, logger);

  const server = await openHttpServer(config.host, config.port);
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const standIns = createStandIns({
    config: { ...config, publicUrl: environment.PUBLIC_URL ? config.publicUrl : url },
    logger,
    clock,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, getMaxRequestCount),
  });
  const dependencies = {
    ...standIns.dependencies,
    ...overrideDependencies?.(standIns.dependencies),
  };
  server.on('request', createDevelopmentApp(createApp(dependencies, routes), standIns.routers));

  return {
    url,
    dependencies,
    close: async () => {
      await closeHttpServer(server);
      await pool.end();
    },
  };
}
