import { addBook, deleteBook, editBook, restoreBook } from '@/domain/commands/bookCommands';
import { editChild } from '@/domain/commands/childCommands';
import type { CommandContext } from '@/domain/commands/command';
import { addExternalCount, deleteExternalCount } from '@/domain/commands/externalCountCommands';
import { deleteReading, editReading, logReading } from '@/domain/commands/readingCommands';
import { listRecords } from '@/domain/library/library';
import { listBooks, listExternalCounts, listReadings } from '@/domain/library/queries';
import type { RecordChange } from '@/domain/recordChange';

import type { Random } from '../../../dev/sampleData/createRandom';

/** Few enough that offline phones often add the same one. */
const ISBNS = ['9784000000001', '9782253002697', '9798888904503'];
/** More than a page. */
const BULK_READING_COUNT = 1_100;

export interface ActionInput {
  shelfId: string;
  random: Random;
}

/** A command with random input. It returns no changes if the phone has no suitable record. */
export type UserAction = (context: CommandContext, input: ActionInput) => RecordChange[];

function createActionOn<Item extends { id: string }>(
  listItems: (context: CommandContext, input: ActionInput) => readonly Item[],
  runCommand: (context: CommandContext, id: string, input: ActionInput) => RecordChange[],
): UserAction {
  return (context, input) => {
    const ids = listItems(context, input).map(({ id }) => id);
    return ids.length === 0 ? [] : runCommand(context, input.random.pickItem(ids.sort()), input);
  };
}

function listLiveBooks({ library }: CommandContext, { shelfId }: ActionInput) {
  return listBooks(library, shelfId);
}

function listVisibleReadings(context: CommandContext, input: ActionInput) {
  return listLiveBooks(context, input).flatMap(({ id }) => listReadings(context.library, id));
}

function createText({ random }: ActionInput): string {
  return `Text ${random.getInteger(1_000_000)}`;
}

export const addRandomBook: UserAction = (context, input) => {
  const { shelfId, random } = input;
  const usedIsbns = listLiveBooks(context, input).map(({ isbn }) => isbn);
  const isbn = random.pickItem([null, ...ISBNS.filter((other) => !usedIsbns.includes(other))]);
  const details = { author: null, publisher: null, coverUrl: null, coverPhotoId: null, note: null };
  return addBook(context, {
    shelfId,
    siblingShelfIds: [],
    list: random.pickItem(['read', 'want'] as const),
    fields: { ...details, isbn, title: createText(input), tags: [createText(input)] },
  });
};

const logRandomReading = createActionOn(listLiveBooks, (context, bookId) =>
  logReading(context, { bookId }),
);

export const logManyReadings = createActionOn(listLiveBooks, (context, bookId) =>
  Array.from({ length: BULK_READING_COUNT }, () => logReading(context, { bookId })[0]),
);

export const deleteRandomBook = createActionOn(listLiveBooks, deleteBook);

const WEIGHTED_ACTIONS: [weight: number, UserAction][] = [
  [8, logRandomReading],
  [4, addRandomBook],
  [3, deleteRandomBook],
  [2, createActionOn(listVisibleReadings, deleteReading)],
  [
    3,
    createActionOn(listVisibleReadings, (context, readingId, input) =>
      editReading(context, { readingId, mood: 3, comment: createText(input) }),
    ),
  ],
  [
    2,
    createActionOn(listLiveBooks, (context, bookId, input) =>
      editBook(context, { bookId, fields: { title: createText(input) } }),
    ),
  ],
  [
    1,
    createActionOn(
      ({ library }) =>
        listRecords(library, 'book').filter((book) => book.deleted && !book.mergedIntoBookId),
      restoreBook,
    ),
  ],
  [
    1,
    createActionOn(listLiveBooks, (context, bookId, { shelfId, random }) =>
      addExternalCount(context, { shelfId, bookId, readingCount: 1 + random.getInteger(50) }),
    ),
  ],
  [
    1,
    createActionOn(
      (context, input) =>
        listLiveBooks(context, input).flatMap(({ id }) => listExternalCounts(context.library, id)),
      deleteExternalCount,
    ),
  ],
  [
    1,
    (context, input) =>
      editChild(context, {
        shelfId: input.shelfId,
        name: createText(input),
        birthday: null,
        accentColor: 'teal',
      }),
  ],
];

export function pickWeighted<Item>(random: Random, items: [weight: number, Item][]): Item {
  return random.pickItem(items.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
}

export function pickUserAction(random: Random): UserAction {
  return pickWeighted(random, WEIGHTED_ACTIONS);
}
