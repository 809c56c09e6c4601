import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { HOUR_MS } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { defineJob, enqueueJob, type QueuedJob } from '../jobs/defineJob.js';
import { computeStatistics } from './computeStatistics.js';
import { omitDeletedReaders } from './readerErasure.js';
import { type MonthlyReport, monthlyReports } from './schema.js';
import { validateReportText } from './validateReportText.js';

/** Runs after jobs of the default priority, 0. */
export const BACKLOG_PRIORITY = 10;

/** The retries run 1, 6 and 24 hours after the first attempt. */
const RETRY_DELAY_HOURS = [1, 5, 18];

const payloadSchema = z.object({ reportId: z.uuid(), attempt: z.int().positive() });
type Payload = z.infer<typeof payloadSchema>;

export type ReportJobDependencies = Pick<Dependencies, 'database' | 'clock' | 'logger' | 'reports'>;

/** Matches the report only while this attempt is the due one, so a duplicate job changes nothing. */
function matchDueAttempt({ reportId, attempt }: Payload): SQL | undefined {
  return and(
    eq(monthlyReports.id, reportId),
    eq(monthlyReports.status, 'preparing'),
    eq(monthlyReports.failedAttemptCount, attempt - 1),
  );
}

async function writeReport(
  { database, clock, reports }: ReportJobDependencies,
  report: MonthlyReport,
  payload: Payload,
): Promise<void> {
  const statistics = await computeStatistics(database, report);
  if (statistics.totals.readingCount === 0) {
    await database
      .update(monthlyReports)
      .set({ status: 'empty', failedAttemptCount: 0 })
      .where(matchDueAttempt(payload));
    return;
  }

  if (!reports.generator) throw new Error('REPORT_MODEL_URL is not set.');
  const text = await reports.generator.generateReport(statistics);
  validateReportText(text, statistics);
  await database.transaction(async (transaction) => {
    // An account can be deleted while the model is writing.
    const content = { ...text, statistics: await omitDeletedReaders(transaction, statistics) };
    await transaction
      .update(monthlyReports)
      .set({ status: 'ready', content, createdAt: clock.now() })
      .where(matchDueAttempt(payload));
  });
}

async function recordFailure(
  { database, clock }: ReportJobDependencies,
  payload: Payload,
): Promise<void> {
  const { reportId, attempt } = payload;
  const delayHours = RETRY_DELAY_HOURS[attempt - 1];

  await database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(monthlyReports)
      .set({ failedAttemptCount: attempt, status: delayHours ? 'preparing' : 'failed' })
      .where(matchDueAttempt(payload));
    if (rowCount === 0 || !delayHours) return;

    const runAt = new Date(clock.now().getTime() + delayHours * HOUR_MS);
    const options = { runAt, priority: BACKLOG_PRIORITY };
    await enqueueJob(transaction, generateReportJob, { reportId, attempt: attempt + 1 }, options);
  });
}

export async function attemptReport(
  dependencies: ReportJobDependencies,
  payload: Payload,
): Promise<void> {
  const { database, logger } = dependencies;
  const [report] = await database.select().from(monthlyReports).where(matchDueAttempt(payload));
  if (!report) return;

  try {
    await writeReport(dependencies, report, payload);
  } catch (error) {
    logger.warn({ err: error, ...payload }, 'Report attempt failed');
    await recordFailure(dependencies, payload);
  }
}

export const generateReportJob: QueuedJob<Payload> = defineJob({
  name: 'generateReport',
  payloadSchema,
  run: attemptReport,
});
