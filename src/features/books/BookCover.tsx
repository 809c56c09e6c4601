import type { ReactElement } from 'react';

import { Cover } from '@/components/cover/Cover';
import type { Book } from '@/domain/records';
import { usePhotoUri } from '@/features/photos/usePhotoUri';
import { useApp } from '@/state/AppContext';

interface BookCoverProps {
  book: Pick<Book, 'title' | 'coverUrl'> & Partial<Pick<Book, 'coverPhotoId'>>;
  size: number;
}

/** The book's photo, else its catalog cover, else an illustration. */
export function BookCover({ book, size }: BookCoverProps): ReactElement {
  const { serverUrl } = useApp().services;
  const photoUri = usePhotoUri(book.coverPhotoId ?? null);
  // Only a path is accepted, so a cover cannot be requested from another host.
  const catalogUri = book.coverUrl?.startsWith('/') ? serverUrl + book.coverUrl : null;
  return <Cover title={book.title} size={size} imageUri={photoUri} fallbackImageUri={catalogUri} />;
}
