import type { SQL } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { selectVersions, selectVersionsByIds, type StoredVersion } from './recordQueries.js';
import type { RecordsByType, RecordType } from './records.js';

export interface DraftVersion<Item> {
  record: Item;
  writerSessionId: string | null;
}

/** The records of one type during a write: the stored versions read so far, and the new ones. */
export class RecordDraft<Type extends RecordType> {
  private readonly storedVersions = new Map<string, StoredVersion<RecordsByType[Type]>>();
  private readonly newVersions = new Map<string, DraftVersion<RecordsByType[Type]>>();

  constructor(
    private readonly transaction: Queryable,
    readonly recordType: Type,
    private readonly shelfId: string,
  ) {}

  private addStoredVersions(versions: StoredVersion<RecordsByType[Type]>[]): void {
    for (const version of versions) this.storedVersions.set(version.record.id, version);
  }

  /** Reads the stored versions that match `condition`, on any shelf. */
  async load(condition: SQL | undefined): Promise<void> {
    this.addStoredVersions(await selectVersions(this.transaction, this.recordType, condition));
  }

  async loadByIds(ids: string[]): Promise<void> {
    const missingIds = [...new Set(ids)].filter(
      (id) => !this.storedVersions.has(id) && !this.newVersions.has(id),
    );
    if (missingIds.length === 0) return;
    this.addStoredVersions(
      await selectVersionsByIds(this.transaction, this.recordType, missingIds),
    );
  }

  isOnAnotherShelf(id: string): boolean {
    const stored = this.storedVersions.get(id);
    return stored !== undefined && stored.shelfId !== this.shelfId;
  }

  /** The version from before this write. */
  getStored(id: string): RecordsByType[Type] | undefined {
    return this.isOnAnotherShelf(id) ? undefined : this.storedVersions.get(id)?.record;
  }

  getCurrent(id: string): RecordsByType[Type] | undefined {
    return this.newVersions.get(id)?.record ?? this.getStored(id);
  }

  getWriterSessionId(id: string): string | null {
    return (this.newVersions.get(id) ?? this.storedVersions.get(id))?.writerSessionId ?? null;
  }

  listCurrent(): RecordsByType[Type][] {
    const ids = new Set([...this.newVersions.keys(), ...this.storedVersions.keys()]);
    return [...ids].flatMap((id) => this.getCurrent(id) ?? []);
  }

  listNewVersions(): DraftVersion<RecordsByType[Type]>[] {
    return [...this.newVersions.values()];
  }

  /** The later `updatedAt` wins, and on a tie the stored version stays. */
  isNewer(record: RecordsByType[Type]): boolean {
    const stored = this.getStored(record.id);
    return stored === undefined || record.updatedAt > stored.updatedAt;
  }

  accept(record: RecordsByType[Type], writerSessionId: string): void {
    this.newVersions.set(record.id, { record, writerSessionId });
  }

  /** Stores a version that the server made. */
  correct(record: RecordsByType[Type]): void {
    this.newVersions.set(record.id, { record, writerSessionId: null });
  }
}

export type ShelfDraft = { [Type in RecordType]: RecordDraft<Type> };

export function createShelfDraft(transaction: Queryable, shelfId: string): ShelfDraft {
  return {
    child: new RecordDraft(transaction, 'child', shelfId),
    shelf: new RecordDraft(transaction, 'shelf', shelfId),
    book: new RecordDraft(transaction, 'book', shelfId),
    reading: new RecordDraft(transaction, 'reading', shelfId),
    goal: new RecordDraft(transaction, 'goal', shelfId),
    externalCount: new RecordDraft(transaction, 'externalCount', shelfId),
  };
}
