import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { parseResponse } from './httpClient';
import type { components } from './schema.generated';

type Schemas = components['schemas'];
export type MonthlyReport = Schemas['MonthlyReport'];
export type UnwrittenReport = Schemas['UnwrittenReport'];
export type ReportEntry = MonthlyReport | UnwrittenReport;
export type MonthlyStatistics = Schemas['MonthlyStatistics'];
export type ReportItem = Schemas['ReportItem'];

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const readingCount = z.number();
const totalsSchema = z.object({ readingCount, bookCount: z.number(), dayCount: z.number() });
const bookSchema = z.object({ bookId: z.string(), title: z.string() });
const readBookSchema = bookSchema.extend({ readingCount, averageMood: z.number().nullable() });

const statisticsSchema: z.ZodType<MonthlyStatistics> = z.object({
  month: monthSchema,
  childName: z.string(),
  totals: totalsSchema,
  previousTotals: totalsSchema,
  dailyReadingCounts: z.array(readingCount),
  favorites: z.array(readBookSchema),
  newBookCount: z.number(),
  newBooks: z.array(readBookSchema),
  tags: z.array(z.object({ tag: z.string(), readingCount, averageMood: z.number() })),
  timesOfDay: z.array(
    z.object({
      timeOfDay: z.enum(['morning', 'afternoon', 'evening', 'night']),
      readingCount,
      averageMood: z.number().nullable(),
    }),
  ),
  readers: z.array(z.object({ displayName: z.string(), readingCount })),
  formerFavorites: z.array(bookSchema.extend({ readingCount, lastReadMonth: monthSchema })),
  waitingBookCount: z.number(),
  waitingBooks: z.array(bookSchema.extend({ note: z.string().nullable() })),
});

const itemsSchema = z.array(z.object({ text: z.string(), bookId: z.string().nullable() }));

const entrySchema = z.object({
  id: z.string(),
  shelfId: z.string(),
  childId: z.string(),
  month: monthSchema,
  createdAt: z.string(),
});

const reportListSchema: z.ZodType<Schemas['ReportList']> = z.object({
  reports: z.array(
    z.discriminatedUnion('status', [
      entrySchema.extend({ status: z.enum(['preparing', 'empty', 'failed']) }),
      entrySchema.extend({
        status: z.literal('ready'),
        summary: z.string(),
        highlights: itemsSchema,
        suggestions: itemsSchema,
        statistics: statisticsSchema,
      }),
    ]),
  ),
});

/** Returns the reports of all of the account's shelves, latest month first. */
export async function fetchReports(client: AxiosInstance): Promise<ReportEntry[]> {
  return parseResponse(await client.get('/reports'), reportListSchema).reports;
}
