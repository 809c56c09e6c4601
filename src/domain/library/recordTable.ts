import type { BaseRecord, RecordsByType, RecordType } from '../records';

/** A record on the phone. `pending` is true until the server has stored this version. */
export type LocalRecord<Type extends RecordType> = RecordsByType[Type] & { pending: boolean };

/**
 * Immutable buckets of records, keyed by id prefix. A change copies only its own bucket, and each
 * bucket is one storage value, so comparing references tells which values to write.
 */
export type RecordTable<Item extends BaseRecord> = ReadonlyMap<string, readonly Item[]>;

export type RecordTables = { readonly [Type in RecordType]: RecordTable<LocalRecord<Type>> };

/** Two hex digits give 256 buckets. The types with few records have one bucket. */
const ID_PREFIX_LENGTHS: Record<RecordType, number> = {
  child: 0,
  shelf: 0,
  goal: 0,
  book: 2,
  reading: 2,
  externalCount: 2,
};

export function getIdPrefix(recordType: RecordType, id: string): string {
  return id.slice(0, ID_PREFIX_LENGTHS[recordType]);
}

export interface TableUpdate<Item extends BaseRecord> {
  table: RecordTable<Item>;
  /** The versions that were replaced or erased. */
  removedRecords: Item[];
  addedRecords: Item[];
}

/** If `records` holds an id twice, the last version is stored. */
export function updateTable<Item extends BaseRecord>(
  recordType: RecordType,
  table: RecordTable<Item>,
  records: readonly Item[],
  erasedIds: readonly string[],
): TableUpdate<Item> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const changedIds = new Set([...recordsById.keys(), ...erasedIds]);
  const changedBuckets = new Map<string, Item[]>();
  const removedRecords: Item[] = [];

  for (const id of changedIds) {
    const prefix = getIdPrefix(recordType, id);
    let bucket = changedBuckets.get(prefix);
    if (!bucket) {
      bucket = [];
      for (const record of table.get(prefix) ?? []) {
        (changedIds.has(record.id) ? removedRecords : bucket).push(record);
      }
      changedBuckets.set(prefix, bucket);
    }
    const record = recordsById.get(id);
    if (record) bucket.push(record);
  }

  const nextTable = new Map(table);
  changedBuckets.forEach((bucket, prefix) => nextTable.set(prefix, bucket));
  return { table: nextTable, removedRecords, addedRecords: [...recordsById.values()] };
}
