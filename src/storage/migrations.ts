export type StorageEntries = Record<string, string>;

/** Takes all entries of one layout version and returns the entries that the next one changes. */
export type LayoutMigration = (entries: Readonly<StorageEntries>) => StorageEntries;

/** The migration at index 0 turns version 1 into version 2. */
export const LAYOUT_MIGRATIONS: readonly LayoutMigration[] = [];

export const LAYOUT_VERSION = LAYOUT_MIGRATIONS.length + 1;

/** Returns the entries that change between `storedVersion` and the last of `migrations`. */
export function migrateEntries(
  entries: Readonly<StorageEntries>,
  storedVersion: number,
  migrations: readonly LayoutMigration[],
): StorageEntries {
  return migrations
    .slice(storedVersion - 1)
    .reduce<StorageEntries>(
      (changed, migrate) => ({ ...changed, ...migrate({ ...entries, ...changed }) }),
      {},
    );
}
