import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { shelfMembers } from '../sharing/schema.js';
import { shelves } from '../sync/schema.js';
import { monthlyStatisticsSchema, monthSchema } from './monthlyStatistics.js';
import { reportItemSchema } from './ReportGenerator.js';
import { type MonthlyReport, monthlyReports, UNWRITTEN_REPORT_STATUSES } from './schema.js';

const reportMonthSchema = z.object({
  id: z.uuid(),
  shelfId: z.uuid(),
  childId: z.uuid(),
  month: monthSchema,
  createdAt: z.iso.datetime(),
});

const reportSchema = z.union([
  reportMonthSchema
    .extend({
      status: z.literal('ready'),
      summary: z.string(),
      highlights: z.array(reportItemSchema),
      suggestions: z.array(reportItemSchema),
      statistics: monthlyStatisticsSchema,
    })
    .meta({ id: 'MonthlyReport' }),
  reportMonthSchema
    .extend({ status: z.enum(UNWRITTEN_REPORT_STATUSES) })
    .meta({ id: 'UnwrittenReport' }),
]);

function formatReport(report: MonthlyReport, childId: string): z.infer<typeof reportSchema> {
  const { id, shelfId, month, status, content } = report;
  const reportMonth = { id, shelfId, childId, month, createdAt: report.createdAt.toISOString() };
  if (status !== 'ready') return { ...reportMonth, status };
  if (!content) throw new Error(`Report ${id} is ready but has no content.`);
  return { ...reportMonth, status, ...content };
}

export const listReportsRoute = defineRoute({
  method: 'get',
  path: '/reports',
  operationId: 'listReports',
  summary: "List the monthly reports of the account's shelves, with or without a pass",
  authentication: 'required',
  response: {
    status: 200,
    description: 'One entry for each shelf and covered month, latest month first.',
    schema: z.object({ reports: z.array(reportSchema) }).meta({ id: 'ReportList' }),
  },
  handler: async ({ dependencies, session }) => {
    const rows = await dependencies.database
      .select({ report: monthlyReports, childId: shelves.childId })
      .from(monthlyReports)
      .innerJoin(shelves, eq(shelves.id, monthlyReports.shelfId))
      .innerJoin(shelfMembers, eq(shelfMembers.shelfId, monthlyReports.shelfId))
      .where(eq(shelfMembers.userId, session.userId))
      .orderBy(desc(monthlyReports.month), monthlyReports.shelfId);
    return { reports: rows.map(({ report, childId }) => formatReport(report, childId)) };
  },
});
