import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/domain/calendarDate';
import { MANUAL_ORDER_GAP } from '@/domain/commands/orderCommands';
import type { ShelfRecords } from '@/domain/library/shelfRecords';
import { MOODS } from '@/domain/records';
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
import { SAMPLE_BOOKS, SAMPLE_COMMENTS } from './sampleBooks';

const READINGS_PER_BOOK = 10;
const HISTORY_DAY_COUNT = 3 * 365;
const MILLISECONDS_PER_DAY = 86_400_000;

const ADJECTIVES = ['Sleepy', 'Brave', 'Tiny', 'Noisy', 'Curious', 'Hungry', 'Égaré', 'Muddy'];
const NOUNS = ['Fox', 'Moon', 'Tractor', 'Otter', 'Dragon', 'Teapot', 'Penguin', 'Cloud', 'Frog'];
const ENDINGS = ['Goes to Sea', 'and the Red Balloon', 'Can’t Sleep', 'in the Snow', 'Says Hello'];
const JAPANESE_TITLES = ['おつきさまの おさんぽ', 'パンダの ケーキやさん', '森のちいさな汽車'];

function createTitle(random: Random): string {
  const volume = 1 + random.getInteger(40);
  if (random.getFraction() < 0.1) return `${random.pickItem(JAPANESE_TITLES)} ${volume}`;
  const words = [ADJECTIVES, NOUNS, ENDINGS].map((choices) => random.pickItem(choices));
  return `${random.pickItem(['The ', 'A ', ''])}${words.join(' ')} ${volume}`;
}

/** One child with `bookCount` books, ten times as many readings over three years, and a goal. */
export function createLargeDataSet(now: Date, bookCount: number, seed: number): ShelfRecords {
  const random = createRandom(seed);
  const startDate = toCalendarDate(addDays(now, -HISTORY_DAY_COUNT));

  function createPastInstant(): string {
    const age = random.getInteger(HISTORY_DAY_COUNT * MILLISECONDS_PER_DAY);
    return new Date(now.getTime() - age).toISOString();
  }

  const child = buildChild({
    id: random.createId(),
    birthday: toCalendarDate(addDays(now, -HISTORY_DAY_COUNT - 200)),
  });
  const shelf = buildShelf({ id: random.createId(), childId: child.id });
  const books = Array.from({ length: bookCount }, (_, index) => {
    const { author, publisher, tags } = random.pickItem(SAMPLE_BOOKS);
    return buildBook({
      id: random.createId(),
      shelfId: shelf.id,
      title: createTitle(random),
      isbn: `9791${String(index).padStart(9, '0')}`,
      author,
      publisher,
      tags,
      manualOrder: random.getInteger(bookCount * MANUAL_ORDER_GAP),
      addedAt: createPastInstant(),
    });
  });
  const readings = Array.from({ length: bookCount * READINGS_PER_BOOK }, () => {
    // Squaring the fraction gives a few favorites and many rarely read books.
    const book = books[Math.floor(random.getFraction() ** 2 * bookCount)];
    return buildReading({
      id: random.createId(),
      bookId: book?.id ?? '',
      readAt: createPastInstant(),
      mood: random.getFraction() < 0.5 ? random.pickItem(MOODS) : null,
      comment: random.getFraction() < 0.15 ? random.pickItem(SAMPLE_COMMENTS) : null,
    });
  });
  const externalCounts = books.slice(0, bookCount / 20).map((book) =>
    buildExternalCount({
      id: random.createId(),
      shelfId: shelf.id,
      bookId: book.id,
      readingCount: 1 + random.getInteger(20),
      enteredAt: createPastInstant(),
    }),
  );
  const goal = buildGoal({
    id: random.createId(),
    shelfId: shelf.id,
    target: Math.min(100_000, readings.length * 2),
    startDate,
    deadline: toCalendarDate(addDays(now, 365)),
  });

  return {
    child: [child],
    shelf: [shelf],
    book: books,
    reading: readings,
    goal: [goal],
    externalCount: externalCounts,
  };
}

export function createLargeDataSetEntries(now: Date, bookCount: number): StorageEntries {
  return buildStorageEntries(createLargeDataSet(now, bookCount, now.getTime()));
}
