import { getPhoneTimeZone } from '@/domain/calendarDate';
import { getEarliestUpdatedAt } from '@/domain/commands/applyChanges';
import { findRecord, updateLibrary } from '@/domain/library/library';

import { listUnsentChanges } from './rejections';
import type { ShelfRun } from './transferShelf';

/**
 * Adds the phone's time zone to an owner's upload. It never causes an upload, so two idle phones
 * in different zones do not overwrite each other.
 */
export async function updateShelfTimeZone({ store, status, shelfId }: ShelfRun): Promise<void> {
  const { library, documents } = store.getState();
  const shelf = findRecord(library, 'shelf', shelfId);
  const timeZone = getPhoneTimeZone();
  if (!shelf || shelf.timeZone === timeZone) return;
  if (listUnsentChanges(library, shelfId, status.getState().rejections).length === 0) return;
  // This version loses to a partner's newer `sortMode`. The next upload then sets the zone.
  const record = { ...shelf, timeZone, updatedAt: getEarliestUpdatedAt(shelf), pending: true };
  await store.writeSnapshot(() => ({
    library: updateLibrary(library, { shelf: [record] }),
    documents,
  }));
}
