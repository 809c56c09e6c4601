import { EMPTY_LIBRARY, type Library } from '@/domain/library/library';

/** Everything that the phone stores. A snapshot is immutable. */
export interface Snapshot {
  readonly library: Library;
  /** The small JSON values that are not records, by document name. */
  readonly documents: Readonly<Record<string, unknown>>;
}

export const EMPTY_SNAPSHOT: Snapshot = { library: EMPTY_LIBRARY, documents: {} };

/** One storage value. A change to the shape of `Value` needs a layout migration. */
export interface StoredDocument<Value> {
  name: string;
  defaultValue: Value;
}

export function readDocument<Value>(snapshot: Snapshot, document: StoredDocument<Value>): Value {
  return (snapshot.documents[document.name] as Value | undefined) ?? document.defaultValue;
}

export function updateDocument<Value>(
  snapshot: Snapshot,
  document: StoredDocument<Value>,
  update: (value: Value) => Value,
): Snapshot {
  const value = update(readDocument(snapshot, document));
  return {
    library: snapshot.library,
    documents: { ...snapshot.documents, [document.name]: value },
  };
}
