import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatCount } from '@/domain/formatCount';
import { DELETED_BOOK_RETENTION_DAYS } from '@/domain/limits';
import type { Book } from '@/domain/records';
import { getBookTotal } from '@/domain/totals';
import { useLibrary } from '@/state/hooks';

import { useBookDeletion } from './useBookDeletion';

interface DeleteBookDialogProps {
  book: Book;
  onClose: () => void;
  /** Called when the user confirms, before the book is deleted. */
  onConfirm?: () => void;
}

export function DeleteBookDialog({
  book,
  onClose,
  onConfirm,
}: DeleteBookDialogProps): ReactElement {
  const { deleteBookWithUndo } = useBookDeletion();
  const total = useLibrary((library) => getBookTotal(library, book.id));
  const consequence =
    total === 0
      ? 'It has no readings.'
      : `${formatCount(total, 'reading')} ${total === 1 ? 'goes' : 'go'} with it.`;

  return (
    <ConfirmDialog
      title={`Delete “${book.title}”?`}
      message={`${consequence} You can restore it from Settings for ${DELETED_BOOK_RETENTION_DAYS} days.`}
      confirmLabel="Delete"
      isDanger
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onConfirm?.();
        void deleteBookWithUndo(book);
      }}
    />
  );
}
