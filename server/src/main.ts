import { createApp } from './app.js';
import { createBackupDependencies } from './backup/module.js';
import { createBillingDependencies } from './billing/module.js';
import { systemClock } from './clock.js';
import { type Environment, parseConfig } from './config.js';
import { createDatabase, createPool } from './database/connection.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import type { CoreDependencies, Dependencies } from './dependencies.js';
import { closeHttpServer, openHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { jobs } from './modules.js';
import { runMain, waitForShutdownSignal } from './process.js';
import { createRateLimiter } from './rateLimit/rateLimiter.js';
import { createReportsDependencies } from './reports/module.js';

function createDependencies(environment: Environment): Dependencies {
  const config = parseConfig(environment);
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  const core: CoreDependencies = {
    config,
    logger,
    database: createDatabase(pool),
    clock: systemClock,
    rateLimiter: createRateLimiter(pool),
  };
  return {
    ...core,
    backup: createBackupDependencies(environment, core),
    billing: createBillingDependencies(environment, core),
    reports: createReportsDependencies(environment),
  };
}

await runMain(async () => {
  const dependencies = createDependencies(process.env);
  const { config, database, logger } = dependencies;
  await migrateDatabase(database.$client, logger);
  const server = await openHttpServer(config.host, config.port);
  server.on('request', createApp(dependencies));
  const worker = await startWorker(dependencies, jobs);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ address: server.address() }, 'Server started');

  const signal = await Promise.race([shutdownSignal, worker.ended]);
  if (signal) {
    logger.info({ signal }, 'Server stopping');
  } else {
    logger.fatal('Server stopping, because the job worker ended');
    process.exitCode = 1;
  }
  await Promise.all([closeHttpServer(server), worker.stop()]);
  await database.$client.end();
  logger.info('Server stopped');
});
