import { type CronItem, parseCronItems, run, type Task, type TaskList } from 'graphile-worker';

import { createPool } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './defineJob.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 2;
// One connection for each running job, and one that listens for new jobs.
const WORKER_POOL_SIZE = JOB_CONCURRENCY + 1;

export interface Worker {
  /** Resolves when the worker ends, which it also does by itself after a fatal error. */
  ended: Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function createTask(dependencies: Dependencies, job: Job): Task {
  return (payload) =>
    job.run(dependencies, payload).catch((error: unknown) => {
      dependencies.logger.error({ err: error, job: job.name }, 'Job failed');
      // graphile-worker logs and stores the message, and the original can hold query parameters.
      throw new Error(`Job ${job.name} failed; the server log has the cause`);
    });
}

export function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)]));
}

function createCronItems(jobs: Job[]): CronItem[] {
  return jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
}

export async function startWorker(dependencies: Dependencies, jobs: Job[]): Promise<Worker> {
  const { config, logger } = dependencies;
  const pool = createPool(config.databaseUrl, WORKER_POOL_SIZE, logger);
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(createCronItems(jobs)),
  });
  let isRunning = true;
  runner.events.once('stop', () => (isRunning = false));
  return {
    ended: runner.promise,
    async stop() {
      if (isRunning) await runner.stop();
      await pool.end();
    },
  };
}
