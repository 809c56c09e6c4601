import type { BaseRecord } from '../records';
import type { RecordTable, TableUpdate } from './recordTable';

/** Immutable groups of records, keyed by their parent's id. */
export type RecordIndex<Item> = ReadonlyMap<string, readonly Item[]>;

export interface IndexDefinition<Item> {
  /** Returns the key of a record's group, or null to leave the record out of the index. */
  selectKey: (record: Item) => string | null;
  /** If given, each group starts with its latest record. */
  isLater?: (record: Item, other: Item) => boolean;
}

function addToGroups<Item>(
  groups: Map<string, Item[]>,
  records: readonly Item[],
  { selectKey, isLater }: IndexDefinition<Item>,
): void {
  records.forEach((record) => {
    const key = selectKey(record);
    if (key === null) return;
    const group = groups.get(key);
    const first = group?.[0];
    if (!group || !first) {
      groups.set(key, [record]);
    } else if (isLater?.(record, first)) {
      group[0] = record;
      group.push(first);
    } else {
      group.push(record);
    }
  });
}

export function buildIndex<Item extends BaseRecord>(
  table: RecordTable<Item>,
  definition: IndexDefinition<Item>,
): RecordIndex<Item> {
  const groups = new Map<string, Item[]>();
  table.forEach((bucket) => addToGroups(groups, bucket, definition));
  return groups;
}

/** Copies only the groups that `update` changes. */
export function updateIndex<Item extends BaseRecord>(
  index: RecordIndex<Item>,
  update: TableUpdate<Item>,
  definition: IndexDefinition<Item>,
): RecordIndex<Item> {
  const changedRecords = [...update.removedRecords, ...update.addedRecords];
  if (changedRecords.length === 0) return index;

  const removedRecords = new Set(update.removedRecords);
  const changedKeys = new Set(
    changedRecords.flatMap((record) => definition.selectKey(record) ?? []),
  );
  const changedGroups = new Map<string, Item[]>();
  for (const key of changedKeys) {
    const keptRecords = (index.get(key) ?? []).filter((record) => !removedRecords.has(record));
    addToGroups(changedGroups, keptRecords, definition);
  }
  addToGroups(changedGroups, update.addedRecords, definition);

  const nextIndex = new Map(index);
  changedKeys.forEach((key) => nextIndex.set(key, changedGroups.get(key) ?? []));
  return nextIndex;
}
