import type { AxiosInstance } from 'axios';

import { fetchMembers, type MemberList } from '@/api/sharing';
import type { RecordChange } from '@/domain/recordChange';
import type { LibraryStore } from '@/state/libraryStore';
import { memberNamesDocument } from '@/state/sharingDocuments';
import { readDocument } from '@/storage/snapshot';

/** Stores the display names of a shelf's current and former members. */
export async function saveMemberNames(store: LibraryStore, list: MemberList): Promise<void> {
  const names = readDocument(store.getState(), memberNamesDocument);
  const changedNames = [...list.members, ...list.formerMembers]
    .filter(({ userId, displayName }) => names[userId] !== displayName)
    .map(({ userId, displayName }) => [userId, displayName] as const);
  if (changedNames.length === 0) return;
  await store.writeDocument(memberNamesDocument, () => ({
    ...names,
    ...Object.fromEntries(changedNames),
  }));
}

export interface MemberNameRefresher {
  noteReceivedChanges(shelfId: string, changes: readonly RecordChange[]): void;
  refreshIfStale(shelfId: string, signal: AbortSignal): Promise<void>;
}

/** Fetches a shelf's names once after launch, and again when a reading has an unknown author. */
export function createMemberNameRefresher(
  store: LibraryStore,
  httpClient: AxiosInstance,
): MemberNameRefresher {
  const freshShelfIds = new Set<string>();
  return {
    noteReceivedChanges(shelfId, changes) {
      const names = readDocument(store.getState(), memberNamesDocument);
      const hasUnknownAuthor = changes.some(
        ({ recordType, record }) =>
          recordType === 'reading' && record.createdBy !== null && !(record.createdBy in names),
      );
      if (hasUnknownAuthor) freshShelfIds.delete(shelfId);
    },
    async refreshIfStale(shelfId, signal) {
      if (freshShelfIds.has(shelfId)) return;
      // The records are synced, so a failure here does not fail the run. The next run retries.
      const list = await fetchMembers(httpClient, shelfId, signal).catch(() => null);
      if (list === null) return;
      await saveMemberNames(store, list);
      freshShelfIds.add(shelfId);
    },
  };
}
