import { eq } from 'drizzle-orm';
import { Router } from 'express';

import { attemptReport, type ReportJobDependencies } from '../src/reports/generateReportJob.js';
import type { ReportsDependencies } from '../src/reports/module.js';
import { scheduleReports } from '../src/reports/scheduleReports.js';
import { monthlyReports } from '../src/reports/schema.js';
import { createTemplateReportGenerator } from './createTemplateReportGenerator.js';
import type { CreateStandIns } from './standIns.js';

/** Runs the quarter-hourly job and every attempt that it leaves queued, without a worker. */
async function runReportJobs(dependencies: ReportJobDependencies): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction((transaction) => scheduleReports(transaction, clock.now()));
  const reports = await database
    .select()
    .from(monthlyReports)
    .where(eq(monthlyReports.status, 'preparing'));
  for (const { id, failedAttemptCount } of reports) {
    await attemptReport(dependencies, { reportId: id, attempt: failedAttemptCount + 1 });
  }
}

export const createReportsStandIns: CreateStandIns<ReportsDependencies> = (core) => {
  const reports = { generator: createTemplateReportGenerator() };
  const router = Router().post('/dev/reports/run', async (_request, response) => {
    await runReportJobs({ ...core, reports });
    response.sendStatus(204);
  });
  return { dependencies: reports, router };
};
