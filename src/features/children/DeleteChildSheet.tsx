import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { isSameName } from '@/domain/commands/childCommands';
import { formatCount } from '@/domain/formatCount';
import { type ChildShelf, listBooks } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { useDocument, useLibrary, useLibraryState } from '@/state/hooks';
import { isShelfSynced, shelfConnectionsDocument } from '@/state/sharingDocuments';

interface DeleteChildSheetProps extends ChildShelf {
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteChildSheet({
  child,
  shelf,
  onDelete,
  onClose,
}: DeleteChildSheetProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const books = useLibrary((library) => formatCount(listBooks(library, shelf.id).length, 'book'));
  const readings = useLibrary((library) =>
    formatCount(getShelfTotal(library, shelf.id), 'reading'),
  );
  const isShared = shelf.id in useDocument(shelfConnectionsDocument);
  const isSynced = useLibraryState((state) => isShelfSynced(state, shelf.id));
  const isLocalRemoval = isShared && !isSynced;

  return (
    <Sheet
      title={`Delete ${child.name}’s shelf?`}
      onClose={onClose}
      footer={
        <Button
          label={isLocalRemoval ? 'Remove from this phone' : 'Delete forever'}
          variant="danger"
          isDisabled={!isSameName(typedName, child.name)}
          onPress={onDelete}
        />
      }
    >
      <Text>
        {isLocalRemoval
          ? `This phone isn’t signed in to the shelf, so ${books} and ${readings} are only removed from here. The family keeps everything except changes you haven’t sent.`
          : `This erases ${books} and ${readings}${isShared ? ', for everyone who shares the shelf' : ''}. It can’t be undone.`}
      </Text>
      <TextField
        label="Type the name to confirm"
        hint={`Type “${child.name}”.`}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
    </Sheet>
  );
}
