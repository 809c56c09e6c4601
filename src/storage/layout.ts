import { createLibrary } from '@/domain/library/library';
import type { RecordTables } from '@/domain/library/recordTable';
import { RECORD_TYPES, type RecordType } from '@/domain/records';

import { LAYOUT_VERSION, type StorageEntries } from './migrations';
import type { Snapshot } from './snapshot';

// Keys: `layoutVersion`, `<recordType>/<id prefix>` (a JSON array of records) and
// `document/<name>`. With 771 record keys, one `setMany` of at most 999 keys can write them all.

export const LAYOUT_VERSION_KEY = 'layoutVersion';
const DOCUMENT_NAMESPACE = 'document';

function splitKey(key: string): { namespace: string; name: string } {
  const [namespace = '', name = ''] = key.split('/');
  return { namespace, name };
}

function isRecordType(namespace: string): namespace is RecordType {
  return (RECORD_TYPES as readonly string[]).includes(namespace);
}

export function isLayoutKey(key: string): boolean {
  const { namespace } = splitKey(key);
  return key === LAYOUT_VERSION_KEY || namespace === DOCUMENT_NAMESPACE || isRecordType(namespace);
}

/** The value that means "nothing" under a record or document key. `setMany` cannot remove keys. */
export function getEmptyValue(key: string): string {
  return isRecordType(splitKey(key).namespace) ? '[]' : 'null';
}

/** Returns the entries that turn a storage that holds `stored` into one that holds `next`. */
export function serializeChanges(stored: Snapshot, next: Snapshot): StorageEntries {
  const entries: StorageEntries = {};
  for (const recordType of RECORD_TYPES) {
    const storedTable = stored.library.tables[recordType];
    const nextTable = next.library.tables[recordType];
    if (storedTable === nextTable) continue;
    for (const prefix of new Set([...storedTable.keys(), ...nextTable.keys()])) {
      const bucket = nextTable.get(prefix);
      if (bucket === storedTable.get(prefix)) continue;
      entries[`${recordType}/${prefix}`] = JSON.stringify(bucket ?? []);
    }
  }
  for (const name of Object.keys({ ...stored.documents, ...next.documents })) {
    if (stored.documents[name] === next.documents[name]) continue;
    entries[`${DOCUMENT_NAMESPACE}/${name}`] = JSON.stringify(next.documents[name] ?? null);
  }
  if (Object.keys(entries).length > 0) entries[LAYOUT_VERSION_KEY] = String(LAYOUT_VERSION);
  return entries;
}

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isRecordBucket(value: unknown): value is unknown[] {
  return (
    Array.isArray(value) &&
    value.every((record: { id?: unknown } | null) => typeof record?.id === 'string')
  );
}

export interface ParsedEntries {
  /** Holds the readable values only. */
  snapshot: Snapshot;
  unreadableKeys: string[];
}

export function parseEntries(entries: Readonly<StorageEntries>): ParsedEntries {
  const tables = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map<string, unknown>()]));
  const documents: Record<string, unknown> = {};
  const unreadableKeys: string[] = [];

  for (const [key, text] of Object.entries(entries)) {
    if (key === LAYOUT_VERSION_KEY) continue;
    const { namespace, name } = splitKey(key);
    const value = parseJson(text);
    if (namespace === DOCUMENT_NAMESPACE && value !== undefined) documents[name] = value;
    else if (isRecordBucket(value)) tables[namespace]?.set(name, value);
    else unreadableKeys.push(key);
  }
  const library = createLibrary(tables as unknown as RecordTables);
  return { snapshot: { library, documents }, unreadableKeys };
}
