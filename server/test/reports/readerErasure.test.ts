import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTemplateReportGenerator } from '../../dev/createTemplateReportGenerator.js';
import { monthlyReports, type ReportContent } from '../../src/reports/schema.js';
import { buyPass } from '../billing/requests.js';
import { createTestAccount, createTestMember, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { insertBook, insertReadings, insertShelf } from './insertRecords.js';
import { sampleStatistics } from './sampleStatistics.js';

const DECEMBER = '2026-12-15T12:00:00Z';

const generateReport = vi.fn(createTemplateReportGenerator().generateReport);
const app = await createTestApp({
  overrideDependencies: () => ({ reports: { generator: { generateReport } } }),
});
afterAll(app.close);

let owner: TestAccount;
let grandma: TestAccount;
let shelfId: string;

beforeEach(async () => {
  app.clock.set('2027-01-10T12:00:00Z');
  owner = await createTestAccount(app, 'Mom');
  shelfId = await insertShelf(app, owner);
  grandma = await createTestMember(app, shelfId, 'partner', 'Grandma');
});

function deleteAccount({ headers }: TestAccount) {
  return app.request.delete('/accounts/current').set(headers).expect(204);
}

async function getReport(): Promise<ReportContent> {
  return (await app.request.get('/reports').set(owner.headers)).body.reports[0];
}

async function listReaderNames() {
  return (await getReport()).statistics.readers.map(({ displayName }) => displayName);
}

describe('a report with two readers', () => {
  beforeEach(async () => {
    const book = await insertBook(app, shelfId);
    await insertReadings(app, book, [DECEMBER, DECEMBER], { createdBy: owner.userId });
    await insertReadings(app, book, [DECEMBER], { createdBy: grandma.userId });
    await buyPass(app, owner, 'gold');
  });

  it('loses the name of a deleted account and keeps its readings', async () => {
    await app.runDueJobs();

    await deleteAccount(grandma);

    expect((await getReport()).statistics).toMatchObject({
      readers: [{ displayName: 'Mom' }],
      totals: { readingCount: 3 },
    });
  });

  it('loses the earlier name of a renamed account', async () => {
    await app.runDueJobs();
    const rename = app.request.patch('/accounts/current').set(grandma.headers);
    await rename.send({ displayName: 'Nana' }).expect(200);

    await deleteAccount(grandma);

    expect(await listReaderNames()).toEqual(['Mom']);
  });

  it('loses the name of an account that had left the shelf', async () => {
    await app.runDueJobs();
    const member = { shelfId, userId: grandma.userId };
    await app.request.delete('/members').query(member).set(grandma.headers).expect(204);

    await deleteAccount(grandma);

    expect(await listReaderNames()).toEqual(['Mom']);
  });

  it('keeps a reader who has the name of the deleted account', async () => {
    await app.runDueJobs();

    await deleteAccount(await createTestMember(app, shelfId, 'partner', 'Grandma'));

    expect(await listReaderNames()).toEqual(['Mom', 'Grandma']);
  });

  it('omits an account that is deleted while the model is writing', async () => {
    generateReport.mockImplementationOnce(async () => {
      await deleteAccount(grandma);
      return { summary: 'A good month.', highlights: [], suggestions: [] };
    });

    await app.runDueJobs();

    expect(await listReaderNames()).toEqual(['Mom']);
  });
});

describe('a report that version 1.0.0 wrote', () => {
  beforeEach(async () => {
    const readers = ['Mom', 'Grandma'].map((displayName) => ({ displayName, readingCount: 9 }));
    await app.database.insert(monthlyReports).values({
      shelfId,
      month: sampleStatistics.month,
      timeZone: 'UTC',
      status: 'ready',
      createdAt: app.clock.now(),
      content: {
        summary: 'Mom and Grandma read 9 times each.',
        highlights: [{ bookId: null, text: 'It was Grandma’s pick.' }],
        suggestions: [{ bookId: null, text: 'Recommended by Grandma, and still waiting.' }],
        statistics: { ...sampleStatistics, readers },
      },
    });
    await deleteAccount(grandma);
  });

  it('loses the reader with the name of the deleted account', async () => {
    expect(await listReaderNames()).toEqual(['Mom']);
  });

  it('loses that name in its text', async () => {
    expect(await getReport()).toMatchObject({
      summary: 'Mom and a family member read 9 times each.',
      highlights: [{ text: 'It was a family member’s pick.' }],
    });
  });

  it("keeps a book's note that contains the name", async () => {
    expect((await getReport()).suggestions).toMatchObject([
      { text: 'Recommended by Grandma, and still waiting.' },
    ]);
  });
});
