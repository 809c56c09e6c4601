import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Queryable } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';

export interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule?: string;
  run(dependencies: Dependencies, payload?: unknown): Promise<void>;
}

export interface QueuedJob<Payload> extends Job {
  payloadSchema: z.ZodType<Payload>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
}

/** A job that runs on a schedule, once across all server processes. It must be idempotent. */
export function defineCronJob(job: {
  name: string;
  schedule: string;
  run: (dependencies: Dependencies) => Promise<void>;
}): Job {
  return job;
}

/**
 * A job that runs when `enqueueJob` adds it. It must be idempotent. If it throws, it is attempted up
 * to 25 times with exponential backoff.
 */
export function defineJob<Payload>(job: {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>;
}): QueuedJob<Payload> {
  return {
    ...job,
    run: (dependencies, payload) => job.run(dependencies, job.payloadSchema.parse(payload)),
  };
}

/** When `database` is a transaction, the job is added only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Queryable,
  job: QueuedJob<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt?.toISOString() ?? null}::timestamptz,
      job_key => ${options.jobKey ?? null},
      priority => ${options.priority ?? null}::int
    )`);
}
