import type { BaseRecord } from '../records';
import type { RecordTable, TableUpdate } from './recordTable';

/** Immutable groups of records, keyed by their parent's id. A group has no defined order. */
export type RecordIndex<Item> = ReadonlyMap<string, readonly Item[]>;

/** Returns the key of a record's group, or null to leave the record out of the index. */
type KeySelector<Item> = (record: Item) => string | null;

function addToGroups<Item>(
  groups: Map<string, Item[]>,
  records: readonly Item[],
  selectKey: KeySelector<Item>,
): void {
  records.forEach((record) => {
    const key = selectKey(record);
    if (key === null) return;
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  });
}

export function buildIndex<Item extends BaseRecord>(
  table: RecordTable<Item>,
  selectKey: KeySelector<Item>,
): RecordIndex<Item> {
  const groups = new Map<string, Item[]>();
  table.forEach((bucket) => addToGroups(groups, bucket, selectKey));
  return groups;
}

/** Copies only the groups that `update` changes. */
export function updateIndex<Item extends BaseRecord>(
  index: RecordIndex<Item>,
  update: TableUpdate<Item>,
  selectKey: KeySelector<Item>,
): RecordIndex<Item> {
  const changedRecords = [...update.removedRecords, ...update.addedRecords];
  if (changedRecords.length === 0) return index;

  const removedRecords = new Set(update.removedRecords);
  const changedGroups = new Map<string, Item[]>();
  for (const key of new Set(changedRecords.map(selectKey))) {
    if (key === null) continue;
    const keptRecords = (index.get(key) ?? []).filter((record) => !removedRecords.has(record));
    changedGroups.set(key, keptRecords);
  }
  addToGroups(changedGroups, update.addedRecords, selectKey);

  const nextIndex = new Map(index);
  changedGroups.forEach((group, key) => nextIndex.set(key, group));
  return nextIndex;
}
