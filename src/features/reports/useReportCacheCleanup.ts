import { useEffect } from 'react';

import { listChildShelves } from '@/domain/library/queries';
import { useApp } from '@/state/AppContext';
import { useDocument, useLibrary } from '@/state/hooks';

import { reportsDocument } from './reportCache';

/** Erases the stored reports of a child who was deleted or whose shelf left this phone. */
export function useReportCacheCleanup(): void {
  const { store } = useApp();
  const childShelves = useLibrary(listChildShelves);
  const reports = useDocument(reportsDocument);

  useEffect(() => {
    const kept = reports.filter((report) =>
      childShelves.some(({ shelf }) => shelf.id === report.shelfId),
    );
    if (kept.length < reports.length) void store.writeDocument(reportsDocument, () => kept);
  }, [store, childShelves, reports]);
}
