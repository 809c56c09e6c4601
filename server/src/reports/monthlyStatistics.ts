import { z } from 'zod';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const countSchema = z.int().nonnegative();
/** From 1 to 5, with one decimal. */
const moodSchema = z.number();

const totalsSchema = z.object({
  readingCount: countSchema,
  bookCount: countSchema,
  dayCount: countSchema,
});

const bookSchema = z.object({ bookId: z.uuid(), title: z.string() });
const readBookSchema = bookSchema.extend({
  readingCount: countSchema,
  averageMood: moodSchema.nullable(),
});

/** One shelf's figures for one month. Each list is ordered with its most notable entry first. */
export const monthlyStatisticsSchema = z
  .object({
    month: monthSchema,
    childName: z.string(),
    totals: totalsSchema,
    previousTotals: totalsSchema,
    dailyReadingCounts: z.array(countSchema),
    favorites: z.array(readBookSchema),
    newBookCount: countSchema,
    newBooks: z.array(readBookSchema),
    tags: z.array(
      z.object({ tag: z.string(), readingCount: countSchema, averageMood: moodSchema }),
    ),
    timesOfDay: z.array(
      z.object({
        timeOfDay: z.enum(TIMES_OF_DAY),
        readingCount: countSchema,
        averageMood: moodSchema.nullable(),
      }),
    ),
    readers: z.array(
      z.object({
        userId: z
          .uuid()
          .optional()
          .meta({ description: 'Absent in a report that version 1.0.0 wrote.' }),
        displayName: z.string(),
        readingCount: countSchema,
      }),
    ),
    formerFavorites: z.array(
      bookSchema.extend({ readingCount: countSchema, lastReadMonth: monthSchema }),
    ),
    waitingBookCount: countSchema,
    waitingBooks: z.array(bookSchema.extend({ note: z.string().nullable() })),
  })
  .meta({ id: 'MonthlyStatistics' });

export type MonthlyStatistics = z.infer<typeof monthlyStatisticsSchema>;
export type ReportBook = z.infer<typeof bookSchema>;

export function listBooks(statistics: MonthlyStatistics): ReportBook[] {
  const { favorites, newBooks, formerFavorites, waitingBooks } = statistics;
  return [...favorites, ...newBooks, ...formerFavorites, ...waitingBooks];
}
