import type { MonthlyStatistics } from '../../src/reports/monthlyStatistics.js';

export const MOON_BOOK_ID = '00000000-0000-4000-8000-000000000001';
export const PINES_BOOK_ID = '00000000-0000-4000-8000-000000000002';

export const sampleStatistics: MonthlyStatistics = {
  month: '2026-12',
  childName: 'Hana',
  totals: { readingCount: 71, bookCount: 19, dayCount: 26 },
  previousTotals: { readingCount: 59, bookCount: 21, dayCount: 26 },
  dailyReadingCounts: [7, 0, 13],
  favorites: [
    {
      bookId: MOON_BOOK_ID,
      title: 'The Moon Forgot Her Slippers',
      readingCount: 16,
      averageMood: 4.6,
    },
    { bookId: PINES_BOOK_ID, title: 'Ten Sleepy Pines', readingCount: 9, averageMood: null },
  ],
  newBookCount: 1,
  newBooks: [
    { bookId: PINES_BOOK_ID, title: 'Ten Sleepy Pines', readingCount: 9, averageMood: null },
  ],
  tags: [{ tag: 'Bedtime', readingCount: 30, averageMood: 4.8 }],
  timesOfDay: [{ timeOfDay: 'evening', readingCount: 71, averageMood: 4.2 }],
  readers: [{ displayName: 'Mom', readingCount: 44 }],
  formerFavorites: [
    {
      bookId: '00000000-0000-4000-8000-000000000003',
      title: 'Doctor Duck (Again)!',
      readingCount: 22,
      lastReadMonth: '2026-08',
    },
  ],
  waitingBookCount: 1,
  waitingBooks: [
    {
      bookId: '00000000-0000-4000-8000-000000000004',
      title: "Badger's 365 Clouds",
      note: 'Recommended by Grandma',
    },
  ],
};
