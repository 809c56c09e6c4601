import type { RecordChange } from '@/domain/recordChange';
import type { BaseRecord, RecordType } from '@/domain/records';

interface Write {
  phoneIndex: number;
  change: RecordChange;
  /** The position of the first request that brought this version to the server. */
  deliveryIndex: number | null;
  /** The phone was told afterward that it is read-only, so it may have dropped this version. */
  isDroppable: boolean;
}

/**
 * What the family must end up with, derived from the users' actions and the specification's
 * rules. It shares no code with the sync client or the server, and has no cursors or revisions.
 */
export class FamilyModel {
  private readonly writesById = new Map<string, Write[]>();
  /** The readings and external counts that a phone held under a book when it deleted the book. */
  private readonly knowinglyHiddenIds = new Set<string>();
  private deliveryCount = 0;

  recordWrite(
    phoneIndex: number,
    { recordType, record }: RecordChange,
    previous: BaseRecord | undefined,
    now: Date,
  ): void {
    const time = Math.max(now.getTime(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
    const { pending, ...fields } = { pending: true, ...record };
    const change = { recordType, record: { ...fields, updatedAt: new Date(time).toISOString() } };
    const writes = this.writesById.get(record.id) ?? [];
    writes.push({
      phoneIndex,
      change: change as RecordChange,
      deliveryIndex: null,
      isDroppable: false,
    });
    this.writesById.set(record.id, writes);
  }

  recordBookDeletion(heldEntryIds: string[]): void {
    heldEntryIds.forEach((id) => this.knowinglyHiddenIds.add(id));
  }

  /** The server answered a request that held `records` with 200. */
  recordDelivery(phoneIndex: number, records: BaseRecord[]): void {
    this.deliveryCount += 1;
    for (const { id, updatedAt } of records) {
      const write = this.writesById
        .get(id)
        ?.findLast(
          (other) => other.phoneIndex === phoneIndex && other.change.record.updatedAt === updatedAt,
        );
      if (write) write.deliveryIndex ??= this.deliveryCount;
    }
  }

  recordReadOnlyResponse(phoneIndex: number): void {
    for (const write of [...this.writesById.values()].flat()) {
      if (write.phoneIndex === phoneIndex) write.isDroppable = true;
    }
  }

  /** The latest write wins, and the first to arrive wins a tie. */
  private findWinner(writes: Write[]): RecordChange | undefined {
    const getTime = (write: Write) => Date.parse(write.change.record.updatedAt);
    const getOrder = (write: Write) => write.deliveryIndex ?? this.deliveryCount + 1;
    return writes
      .filter((write) => write.deliveryIndex !== null || !write.isDroppable)
      .sort(
        (first, second) => getTime(second) - getTime(first) || getOrder(first) - getOrder(second),
      )
      .at(0)?.change;
  }

  listExpectedRecords<Type extends RecordType>(recordType: Type): RecordChange<Type>['record'][] {
    return [...this.writesById.values()]
      .map((writes) => this.findWinner(writes))
      .filter((change) => change?.recordType === recordType)
      .map((change) => (change as RecordChange<Type>).record);
  }

  /** The readings that only one phone ever had, and that it dropped while they were live. */
  countDroppedNewReadings(phoneIndex: number): number {
    return [...this.writesById.values()].filter((writes) => {
      const { change, phoneIndex: writerIndex } = writes[writes.length - 1];
      const isLiveReading = change.recordType === 'reading' && !change.record.deleted;
      return isLiveReading && writerIndex === phoneIndex && !this.findWinner(writes);
    }).length;
  }

  /** Books with the same ISBN are one work. A book without an ISBN is a work of its own. */
  getWorkKey(bookId: string): string {
    const book = this.writesById.get(bookId)?.[0].change.record;
    return book && 'isbn' in book && book.isbn !== null ? book.isbn : bookId;
  }

  wasEverDeleted(workKey: string): boolean {
    return [...this.writesById].some(
      ([id, writes]) =>
        this.getWorkKey(id) === workKey && writes.some(({ change }) => change.record.deleted),
    );
  }

  mayBeHidden(entryId: string): boolean {
    return this.knowinglyHiddenIds.has(entryId);
  }
}
