import { formatCount } from '@/domain/formatCount';
import type { SyncStatus } from '@/sync/syncStatus';

export interface SyncFacts {
  phase: SyncStatus['phase'];
  isOnline: boolean;
  /** Excludes rejected changes. */
  waitingCount: number;
  rejectedCount: number;
  hasSynced: boolean;
}

export interface SyncDescription {
  kind: 'current' | 'active' | 'offline' | 'problem';
  title: string;
  message: string;
}

export function describeSyncState(facts: SyncFacts): SyncDescription {
  const { phase, isOnline, waitingCount, rejectedCount, hasSynced } = facts;
  const isWaiting = waitingCount > 0;
  const waitingTitle = `${formatCount(waitingCount, 'change')} waiting`;
  const safeHere = waitingCount === 1 ? 'It’s safe here' : 'They’re safe here';

  if (phase === 'updateRequired') {
    const message = 'Update Oncemore to keep sharing. Everything you log is safe here until then.';
    return { kind: 'problem', title: 'Update needed', message };
  }
  if (!isOnline) {
    const message = isWaiting
      ? `${safeHere} and will send when you’re online.`
      : 'Keep logging. Changes will send when you’re online.';
    return { kind: 'offline', title: isWaiting ? waitingTitle : 'You’re offline', message };
  }
  if (phase === 'offline' || phase === 'failed') {
    const message = isWaiting
      ? `${safeHere}. We can’t connect right now and will keep trying.`
      : 'Everything is safe on this phone. We’ll keep trying.';
    return { kind: 'problem', title: isWaiting ? waitingTitle : 'Can’t connect', message };
  }
  if (isWaiting) {
    const title = `Sending ${formatCount(waitingCount, 'change')}`;
    return { kind: 'active', title, message: 'You can keep using the app.' };
  }
  if (phase === 'syncing' || !hasSynced) {
    return { kind: 'active', title: 'Catching up', message: 'Getting your family’s latest.' };
  }
  if (rejectedCount > 0) {
    const title = `${formatCount(rejectedCount, 'change')} not shared`;
    return { kind: 'problem', title, message: 'Everything else is up to date.' };
  }
  return { kind: 'current', title: 'Up to date', message: 'This phone has everyone’s changes.' };
}
