import { ApiError } from '@/api/errors';
import { describeSyncState, type SyncFacts } from '@/features/sharing/describeSyncState';
import { describeRequestError } from '@/features/sharing/requestErrors';

const SYNCED: SyncFacts = {
  phase: 'idle',
  isOnline: true,
  pendingCount: 0,
  rejectedCount: 0,
  hasSynced: true,
};

test.each<[Partial<SyncFacts>, string]>([
  [{}, 'Up to date'],
  [{ hasSynced: false }, 'Catching up'],
  [{ phase: 'syncing' }, 'Catching up'],
  [{ pendingCount: 1 }, 'Sending 1 change'],
  [{ isOnline: false }, 'You’re offline'],
  [{ isOnline: false, pendingCount: 1200 }, '1,200 changes waiting'],
  [{ phase: 'failed' }, 'Can’t connect'],
  [{ phase: 'offline', pendingCount: 3 }, '3 changes waiting'],
  [{ phase: 'updateRequired', pendingCount: 3 }, 'Update needed'],
  [{ rejectedCount: 2 }, '2 changes not shared'],
])('the sync state %j is titled "%s"', (facts, expectedTitle) => {
  expect(describeSyncState({ ...SYNCED, ...facts }).title).toBe(expectedTitle);
});

test('a rate limit names its wait, rounded up to minutes', () => {
  const error = new ApiError(429, 'rate_limited', 'Too many requests.', 61_000);
  expect(describeRequestError(error)).toBe('Too many tries. Wait 2 minutes, then try again.');
});

test('the server’s technical message is not shown', () => {
  const error = new ApiError(400, 'invalid_request', 'body.code: too long', null);
  expect(describeRequestError(error)).not.toContain('body.code');
});
