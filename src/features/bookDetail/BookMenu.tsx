import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Library from 'lucide-react-native/icons/library';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { moveBookToList } from '@/domain/commands/bookCommands';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';
import { DeleteBookDialog } from '@/features/books/DeleteBookDialog';
import { useCommandRunner } from '@/features/shell/useCommandRunner';

const MOVES = {
  read: { list: 'want', destination: 'Want to Read', icon: Bookmark },
  want: { list: 'read', destination: 'Shelf', icon: Library },
} as const;

interface BookMenuProps {
  book: Book;
  onAddExternalCount: () => void;
}

/** The "more" button of Book Detail, with its menu. */
export function BookMenu({ book, onAddExternalCount }: BookMenuProps): ReactElement {
  const navigation = useNavigation();
  const { runCommand, showUndoToast } = useCommandRunner();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'deleteDialog' | null>(null);
  const { list, destination, icon } = MOVES[book.list];

  async function moveBook(): Promise<void> {
    const result = await runCommand(moveBookToList, { bookId: book.id, list });
    showUndoToast(result, `Moved to ${destination}`);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenOverlay('menu')} />
      <MenuSheet
        title={book.title}
        leading={<BookCover book={book} size={44} />}
        isOpen={openOverlay === 'menu'}
        onClose={() => setOpenOverlay(null)}
        items={[
          {
            label: 'Edit book',
            icon: Pencil,
            onPress: () => navigation.navigate('EditBook', { bookId: book.id }),
          },
          { label: 'Add readings counted elsewhere', icon: Hash, onPress: onAddExternalCount },
          { label: `Move to ${destination}`, icon, onPress: () => void moveBook() },
          {
            label: 'Delete book',
            icon: Trash,
            isDanger: true,
            onPress: () => setOpenOverlay('deleteDialog'),
          },
        ]}
      />
      {openOverlay === 'deleteDialog' && (
        <DeleteBookDialog
          book={book}
          onClose={() => setOpenOverlay(null)}
          onConfirm={navigation.goBack}
        />
      )}
    </>
  );
}
