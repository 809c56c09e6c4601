import type { Library } from '@/domain/library/library';

import type { Exchange } from './applyExchanges';
import {
  findChild,
  getChangeKey,
  isCurrentVersion,
  listPendingChanges,
  type LocalChange,
} from './localChanges';
import type { RejectedChange } from './syncStatus';

export function isShelfOrChild({ recordType }: LocalChange): boolean {
  return recordType === 'child' || recordType === 'shelf';
}

/** Lists the pending changes to send. Of a deleted child, that is only the deletion. */
export function listUnsentChanges(
  library: Library,
  shelfId: string,
  rejections: readonly RejectedChange[],
): LocalChange[] {
  const rejectedRecords = new Set<object>(rejections.map(({ change }) => change.record));
  const changes = listPendingChanges(library, shelfId).filter(
    ({ record }) => !rejectedRecords.has(record),
  );
  return findChild(library, shelfId)?.deleted ? changes.filter(isShelfOrChild) : changes;
}

function listNewRejections(shelfId: string, { sentChanges, response }: Exchange): RejectedChange[] {
  if (response.rejections.length === 0) return [];
  const sentByKey = new Map(sentChanges.map((change) => [getChangeKey(change), change]));
  return response.rejections.flatMap(({ recordType, id, code, message }) => {
    const change = sentByKey.get(getChangeKey({ recordType, record: { id } }));
    return change ? { shelfId, change, code, message } : [];
  });
}

/** Adds the rejections of `exchanges`, and removes those whose book the server has by now. */
export function updateRejections(
  rejections: readonly RejectedChange[],
  library: Library,
  shelfId: string,
  exchanges: readonly Exchange[],
): RejectedChange[] {
  const storedBookIds = new Set<string | null>();
  for (const { sentChanges, response } of exchanges) {
    const rejectedIds = new Set(response.rejections.map(({ id }) => id));
    for (const { recordType, record } of [...sentChanges, ...response.changes]) {
      if (recordType === 'book' && !rejectedIds.has(record.id)) storedBookIds.add(record.id);
    }
  }
  const keptRejections = rejections.filter(
    ({ code, change: { record } }) =>
      !(code === 'missing_parent' && 'bookId' in record && storedBookIds.has(record.bookId)),
  );
  const newRejections = exchanges.flatMap((exchange) => listNewRejections(shelfId, exchange));
  return [...keptRejections, ...newRejections].filter(({ change }) =>
    isCurrentVersion(library, change),
  );
}
