import { accountDocument } from '@/state/sharingDocuments';
import { readDocument, type Snapshot, type StoredDocument } from '@/storage/snapshot';

export interface PhotoLimitNotice {
  accountId: string;
  isDismissed: boolean;
}

/** Set while photos stay on this phone because the account is at its limit. */
export const photoLimitDocument: StoredDocument<PhotoLimitNotice | null> = {
  name: 'photoLimit',
  defaultValue: null,
};

/** The photos on this phone that the server could not decode. They are not sent again. */
export const rejectedPhotoIdsDocument: StoredDocument<readonly string[]> = {
  name: 'rejectedPhotoIds',
  defaultValue: [],
};

/** The notice of the signed-in account, or null. */
export function findPhotoLimitNotice(snapshot: Snapshot): PhotoLimitNotice | null {
  const notice = readDocument(snapshot, photoLimitDocument);
  return notice?.accountId === readDocument(snapshot, accountDocument)?.userId ? notice : null;
}
