import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, type MockInstance, vi } from 'vitest';

import { createTemplateReportGenerator } from '../../dev/createTemplateReportGenerator.js';
import { purchases } from '../../src/billing/schema.js';
import type { PaidTier } from '../../src/billing/tiers.js';
import { HOUR_MS } from '../../src/clock.js';
import { generateReportJob } from '../../src/reports/generateReportJob.js';
import type { ReportGenerator } from '../../src/reports/ReportGenerator.js';
import { scheduleReportsJob } from '../../src/reports/scheduleReports.js';
import { buyPass, createDevelopmentToken, submitPurchase } from '../billing/requests.js';
import { createTestAccount, createTestMember, type TestAccount } from '../support/accounts.js';
import { createTestApp, type TestApp } from '../support/createTestApp.js';
import { insertBook, insertReadings, insertShelf, type TestBook } from './insertRecords.js';

// Retries are due by the database's clock too, so the test clock must be in its future.
const NOW = '2090-01-10T12:00:00Z';
const DECEMBER = '2089-12-15T12:00:00Z';
const JANUARY = '2090-01-05T12:00:00Z';

let app: TestApp;
let owner: TestAccount;
let generateReport: MockInstance<ReportGenerator['generateReport']>;

beforeEach(async () => {
  const generator = createTemplateReportGenerator();
  generateReport = vi.spyOn(generator, 'generateReport');
  app = await createTestApp({ overrideDependencies: () => ({ reports: { generator } }) });
  app.clock.set(NOW);
  owner = await createTestAccount(app);
});

afterEach(() => app.close());

async function createShelf(instants: string[], timeZone?: string): Promise<TestBook> {
  const book = await insertBook(app, await insertShelf(app, owner, timeZone));
  await insertReadings(app, book, instants);
  return book;
}

async function buyLongPass(tier: PaidTier) {
  await buyPass(app, owner, tier);
  await app.database.update(purchases).set({ accessEndsAt: new Date('2095-01-01') });
}

async function runJobsAt(instant: string) {
  app.clock.set(instant);
  await scheduleReportsJob.run(app.dependencies);
  await app.runDueJobs();
}

async function listReports(account = owner) {
  const response = await app.request.get('/reports').set(account.headers).expect(200);
  return response.body.reports as { id: string; month: string; status: string }[];
}

async function getStatuses(account = owner) {
  const reports = await listReports(account);
  return Object.fromEntries(reports.map(({ month, status }) => [month, status]));
}

describe('eligibility', () => {
  it("queues last month's report as soon as gold is bought", async () => {
    await createShelf(['2089-11-15T12:00:00Z', DECEMBER, JANUARY]);

    await buyPass(app, owner, 'gold');

    expect(await getStatuses()).toEqual({ '2089-12': 'preparing' });
  });

  it("writes the report from the shelf's figures", async () => {
    const book = await createShelf([DECEMBER, DECEMBER]);
    await buyPass(app, owner, 'gold');

    await app.runDueJobs();

    expect(await listReports()).toMatchObject([
      {
        status: 'ready',
        shelfId: book.shelfId,
        summary: 'You read to Hana 2 times in December.',
        highlights: [{ bookId: book.id }],
        statistics: { totals: { readingCount: 2, bookCount: 1, dayCount: 1 } },
      },
    ]);
  });

  it('covers the 12 months before a platinum purchase', async () => {
    await createShelf(['2088-12-31T12:00:00Z', '2089-01-01T12:00:00Z']);
    await buyPass(app, owner, 'platinum');

    await runJobsAt(NOW);

    const reports = await listReports();
    expect(reports).toHaveLength(12);
    expect(reports.at(-1)).toMatchObject({ month: '2089-01', status: 'ready' });
  });

  it('writes no report for silver', async () => {
    await createShelf([DECEMBER]);
    await buyPass(app, owner, 'silver');

    await runJobsAt(NOW);

    expect(await listReports()).toEqual([]);
  });

  it("lets every member read a report that one member's pass covers", async () => {
    const { shelfId } = await createShelf([DECEMBER]);
    await buyPass(app, await createTestMember(app, shelfId, 'supporter'), 'gold');

    await app.runDueJobs();

    expect(await getStatuses(owner)).toEqual({ '2089-12': 'ready' });
  });

  it('shows nothing to an account that is not a member', async () => {
    await createShelf([DECEMBER]);
    await buyPass(app, owner, 'gold');

    expect(await listReports(await createTestAccount(app))).toEqual([]);
  });

  it('keeps past reports and writes no more after the pass expires', async () => {
    await createShelf([DECEMBER, JANUARY]);
    await buyPass(app, owner, 'gold');
    await runJobsAt('2090-01-20T12:00:00Z');
    await app.request.post('/dev/passes/expire').send({ userId: owner.userId });

    await runJobsAt('2090-02-01T00:00:00Z');

    expect(await getStatuses()).toEqual({ '2089-12': 'ready' });
  });

  it('writes no report for a child who was added after the pass expired', async () => {
    await buyPass(app, owner, 'platinum');
    app.clock.set('2090-03-10T12:00:00Z');
    await createShelf([DECEMBER]);

    await runJobsAt('2090-03-10T12:15:00Z');

    expect(await listReports()).toEqual([]);
  });

  it('covers a pass that moves here from the move on, not from its purchase', async () => {
    await createShelf([DECEMBER]);
    const buyer = await createTestAccount(app);
    const purchase = { store: 'apple', token: createDevelopmentToken(buyer, 'gold') } as const;
    await submitPurchase(app, buyer, purchase);
    app.clock.set('2090-04-10T12:00:00Z');

    await submitPurchase(app, owner, { ...purchase, isRestore: true });

    expect(await getStatuses()).toEqual({ '2090-03': 'empty' });
  });

  it('marks a month without readings as empty and does not call the model', async () => {
    await createShelf([JANUARY]);
    await buyPass(app, owner, 'gold');

    await runJobsAt(NOW);

    expect(await getStatuses()).toEqual({ '2089-12': 'empty' });
    expect(generateReport).not.toHaveBeenCalled();
  });

  it('writes the report of an empty month once its readings arrive', async () => {
    const book = await createShelf([JANUARY]);
    await buyPass(app, owner, 'gold');
    await insertReadings(app, book, [DECEMBER]);

    await runJobsAt(NOW);

    expect(await getStatuses()).toEqual({ '2089-12': 'ready' });
  });
});

describe('schedule', () => {
  it.each([
    ['Asia/Tokyo', '2090-01-31T14:45:00Z', '2090-01-31T15:00:00Z'],
    ['America/Los_Angeles', '2090-02-01T07:45:00Z', '2090-02-01T08:00:00Z'],
    ['Unknown/Zone', '2090-01-31T23:45:00Z', '2090-02-01T00:00:00Z'],
  ])('writes the report at midnight on the 1st in %s', async (timeZone, before, midnight) => {
    await createShelf([JANUARY], timeZone);
    await buyPass(app, owner, 'gold');

    await runJobsAt(before);
    expect(await getStatuses()).not.toHaveProperty('2090-01');

    await runJobsAt(midnight);
    expect(await getStatuses()).toHaveProperty('2090-01', 'ready');
  });

  it('catches up on every month after downtime', async () => {
    await createShelf([DECEMBER, JANUARY, '2090-03-15T12:00:00Z']);
    await buyLongPass('gold');

    await runJobsAt('2090-04-03T12:00:00Z');

    expect(await getStatuses()).toEqual({
      '2090-03': 'ready',
      '2090-02': 'empty',
      '2090-01': 'ready',
      '2089-12': 'ready',
    });
  });

  it('catches up on a month that was due before the pass expired', async () => {
    await createShelf([JANUARY, '2090-02-05T12:00:00Z']);
    await buyPass(app, owner, 'gold');

    await runJobsAt('2090-03-03T12:00:00Z');

    expect(await getStatuses()).toEqual({ '2090-01': 'ready', '2089-12': 'empty' });
  });

  it('writes each report once when two workers run at the same time', async () => {
    await buyLongPass('gold');
    for (let index = 0; index < 8; index += 1) await createShelf([DECEMBER]);

    await Promise.all([runJobsAt(NOW), runJobsAt(NOW)]);
    await runJobsAt(NOW);

    expect((await listReports()).map((report) => report.status)).toEqual(Array(8).fill('ready'));
    expect(generateReport).toHaveBeenCalledTimes(8);
  });

  it("writes a new member's report before the backlog", async () => {
    await buyLongPass('gold');
    await createShelf([DECEMBER]);
    await scheduleReportsJob.run(app.dependencies);
    owner = await createTestAccount(app);
    await createShelf([DECEMBER, DECEMBER]);
    await buyPass(app, owner, 'gold');

    await app.runDueJobs();

    const readingCounts = generateReport.mock.calls.map(([{ totals }]) => totals.readingCount);
    expect(readingCounts).toEqual([2, 1]);
  });
});

describe('failures', () => {
  beforeEach(async () => {
    await createShelf([DECEMBER]);
    await buyPass(app, owner, 'gold');
  });

  async function runHourlyJobs(hourCount: number) {
    for (let hour = 0; hour < hourCount; hour += 1) {
      await app.runDueJobs();
      app.clock.advance(HOUR_MS);
    }
  }

  it('retries three times over 24 hours and then marks the report as failed', async () => {
    const attemptHours: number[] = [];
    generateReport.mockImplementation(() => {
      attemptHours.push((app.clock.now().getTime() - Date.parse(NOW)) / HOUR_MS);
      return Promise.reject(new DOMException('Timed out', 'TimeoutError'));
    });

    await runHourlyJobs(26);
    await runJobsAt('2090-01-20T12:00:00Z');

    expect(attemptHours).toEqual([0, 1, 6, 24]);
    expect(await getStatuses()).toEqual({ '2089-12': 'failed' });
  });

  it('discards text with an invented number and keeps the text of the retry', async () => {
    const text = { summary: 'You read 400 times.', highlights: [], suggestions: [] };
    generateReport.mockResolvedValueOnce(text);

    await runHourlyJobs(2);

    expect(await listReports()).toMatchObject([{ summary: 'You read to Hana once in December.' }]);
  });

  it('queues one retry when two workers fail the same attempt', async () => {
    generateReport.mockRejectedValue(new Error('Overloaded'));
    const [report] = await listReports();
    const runAttempt = () =>
      generateReportJob.run(app.dependencies, { reportId: report?.id, attempt: 1 });

    await Promise.all([runAttempt(), runAttempt()]);

    const { rows } = await app.database.execute(
      sql`select from graphile_worker.jobs where run_at > ${NOW}`,
    );
    expect(rows).toHaveLength(1);
  });
});
