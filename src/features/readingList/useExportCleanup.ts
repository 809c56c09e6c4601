import { useEffect } from 'react';

import { listChildShelves } from '@/domain/library/queries';
import type { FileStore } from '@/services/FileStore';
import { PDF_DIRECTORY_NAME } from '@/services/PdfExporter';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';

async function removeExports(fileStore: FileStore): Promise<void> {
  const directory = 'cache';
  for (const name of await fileStore.listFileNames({ directory, name: PDF_DIRECTORY_NAME })) {
    await fileStore.removeFile({ directory, name: `${PDF_DIRECTORY_NAME}/${name}` });
  }
}

/**
 * Removes the exported PDFs at launch and when the number of children changes, so that none outlives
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
