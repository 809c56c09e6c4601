import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';

import { findRecord } from '@/domain/library/library';
import { findChildShelf, findLiveBook } from '@/domain/library/queries';
import { useLibrary } from '@/state/hooks';

import { ReadingSheet } from './ReadingSheet';

interface ReadingSheetRequest {
  bookId: string;
  /** The reading to edit. Without it, the sheet logs a new one. */
  readingId?: string;
}

interface ReadingSheetController {
  openReadingSheet: (request: ReadingSheetRequest) => void;
}

const ReadingSheetContext = createContext<ReadingSheetController | null>(null);

export function useReadingSheet(): ReadingSheetController {
  const controller = useContext(ReadingSheetContext);
  if (!controller) throw new Error('useReadingSheet was called outside of ReadingSheetProvider.');
  return controller;
}

/** Hosts the reading sheet above the screens, because a toast can open it from any of them. */
export function ReadingSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ReadingSheetRequest | null>(null);
  const controller = useMemo(() => ({ openReadingSheet: setRequest }), []);
  const book = useLibrary((library) => request && findLiveBook(library, request.bookId));
  const child = useLibrary((library) => book && findChildShelf(library, book.shelfId)?.child);
  const reading = useLibrary((library) =>
    request?.readingId ? findRecord(library, 'reading', request.readingId) : undefined,
  );

  // Sync deleted the book. The sheet must not open again if the book is restored.
  if (request && !child) setRequest(null);

  return (
    <ReadingSheetContext value={controller}>
      {children}
      {book && child && (
        <ReadingSheet
          key={reading?.id}
          book={book}
          child={child}
          reading={reading}
          onClose={() => setRequest(null)}
        />
      )}
    </ReadingSheetContext>
  );
}
