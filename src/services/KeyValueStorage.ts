/** The subset of AsyncStorage that the app uses. A call takes at most 999 keys. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. A value holds at most 2 MB. */
  setMany(entries: Record<string, string>): Promise<void>;
}
