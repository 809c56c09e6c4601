import { z } from 'zod';

import type { MonthlyStatistics } from './monthlyStatistics.js';

export const MAX_SUMMARY_LENGTH = 400;
export const MAX_ITEM_LENGTH = 240;
export const MAX_ITEM_COUNT = 4;

export const reportItemSchema = z
  .object({
    text: z.string(),
    bookId: z.uuid().nullable().meta({ description: 'A book listed in the statistics.' }),
  })
  .meta({ id: 'ReportItem' });
export type ReportItem = z.infer<typeof reportItemSchema>;

export interface ReportText {
  summary: string;
  highlights: ReportItem[];
  suggestions: ReportItem[];
}

export interface ReportGenerator {
  /** A rejection fails one attempt. The caller checks the text against `statistics`. */
  generateReport(statistics: MonthlyStatistics): Promise<ReportText>;
}
