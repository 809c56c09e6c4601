import { integer, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { shelves } from '../sync/schema.js';
import type { MonthlyStatistics } from './monthlyStatistics.js';
import type { ReportText } from './ReportGenerator.js';

export const UNWRITTEN_REPORT_STATUSES = ['preparing', 'empty', 'failed'] as const;

export interface ReportContent extends ReportText {
  statistics: MonthlyStatistics;
}

export const monthlyReports = pgTable(
  'monthly_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    shelfId: uuid()
      .notNull()
      .references(() => shelves.id, { onDelete: 'cascade' }),
    /** `YYYY-MM` in `timeZone`. */
    month: text().notNull(),
    timeZone: text().notNull(),
    status: text({ enum: ['ready', ...UNWRITTEN_REPORT_STATUSES] }).notNull(),
    failedAttemptCount: integer().notNull().default(0),
    /** Present when `status` is `ready`. */
    content: jsonb().$type<ReportContent>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [unique('monthly_reports_shelf_id_month_unique').on(table.shelfId, table.month)],
);

export type MonthlyReport = typeof monthlyReports.$inferSelect;
