import { useEffect } from 'react';

import { listChildShelves } from '@/domain/library/queries';
import { EXPORT_DIRECTORY, type FileStore, getExportLocation } from '@/services/FileStore';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';

async function removeExports(fileStore: FileStore): Promise<void> {
  for (const fileName of await fileStore.listFileNames(EXPORT_DIRECTORY)) {
    await fileStore.removeFile(getExportLocation(fileName));
  }
}

/**
 * Removes the exported files at launch and when the number of children changes, so that none outlives
 * its child. It cannot be done after sharing, because the receiving app may read the file later.
 */
export function useExportCleanup(): void {
  const { fileStore } = useApp().services;
  const childCount = useLibrary((library) => listChildShelves(library).length);
  useEffect(() => {
    // The next launch retries.
    removeExports(fileStore).catch(() => undefined);
  }, [fileStore, childCount]);
}
