import { deleteBook } from '@/domain/commands/bookCommands';
import { addGoal } from '@/domain/commands/goalCommands';
import { listGoalsWithProgress } from '@/domain/goals/goalProgress';

import { loseResponse, runInFlight } from './support/interceptors';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';
import { createTestFamily, syncInOrder, type TestPhone } from './support/TestPhone';

const ISBN = '9784000000001';

const server = setUpTemporaryServer();

let owner: TestPhone;
let partner: TestPhone;
let shelfId: string;
let bookId: string;

beforeEach(async () => {
  ({ owner, partner, shelfId, bookId } = await createTestFamily(server));
});

function listTitles(phone: TestPhone): string[] {
  return phone.listVisibleBooks().map(({ title }) => title);
}

describe('rule 4: conflicts', () => {
  test('the later edit wins, whichever phone syncs last', async () => {
    owner.advanceClock(2_000);
    partner.advanceClock(1_000);
    await owner.renameBook(bookId, 'Later');
    await partner.renameBook(bookId, 'Earlier');

    await syncInOrder(owner, partner, owner);

    expect([listTitles(owner), listTitles(partner)]).toEqual([['Later'], ['Later']]);
  });

  test('a resend after a lost response doubles nothing', async () => {
    await owner.logReading(bookId);
    owner.interceptNextSyncRequest(loseResponse);
    await owner.sync.syncNow();

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1);
  });
});

test('rule 5: an edit on a slow clock beats the version that it was made from', async () => {
  partner.advanceClock(-365 * 24 * 60 * 60 * 1000);

  await partner.renameBook(bookId, 'Edited');
  await syncInOrder(partner, owner);

  expect(listTitles(owner)).toEqual(['Edited']);
});

test('rule 6: an edit during a request stays pending and is sent next', async () => {
  await owner.renameBook(bookId, 'First');
  owner.interceptNextSyncRequest(runInFlight(() => owner.renameBook(bookId, 'Second')));

  await syncInOrder(owner, partner);

  expect([listTitles(owner), listTitles(partner)]).toEqual([['Second'], ['Second']]);
});

describe('rule 7: the same ISBN from two phones', () => {
  let ownersBookId: string;
  let partnersBookId: string;

  beforeEach(async () => {
    ownersBookId = await owner.addBook(shelfId, { isbn: ISBN });
    partnersBookId = await partner.addBook(shelfId, { isbn: ISBN });
  });

  test('both phones end with one book and both readings', async () => {
    await owner.logReading(ownersBookId);
    await partner.logReading(partnersBookId);

    await syncInOrder(owner, partner, owner);

    for (const phone of [owner, partner]) {
      expect(phone.listVisibleBooks().filter(({ isbn }) => isbn === ISBN)).toHaveLength(1);
      expect(phone.listVisibleReadings()).toHaveLength(2);
    }
  });

  test('a reading logged during the merge stays visible offline', async () => {
    await owner.runSync();
    partner.interceptNextSyncRequest(
      runInFlight(async () => {
        await partner.logReading(partnersBookId);
        partner.services.network.setOnline(false);
      }),
    );

    await partner.sync.syncNow();

    expect(partner.listVisibleReadings()).toMatchObject([{ bookId: ownersBookId, pending: true }]);
  });
});

describe('rule 8: a deletion against an unseen reading', () => {
  test.each(['deletion', 'reading'])('the book stays when the %s syncs first', async (first) => {
    await owner.store.executeCommand(deleteBook, bookId);
    await partner.logReading(bookId);

    const phones = first === 'deletion' ? [owner, partner] : [partner, owner];
    await syncInOrder(...phones, ...phones);

    expect(owner.listVisibleReadings()).toHaveLength(1);
    expect(partner.listVisibleReadings()).toHaveLength(1);
  });

  test('the book stays when it is deleted while the reading downloads', async () => {
    await partner.logReading(bookId);
    await partner.runSync();
    owner.interceptNextSyncRequest(
      runInFlight(() => owner.store.executeCommand(deleteBook, bookId)),
    );

    await syncInOrder(owner, partner);

    expect(partner.listVisibleReadings()).toHaveLength(1);
  });

  test('a deletion after the reading has arrived holds', async () => {
    await partner.logReading(bookId);
    await syncInOrder(partner, owner);

    await owner.store.executeCommand(deleteBook, bookId);
    await syncInOrder(owner, partner);

    expect(partner.listVisibleBooks()).toEqual([]);
  });
});

test('rule 9: of two active goals, both phones show the one created last', async () => {
  const goal = { shelfId, startDate: '2026-06-01', deadline: '2026-12-31' };
  partner.advanceClock(1_000);
  await partner.store.executeCommand(addGoal, { ...goal, target: 200 });
  await owner.store.executeCommand(addGoal, { ...goal, target: 100 });

  await syncInOrder(partner, owner, partner);

  for (const { library, services } of [owner, partner]) {
    expect(listGoalsWithProgress(library, shelfId, services.clock.now)).toMatchObject([
      { goal: { target: 200 }, status: 'active' },
      { goal: { target: 100 }, status: 'replaced' },
    ]);
  }
});
