import { randomUUID } from 'node:crypto';

import {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createHttpClient } from '@/api/httpClient';
import { type AssignableRole, createInvite } from '@/api/sharing';
import { getPhoneTimeZone } from '@/domain/calendarDate';
import { addBook, type BookFields, editBook } from '@/domain/commands/bookCommands';
import { addChild } from '@/domain/commands/childCommands';
import { logReading, type ReadingInput } from '@/domain/commands/readingCommands';
import { createDateFormatter } from '@/domain/dateFormatter';
import { type Library, type LocalRecordLists, updateLibrary } from '@/domain/library/library';
import { listBooks, listChildShelves, listReadings } from '@/domain/library/queries';
import type { Book, Reading } from '@/domain/records';
import { createLibraryStore, type LibraryStore } from '@/state/libraryStore';
import { recoverStorage } from '@/state/recoverStorage';
import { accountDocument } from '@/state/sharingDocuments';
import { loadSnapshot } from '@/storage/loadSnapshot';
import { EMPTY_SNAPSHOT, readDocument, type Snapshot } from '@/storage/snapshot';
import { type SyncNotice, syncNoticesDocument } from '@/sync/notices';
import { createSyncService, type SyncService } from '@/sync/syncService';

import { createFakeServices } from '../../fakes/createFakeServices';
import { loadStoredSnapshot } from '../../unit/createTestStore';

/** A server process, or the adapter of the fake server. */
export type TestServer = { url: string } | { adapter: AxiosAdapter };

export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: AxiosAdapter,
) => Promise<AxiosResponse>;

const dateFormatter = createDateFormatter({ regionCode: 'US', uses24HourClock: false });

const DEFAULT_BOOK_FIELDS: BookFields = {
  isbn: null,
  title: 'Sample Book',
  author: null,
  publisher: null,
  coverUrl: null,
  coverPhotoId: null,
  tags: [],
  note: null,
};

/** The app's store and sync service on fake phone services. It syncs only when a test asks. */
export class TestPhone {
  readonly services = createFakeServices();
  readonly httpClient: AxiosInstance;
  store!: LibraryStore;
  sync!: SyncService;
  /** Receives each request while it is set. */
  interceptor: Interceptor | null = null;

  constructor(
    server: TestServer,
    private readonly createId: () => string = randomUUID,
  ) {
    const forward = 'url' in server ? getAdapter('http') : server.adapter;
    if ('url' in server) this.services.serverUrl = server.url;
    this.services.http.serverAdapter = (request) =>
      this.interceptor ? this.interceptor(request, forward) : forward(request);
    this.httpClient = createHttpClient(this.services);
    this.launch(EMPTY_SNAPSHOT);
  }

  private launch(snapshot: Snapshot): void {
    const { services, httpClient, createId } = this;
    this.store = createLibraryStore({ ...services, createId, dateFormatter }, snapshot);
    this.sync = createSyncService(
      { services, httpClient, dateFormatter, store: this.store },
      createId,
    );
  }

  async restart(): Promise<void> {
    this.launch(await loadStoredSnapshot(this.services.storage));
  }

  /** Corrupts one storage value, continues with the readable ones and restarts. */
  async recoverFromCorruptValue(key: string): Promise<void> {
    await this.services.storage.setMany({ [key]: '[{"id' });
    const result = await loadSnapshot(this.services.storage);
    if (result.status !== 'corrupt') throw new Error(`The load status is ${result.status}.`);
    await recoverStorage(this.services, result);
    await this.restart();
  }

  get snapshot(): Snapshot {
    return this.store.getState();
  }

  get library(): Library {
    return this.snapshot.library;
  }

  get userId(): string {
    const account = readDocument(this.snapshot, accountDocument);
    if (account === null) throw new Error('The phone is signed out.');
    return account.userId;
  }

  get notices(): readonly SyncNotice[] {
    return readDocument(this.snapshot, syncNoticesDocument);
  }

  advanceClock(milliseconds: number): void {
    this.services.clock.now = new Date(this.services.clock.now.getTime() + milliseconds);
  }

  /** Passes only the next `POST /sync` to `interceptor`. */
  interceptNextSyncRequest(interceptor: Interceptor): void {
    this.interceptor = (request, forward) => {
      if (request.url !== '/sync') return forward(request);
      this.interceptor = null;
      return interceptor(request, forward);
    };
  }

  /** Syncs, and throws if that fails. */
  async runSync(): Promise<void> {
    const result = await this.sync.syncNow();
    if (result.outcome === 'failed') throw result.error;
  }

  /** The bodies of the `POST /sync` requests so far. */
  listSyncRequests(): { shelfId: string; changes: { recordType: string }[] }[] {
    const requests = this.services.http.requests.filter(({ url }) => url === '/sync');
    return requests.map(({ data }) => JSON.parse(data));
  }

  /** Returns the shelf id. */
  async addChild(name: string): Promise<string> {
    const timeZone = getPhoneTimeZone();
    const fields = { name, birthday: null, accentColor: 'violet', timeZone } as const;
    return (await this.store.executeCommand(addChild, fields)).changes[1].record.id;
  }

  /** Returns the book id. */
  async addBook(shelfId: string, fields: Partial<BookFields> = {}): Promise<string> {
    const { changes } = await this.store.executeCommand(addBook, {
      shelfId,
      siblingShelfIds: [],
      list: 'read',
      fields: { ...DEFAULT_BOOK_FIELDS, ...fields },
    });
    return changes[0].record.id;
  }

  async renameBook(bookId: string, title: string): Promise<void> {
    await this.store.executeCommand(editBook, { bookId, fields: { title } });
  }

  /** Returns the reading id. */
  async logReading(bookId: string, input: ReadingInput = {}): Promise<string> {
    return (await this.store.executeCommand(logReading, { ...input, bookId })).changes[0].record.id;
  }

  /** Stores records without checking any rule. */
  async writeRecords(records: LocalRecordLists): Promise<void> {
    await this.store.writeSnapshot((snapshot) => ({
      ...snapshot,
      library: updateLibrary(snapshot.library, records),
    }));
  }

  listShelfIds(): string[] {
    return listChildShelves(this.library).map(({ shelf }) => shelf.id);
  }

  listChildNames(): string[] {
    return listChildShelves(this.library).map(({ child }) => child.name);
  }

  listVisibleBooks(): Book[] {
    return this.listShelfIds().flatMap((shelfId) => listBooks(this.library, shelfId));
  }

  listVisibleReadings(): Reading[] {
    return this.listVisibleBooks().flatMap((book) => listReadings(this.library, book.id));
  }

  /** Creates an account, uploads every child and returns the recovery code. */
  async turnOnSharing(displayName = 'Mika'): Promise<string> {
    const uploadedShelfIds = this.listShelfIds();
    const { recoveryCode } = await this.sync.turnOnSharing({ displayName, uploadedShelfIds });
    await this.runSync();
    return recoveryCode;
  }

  /** Invites `guest` to the shelf, and lets it accept and sync. */
  async invite(
    guest: TestPhone,
    shelfId: string,
    role: AssignableRole,
    displayName = 'Ken',
  ): Promise<void> {
    const { code } = await createInvite(this.httpClient, { shelfIds: [shelfId], role });
    await guest.sync.acceptInvite({ code, newAccount: { displayName, uploadedShelfIds: [] } });
    await guest.runSync();
  }
}

export interface TestFamily {
  owner: TestPhone;
  partner: TestPhone;
  shelfId: string;
  bookId: string;
  /** The owner's. */
  recoveryCode: string;
}

/** Two synced phones that share Hana's shelf, which has one book and no readings. */
export async function createTestFamily(server: TestServer): Promise<TestFamily> {
  const [owner, partner] = [new TestPhone(server), new TestPhone(server)];
  const shelfId = await owner.addChild('Hana');
  const bookId = await owner.addBook(shelfId);
  const recoveryCode = await owner.turnOnSharing();
  await owner.invite(partner, shelfId, 'partner');
  return { owner, partner, shelfId, bookId, recoveryCode };
}

export async function syncInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.runSync();
}
