import { countPendingChanges } from '@/sync/selectors';

import { createFakeServer, type FakeServer } from '../../../dev/fakeServer/createFakeServer';
import { createReplyAdapter } from '../../../dev/standIns/httpAdapters';
import { createTestFamily, type TestPhone } from '../../sync/support/TestPhone';

let server: FakeServer;
let owner: TestPhone;
let partner: TestPhone;
let bookId: string;
let stopScheduler: () => void;
/** The start of each of the owner's runs, in milliseconds since the start of the test. */
let runTimes: number[];

const advanceTime = jest.advanceTimersByTimeAsync;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  server = createFakeServer();
  ({ owner, partner, bookId } = await createTestFamily(server));
  stopScheduler = owner.sync.startScheduler();
  await advanceTime(0);
  runTimes = [];
  owner.httpClient.interceptors.request.use((request) => {
    if (request.url === '/shelves') runTimes.push(Date.now());
    return request;
  });
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function countPartnerReadings(): Promise<number> {
  await partner.runSync();
  return partner.listVisibleReadings().length;
}

describe('rule 14: schedule', () => {
  test('changes within a second are sent in one run, 1 s after the first', async () => {
    await owner.logReading(bookId);
    await advanceTime(600);
    await owner.logReading(bookId);
    await advanceTime(10_000);

    expect(runTimes).toEqual([1_000]);
    expect(await countPartnerReadings()).toBe(2);
  });

  test('it polls every 15 s in the foreground', async () => {
    await partner.logReading(bookId);
    await partner.runSync();

    await advanceTime(31_000);

    expect(runTimes).toEqual([15_000, 30_000]);
    expect(owner.listVisibleReadings()).toHaveLength(1);
  });

  test('it pauses in the background and syncs on foreground', async () => {
    owner.sync.setForeground(false);
    await advanceTime(60_000);

    owner.sync.setForeground(true);
    await advanceTime(0);

    expect(runTimes).toEqual([60_000]);
  });

  test('a waiting change is sent when the app goes to the background', async () => {
    await owner.logReading(bookId);

    owner.sync.setForeground(false);
    await advanceTime(0);

    expect(await countPartnerReadings()).toBe(1);
  });

  test('a change from a week offline is sent on reconnect', async () => {
    owner.services.network.setOnline(false);
    await owner.logReading(bookId);
    await advanceTime(7 * 24 * 60 * 60 * 1000);

    owner.services.network.setOnline(true);
    await advanceTime(0);

    expect(await countPartnerReadings()).toBe(1);
  });

  test('callers during a run share one further run', async () => {
    server.delayMs = 500;
    void owner.sync.syncNow();
    await advanceTime(100);

    void owner.sync.syncNow();
    void owner.sync.syncNow();
    await advanceTime(5_000);

    expect(runTimes).toEqual([0, 500]);
  });

  test('a request times out after 10 s and its changes stay', async () => {
    server.delayMs = 60_000;
    await owner.logReading(bookId);

    await advanceTime(1_000 + 10_000);

    expect(owner.sync.status.getState().phase).toBe('offline');
    expect(countPendingChanges(owner.snapshot)).toBe(1);
  });

  test.each([
    [1, [0, 2_000, 6_000, 14_000]],
    [0, [0, 1_000, 3_000, 7_000]],
  ])('failures back off exponentially with jitter %i', async (jitter, expectedTimes) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    server.failure = 'serverError';

    await owner.sync.syncNow();
    await advanceTime(14_000);

    expect(runTimes).toEqual(expectedTimes);
  });

  test('a success ends the backoff', async () => {
    server.failure = 'unreachable';
    await owner.sync.syncNow();
    server.failure = null;

    await advanceTime(17_000);

    expect(runTimes).toEqual([0, 2_000, 17_000]);
  });

  test.each([
    { 'retry-after': '60' },
    { 'retry-after': 'Mon, 15 Jun 2026 12:01:00 GMT', date: 'Mon, 15 Jun 2026 12:00:00 GMT' },
  ])('nothing is sent before %j', async (headers) => {
    owner.interceptor = createReplyAdapter(() => ({ status: 503, headers }));
    await owner.sync.syncNow();
    owner.interceptor = null;

    await owner.logReading(bookId);
    await owner.sync.syncNow();
    await advanceTime(62_000);

    expect(runTimes).toEqual([0, 62_000]);
  });

  test('a new child is uploaded without waiting for a poll', async () => {
    await owner.addChild('Ren');

    await advanceTime(1_000);

    expect(server.database.shelves.size).toBe(2);
  });

  test('nothing is sent after signing out', async () => {
    await owner.sync.signOut();
    await owner.logReading(bookId);

    await advanceTime(60_000);

    expect(runTimes).toEqual([]);
  });

  test('a stopped scheduler leaves no timer', async () => {
    await owner.logReading(bookId);

    stopScheduler();

    expect(jest.getTimerCount()).toBe(0);
  });
});
