import { AxiosError } from 'axios';

import { MAX_COMMENT_LENGTH } from '@/domain/limits';
import { dismissNotice } from '@/sync/notices';
import { countPendingChanges } from '@/sync/selectors';

import { createFakeServer, type FakeServer } from '../../../dev/fakeServer/createFakeServer';
import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { replyWithError } from '../../sync/support/interceptors';
import { createTestFamily, type TestPhone } from '../../sync/support/TestPhone';

let server: FakeServer;
let owner: TestPhone;
let partner: TestPhone;
let bookId: string;

beforeEach(async () => {
  server = createFakeServer();
  ({ owner, partner, bookId } = await createTestFamily(server));
});

test.each([
  ['unreachable', 'offline'],
  ['serverError', 'failed'],
] as const)('the failure %s keeps the changes and shows %s', async (failure, phase) => {
  server.failure = failure;
  await owner.logReading(bookId);

  await owner.sync.syncNow();

  expect(owner.sync.status.getState().phase).toBe(phase);
  expect(countPendingChanges(owner.snapshot)).toBe(1);
});

test('a server error on one shelf does not block the next', async () => {
  await owner.logReading(bookId);
  await owner.addChild('Ren');
  owner.interceptNextSyncRequest(replyWithError(500, 'internal_error'));

  const { outcome } = await owner.sync.syncNow();

  expect(outcome).toBe('failed');
  expect(countPendingChanges(owner.snapshot)).toBe(1);
});

test('a poll that finds nothing writes nothing and never shows syncing', async () => {
  const { storage } = owner.services;
  const writeCount = storage.writes.length;
  const phases = new Set<string>();
  owner.sync.status.subscribe(({ phase }) => phases.add(phase));

  await owner.runSync();

  expect(storage.writes).toHaveLength(writeCount);
  expect([...phases]).toEqual(['idle']);
});

test('a page that could not be stored is downloaded again after a restart', async () => {
  await owner.logReading(bookId);
  await owner.runSync();
  partner.services.storage.isWriteFailing = true;
  await partner.runSync();
  partner.services.storage.isWriteFailing = false;

  await partner.restart();
  await partner.runSync();

  expect(partner.listVisibleReadings()).toHaveLength(1);
});

describe('notices', () => {
  beforeEach(() => {
    server.failure = 'forbidden';
  });

  test('a dismissed notice stays dismissed', async () => {
    await partner.logReading(bookId);
    await partner.runSync();

    await dismissNotice(partner.store, partner.notices[0].id);
    await partner.restart();

    expect(partner.notices).toEqual([]);
  });

  test('a notice for thousands of readings still fits in storage', async () => {
    const comment = 'あ'.repeat(MAX_COMMENT_LENGTH);
    const reading = Array.from({ length: 3_000 }, () => buildReading({ bookId, comment }));
    await partner.writeRecords({ reading });

    await partner.runSync();
    await partner.restart();

    expect(partner.notices).toMatchObject([
      {
        droppedReadingCount: 3_000,
        droppedReadingsText: expect.stringMatching(/…and [\d,]+ earlier readings$/),
      },
    ]);
  });
});

test('an upload that times out is retried in smaller pages', async () => {
  await owner.writeRecords({
    reading: Array.from({ length: 200 }, () => buildReading({ bookId })),
  });
  owner.interceptor = async (request, forward) => {
    if (request.url !== '/sync' || JSON.parse(request.data).changes.length <= 100) {
      return forward(request);
    }
    throw new AxiosError('timeout of 10000ms exceeded', AxiosError.ECONNABORTED, request);
  };

  await owner.sync.syncNow();
  await owner.sync.syncNow();

  expect(countPendingChanges(owner.snapshot)).toBe(0);
});
