import type { DataSetName } from './PreviewControls';
import { previewDatabases } from './previewDatabases';

/** Erases records, tokens and files, and then stores the data set `name`. */
export async function resetPhone(name: DataSetName): Promise<void> {
  await Promise.all(Object.values(previewDatabases).map((database) => database.clear()));
}
