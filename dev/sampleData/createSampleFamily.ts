import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { set } from 'date-fns/set';

import { toCalendarDate } from '@/domain/calendarDate';
import { MANUAL_ORDER_GAP } from '@/domain/commands/orderCommands';
import type { LocalRecord } from '@/domain/library/recordTable';
import type { Mood } from '@/domain/records';
import { isBackupSuggestionClosedDocument } from '@/features/backup/backupDocuments';
import type { StorageEntries } from '@/storage/migrations';

import { createRandom, type Random } from './createRandom';
import {
  buildBook,
  buildChild,
  buildExternalCount,
  buildGoal,
  buildReading,
  buildShelf,
  buildStorageEntries,
} from './recordBuilders';
import {
  SAMPLE_BOOKS,
  SAMPLE_COMMENTS,
  SAMPLE_WANT_TO_READ_BOOKS,
  type SampleBook,
} from './sampleBooks';

const HISTORY_DAY_COUNT = 130;

interface BookWithReadings {
  book: LocalRecord<'book'>;
  readings: LocalRecord<'reading'>[];
}

function createBooksWithReadings(
  random: Random,
  now: Date,
  shelfId: string,
  sampleBooks: readonly SampleBook[],
): BookWithReadings[] {
  return sampleBooks.map(({ readingCount, ...fields }, bookIndex) => {
    const book = buildBook({
      ...fields,
      shelfId,
      manualOrder: bookIndex * MANUAL_ORDER_GAP,
      addedAt: addDays(now, -HISTORY_DAY_COUNT - bookIndex).toISOString(),
    });
    const readings = Array.from({ length: readingCount }, (_, readingIndex) => {
      // Each book's last reading is one day before the previous book's.
      const earlierDayCount = 1 + random.getInteger(HISTORY_DAY_COUNT - bookIndex - 1);
      const day = addDays(now, -bookIndex - (readingIndex === 0 ? 0 : earlierDayCount));
      const evening = set(day, { hours: 19, minutes: 5 * random.getInteger(12), seconds: 0 });
      return buildReading({
        bookId: book.id,
        readAt: (evening < now ? evening : now).toISOString(),
        mood: random.pickItem<Mood | null>([3, 4, 4, 5, 5, 5, null]),
        comment: random.getFraction() < 0.3 ? random.pickItem(SAMPLE_COMMENTS) : null,
      });
    });
    return { book, readings };
  });
}

/** Two children with books, readings and goals. Ids are random, so copies can share a server. */
export function createSampleFamilyEntries(now: Date): StorageEntries {
  const random = createRandom(1);
  const startTime = addDays(now, -HISTORY_DAY_COUNT);
  const startDate = toCalendarDate(startTime);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  const hana = buildChild({
    name: 'Hana',
    birthday: toCalendarDate(addDays(addMonths(now, -38), -5)),
    createdAt: startTime.toISOString(),
  });
  const ren = buildChild({
    name: 'Ren',
    accentColor: 'teal',
    birthday: toCalendarDate(addMonths(now, -14)),
    createdAt: addDays(startTime, 1).toISOString(),
  });
  const hanaShelf = buildShelf({ childId: hana.id, timeZone });
  const renShelf = buildShelf({ childId: ren.id, timeZone });
  const booksWithReadings = [
    ...createBooksWithReadings(random, now, hanaShelf.id, SAMPLE_BOOKS),
    ...createBooksWithReadings(random, now, renShelf.id, SAMPLE_BOOKS.slice(1, 7)),
  ];
  const wantToReadBooks = SAMPLE_WANT_TO_READ_BOOKS.map((fields, index) =>
    buildBook({
      ...fields,
      shelfId: hanaShelf.id,
      list: 'want',
      addedAt: addDays(now, -index - 1).toISOString(),
    }),
  );
  const goalFields = {
    startDate,
    deadline: toCalendarDate(addDays(now, 233)),
    createdAt: startTime.toISOString(),
  };
  const externalCountFields = { shelfId: hanaShelf.id, enteredAt: startTime.toISOString() };

  return buildStorageEntries(
    {
      child: [hana, ren],
      shelf: [hanaShelf, renShelf],
      book: [...booksWithReadings.map(({ book }) => book), ...wantToReadBooks],
      reading: booksWithReadings.flatMap(({ readings }) => readings),
      goal: [
        buildGoal({ ...goalFields, shelfId: hanaShelf.id, target: 1000 }),
        buildGoal({ ...goalFields, shelfId: renShelf.id, target: 100 }),
      ],
      externalCount: [
        buildExternalCount({
          ...externalCountFields,
          bookId: booksWithReadings[0]?.book.id ?? null,
          readingCount: 12,
        }),
        buildExternalCount({ ...externalCountFields, readingCount: 371 }),
      ],
    },
    { [isBackupSuggestionClosedDocument.name]: true },
  );
}
