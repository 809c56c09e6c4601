import { addDays } from 'date-fns/addDays';

import { createAccount } from '@/api/accounts';
import { createHttpClient } from '@/api/httpClient';
import { type AssignableRole, createInvite } from '@/api/sharing';
import { sendSyncRequest } from '@/api/sync';
import type { Services } from '@/services/Services';
import { listPendingChanges, removePendingFlag } from '@/sync/localChanges';

import { buildBook, buildChild, buildReading, buildShelf, buildSnapshot } from './recordBuilders';
import { SAMPLE_BOOKS } from './sampleBooks';

/** Creates the account "Alex" with a shelf for Mio, and returns the code of an invite to it. */
export async function createSampleInvite(
  { serverUrl, httpAdapter, tokenStore, getNow }: Services,
  role: AssignableRole,
): Promise<string> {
  const client = createHttpClient({ serverUrl, httpAdapter, tokenStore });
  const { token, userId } = await createAccount(client, { displayName: 'Alex' });
  client.defaults.headers.common.Authorization = `Bearer ${token}`;

  const child = buildChild({ name: 'Mio', accentColor: 'rose' });
  const shelf = buildShelf({ childId: child.id });
  const books = SAMPLE_BOOKS.map(({ readingCount, ...fields }) =>
    buildBook({ ...fields, shelfId: shelf.id }),
  );
  const readings = books.map((book, index) => {
    const readAt = addDays(getNow(), -index).toISOString();
    return buildReading({ bookId: book.id, readAt, createdBy: userId });
  });
  const records = { child: [child], shelf: [shelf], book: books, reading: readings };
  const changes = listPendingChanges(buildSnapshot(records).library, shelf.id).map(
    removePendingFlag,
  );

  await sendSyncRequest(client, { shelfId: shelf.id, cursor: null, changes });
  return (await createInvite(client, { shelfIds: [shelf.id], role })).code;
}
