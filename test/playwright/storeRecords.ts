import type { Page } from '@playwright/test';

import type { LocalRecordLists } from '@/domain/library/library';

import { buildStorageEntries } from '../../dev/sampleData/recordBuilders';
import { launchApp } from './phoneActions';

/** Writes `records` and `documents` to an empty phone's storage and restarts the app. */
export async function storeRecords(
  page: Page,
  records: LocalRecordLists,
  documents = {},
): Promise<void> {
  const entries = buildStorageEntries(records, documents);
  await page.getByRole('heading').first().waitFor();
  await page.evaluate((values) => window.preview.services.storage.setMany(values), entries);
  await launchApp(page);
}
