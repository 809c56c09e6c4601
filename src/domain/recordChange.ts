import type { RecordsByType, RecordType } from './records';

/** The complete new version of one record. */
export type RecordChange<Type extends RecordType = RecordType> = {
  [Key in Type]: { recordType: Key; record: RecordsByType[Key] };
}[Type];
