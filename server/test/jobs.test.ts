import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { defineJob, enqueueJob, type Job } from '../src/jobs/defineJob.js';
import { startWorker } from '../src/jobs/worker.js';
import { createTestApp } from './support/createTestApp.js';

const app = await createTestApp();
afterAll(app.close);

const payloadSchema = z.object({ code: z.string() });
const WAIT_OPTIONS = { timeout: 20_000 };

async function startTestWorker(job: Job): Promise<void> {
  const worker = await startWorker(app.dependencies, [job]);
  onTestFinished(() => worker.stop());
}

it('runs a queued job with its payload', async () => {
  const run = vi.fn().mockResolvedValue(undefined);
  const job = defineJob({ name: 'succeeding', payloadSchema, run });
  await startTestWorker(job);

  await enqueueJob(app.database, job, { code: 'a' });

  await vi.waitFor(() => expect(run.mock.lastCall?.[1]).toEqual({ code: 'a' }), WAIT_OPTIONS);
});

it('adds no job when its transaction rolls back', async () => {
  const job = defineJob({ name: 'rolledBack', payloadSchema, run: vi.fn() });

  const transaction = app.database.transaction(async (transaction) => {
    await enqueueJob(transaction, job, { code: 'a' });
    transaction.rollback();
  });

  await expect(transaction).rejects.toThrow('Rollback');
  const { rows } = await app.database.execute(
    sql`select id from graphile_worker.jobs where task_identifier = ${job.name}`,
  );
  expect(rows).toEqual([]);
});

it("logs a job's failure without its payload", async () => {
  const job = defineJob({
    name: 'failing',
    payloadSchema,
    run: async ({ database }, { code }) => {
      await database.execute(sql`select ${code} from missing_table`);
    },
  });
  await startTestWorker(job);

  await enqueueJob(app.database, job, { code: 'secret' });

  await vi.waitFor(() => expect(app.logLines.join()).toContain('Failed task'), WAIT_OPTIONS);
  expect(app.logLines.join()).not.toContain('secret');
});
