import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { inject } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.js';
import {
  type DevelopmentServerOptions,
  startDevelopmentServer,
} from '../../dev/developmentServer.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createTaskList } from '../../src/jobs/worker.js';
import { createWorkerLogger } from '../../src/jobs/workerLogger.js';
import { jobs } from '../../src/modules.js';
import { TestClock } from './testClock.js';

export type TestAppOptions = Partial<Omit<DevelopmentServerOptions, 'clock' | 'logDestination'>>;
export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Runs the queued jobs that are due by the test clock or by the database's clock. */
async function runDueJobs(dependencies: Dependencies): Promise<void> {
  const pool = dependencies.database.$client;
  await pool.query(
    `select graphile_worker.reschedule_jobs(
       array(select id from graphile_worker.jobs where run_at <= $1), run_at => now())`,
    [dependencies.clock.now()],
  );
  await runOnce({
    pgPool: pool,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies, jobs),
  });
}

/** Starts the API on a free port, with stand-ins and a migrated database of its own. */
export async function createTestApp(options: TestAppOptions = {}) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const clock = new TestClock();
  const logLines: string[] = [];
  const server = await startDevelopmentServer({
    ...options,
    environment: { DATABASE_URL: temporaryDatabase.url, ...options.environment },
    clock,
    logDestination: { write: (line) => logLines.push(line) },
  }).catch(async (error: unknown) => {
    await temporaryDatabase.drop();
    throw error;
  });
  return {
    url: server.url,
    request: supertest(server.url),
    dependencies: server.dependencies,
    database: server.dependencies.database,
    clock,
    logLines,
    runDueJobs: () => runDueJobs(server.dependencies),
    close: async () => {
      await server.close();
      await temporaryDatabase.drop();
    },
  };
}
