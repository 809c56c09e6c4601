import { formatCount } from '@/domain/formatCount';
import type { SyncStatus } from '@/sync/syncStatus';

export interface SyncFacts {
  phase: SyncStatus['phase'];
  isOnline: boolean;
  /** Excludes rejected changes. */
  pendingCount: number;
  rejectedCount: number;
  hasSynced: boolean;
}

export interface SyncDescription {
  kind: 'current' | 'active' | 'offline' | 'problem';
  title: string;
  message: string;
}

export function describeSyncState(facts: SyncFacts): SyncDescription {
  const { phase, isOnline, pendingCount, rejectedCount, hasSynced } = facts;
  const hasPendingChanges = pendingCount > 0;
  const pendingTitle = `${formatCount(pendingCount, 'change')} waiting`;
  const safeHere = pendingCount === 1 ? 'It’s safe here' : 'They’re safe here';

  if (phase === 'updateRequired') {
    const message = 'Update Oncemore to keep sharing. Everything you log is safe here until then.';
    return { kind: 'problem', title: 'Update needed', message };
  }
  if (!isOnline) {
    const message = hasPendingChanges
      ? `${safeHere} and will send when you’re online.`
      : 'Keep logging. Changes will send when you’re online.';
    return { kind: 'offline', title: hasPendingChanges ? pendingTitle : 'You’re offline', message };
  }
  if (phase === 'offline' || phase === 'failed') {
    const message = hasPendingChanges
      ? `${safeHere}. We can’t connect right now and will keep trying.`
      : 'Everything is safe on this phone. We’ll keep trying.';
    return { kind: 'problem', title: hasPendingChanges ? pendingTitle : 'Can’t connect', message };
  }
  if (hasPendingChanges) {
    const title = `Sending ${formatCount(pendingCount, 'change')}`;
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
