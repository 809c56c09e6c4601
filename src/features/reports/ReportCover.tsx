import type { ReactElement } from 'react';

import { Cover } from '@/components/cover/Cover';
import { findLiveBook } from '@/domain/library/queries';
import { BookCover } from '@/features/books/BookCover';
import { useLibrary } from '@/state/hooks';

interface ReportCoverProps {
  bookId: string;
  /** Draws the cover of a book that has since been deleted. */
  title: string;
  size: number;
}

export function ReportCover({ bookId, title, size }: ReportCoverProps): ReactElement {
  const book = useLibrary((library) => findLiveBook(library, bookId));
  return book ? <BookCover book={book} size={size} /> : <Cover title={title} size={size} />;
}
