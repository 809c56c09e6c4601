// SYNC_SEED_COUNT=1000 runs more seeds. SYNC_FIRST_SEED=123 SYNC_SEED_COUNT=1 repeats one.
import { listRecords } from '@/domain/library/library';
import { RECORD_TYPES } from '@/domain/records';
import { countPendingChanges } from '@/sync/selectors';

import type { FamilyModel } from './simulation/FamilyModel';
import { Simulation } from './simulation/Simulation';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import type { TestPhone } from './support/TestPhone';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const server = setUpTemporaryServer();

function indexById<Item extends { id: string }>(records: Item[]): Record<string, Item> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function getAllRecords({ library }: TestPhone) {
  return RECORD_TYPES.map((type) => indexById(listRecords(library, type)));
}

/** Every reading and external count has its last written value, once, under the right work. */
function expectModelEntries(phone: TestPhone, model: FamilyModel) {
  const describeEntry = (entry: { id: string; bookId: string | null }) => ({
    ...entry,
    bookId: entry.bookId && model.getWorkKey(entry.bookId),
    pending: false,
  });
  const visibleBookIds = phone.listVisibleBooks().map(({ id }) => id);
  for (const type of ['reading', 'externalCount'] as const) {
    const entries = listRecords(phone.library, type);
    const expectedEntries = model.listExpectedRecords(type);
    expect(indexById(entries.map(describeEntry))).toEqual(
      indexById(expectedEntries.map(describeEntry)),
    );
    expect(entries).toHaveLength(expectedEntries.length);

    const hiddenEntries = entries.filter(
      ({ deleted, bookId }) => !deleted && bookId !== null && !visibleBookIds.includes(bookId),
    );
    expect(hiddenEntries.filter(({ id }) => !model.mayBeHidden(id))).toEqual([]);
  }
}

/** Each ISBN has at most one visible book, and a work that nobody deleted has exactly one. */
function expectModelBooks(phone: TestPhone, model: FamilyModel) {
  const visibleBooks = phone.listVisibleBooks();
  const visibleKeys = visibleBooks.map(({ id }) => model.getWorkKey(id));
  expect([...new Set(visibleKeys)]).toEqual(visibleKeys);
  for (const book of model.listExpectedRecords('book')) {
    const workKey = model.getWorkKey(book.id);
    if (model.wasEverDeleted(workKey)) continue;
    expect(visibleKeys).toContain(workKey);
    if (book.isbn === null) expect(visibleBooks).toContainEqual({ ...book, pending: false });
  }
}

test.each(SEEDS)('three phones converge on the model with seed %i', async (seed) => {
  const simulation = new Simulation(server, seed);
  await simulation.run();

  const { model, phones } = simulation;
  const [owner] = phones;
  expectModelEntries(owner, model);
  expectModelBooks(owner, model);
  expect(listRecords(owner.library, 'child')).toMatchObject(model.listExpectedRecords('child'));
  phones.forEach((phone, phoneIndex) => {
    expect(getAllRecords(phone)).toEqual(getAllRecords(owner));
    expect(countPendingChanges(phone.snapshot)).toBe(0);
    const reportedCount = phone.notices.reduce(
      (sum, notice) => sum + (notice.kind === 'readOnly' ? notice.droppedReadingCount : 0),
      0,
    );
    expect(reportedCount).toBeGreaterThanOrEqual(model.countDroppedNewReadings(phoneIndex));
  });
});
