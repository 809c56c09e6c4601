import { createLargeDataSetEntries } from '../sampleData/createLargeDataSet';
import { createSampleFamilyEntries } from '../sampleData/createSampleFamily';
import type { DataSetName } from './PreviewControls';
import { previewDatabases } from './previewDatabases';

const ENTRY_FACTORIES: Record<DataSetName, (now: Date) => Record<string, string>> = {
  empty: () => ({}),
  sample: createSampleFamilyEntries,
  large: (now) => createLargeDataSetEntries(now, 1000),
  huge: (now) => createLargeDataSetEntries(now, 10_000),
};

/** Erases records, tokens and files, and then stores the data set `name`. */
export async function resetPhone(name: DataSetName, now: Date): Promise<void> {
  await Promise.all(Object.values(previewDatabases).map((database) => database.clear()));
  await previewDatabases.records.setMany(ENTRY_FACTORIES[name](now));
}
