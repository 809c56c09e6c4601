import { MAX_PAGE_RECORD_COUNT, type SyncResponse } from '../../src/sync/protocol.js';
import {
  type Change,
  type Child,
  getChangeKey,
  listRecordsOfType,
  type RecordsByType,
  type RecordType,
  SCHEMA_VERSION,
  type Shelf,
} from '../../src/sync/records.js';
import { buildChild, buildShelf, listChanges, type RecordLists } from './records.js';

/** A protocol client for one shelf and one session. It keeps its cursor and what it received. */
export class ShelfClient {
  cursor: string | null = null;
  private readonly receivedChanges = new Map<string, Change>();

  constructor(
    public serverUrl: string,
    private readonly token: string,
    readonly shelfId: string,
  ) {}

  post(changes: unknown[], fields: object = {}): Promise<Response> {
    const { shelfId, cursor } = this;
    return fetch(`${this.serverUrl}/sync`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ shelfId, cursor, schemaVersion: SCHEMA_VERSION, changes, ...fields }),
    });
  }

  async sendChanges(changes: unknown[]): Promise<SyncResponse> {
    const response = await this.post(changes);
    if (!response.ok) throw new Error(`POST /sync: ${response.status} ${await response.text()}`);
    const page = (await response.json()) as SyncResponse;
    this.cursor = page.cursor;
    page.changes.forEach((change) => this.receivedChanges.set(getChangeKey(change), change));
    return page;
  }

  /** Sends one request. */
  sync(records: RecordLists = {}): Promise<SyncResponse> {
    return this.sendChanges(listChanges(records));
  }

  /** Sends `records` in as many requests as they need, and throws if one is rejected. */
  async upload(records: RecordLists): Promise<void> {
    const changes = listChanges(records);
    for (let index = 0; index < changes.length; index += MAX_PAGE_RECORD_COUNT) {
      const page = await this.sendChanges(changes.slice(index, index + MAX_PAGE_RECORD_COUNT));
      if (page.rejections[0]) throw new Error(`Rejected: ${JSON.stringify(page.rejections[0])}`);
    }
  }

  async download(): Promise<this> {
    while ((await this.sync()).hasMore);
    return this;
  }

  listReceived<Type extends RecordType>(recordType: Type): RecordsByType[Type][] {
    return listRecordsOfType([...this.receivedChanges.values()], recordType);
  }
}

export interface TestShelf {
  shelfId: string;
  child: Child;
  shelf: Shelf;
  /** The owner's client, at the head of the shelf. */
  client: ShelfClient;
}

/** Creates a shelf through `POST /sync`. Add records with `client.upload({ book, reading })`. */
export async function uploadTestShelf(
  server: { url: string },
  owner: { token: string },
  fields: { child?: Partial<Child>; shelf?: Partial<Shelf> } = {},
): Promise<TestShelf> {
  const child = buildChild(fields.child);
  const shelf = buildShelf(child.id, fields.shelf);
  const client = new ShelfClient(server.url, owner.token, shelf.id);
  await client.upload({ child: [child], shelf: [shelf] });
  return { shelfId: shelf.id, child, shelf, client };
}

/** Returns the status and error code, such as `403 read_only`. */
export async function readFailure(request: Promise<Response>): Promise<string> {
  const response = await request;
  const body = (await response.json()) as { error?: { code: string } };
  return `${response.status} ${body.error?.code}`;
}
