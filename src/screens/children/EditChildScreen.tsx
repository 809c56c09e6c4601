import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { editChild } from '@/domain/commands/childCommands';
import { findChildShelf } from '@/domain/library/queries';
import { ChildFormScreen } from '@/features/children/ChildFormScreen';
import { DeleteChildSheet } from '@/features/children/DeleteChildSheet';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { useLibrary, useLibraryState } from '@/state/hooks';
import { getShelfRole } from '@/state/sharingDocuments';
import { deleteChild } from '@/state/shelfActions';

export function EditChildScreen({
  route,
  navigation,
}: ScreenProps<'EditChild'>): ReactElement | null {
  const { shelfId } = route.params;
  const { store } = useApp();
  const childShelf = useLibrary((library) => findChildShelf(library, shelfId));
  const isOwner = useLibraryState((state) => getShelfRole(state, shelfId) === 'owner');
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const isDeleted = childShelf === undefined;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (!childShelf) return null;
  const { child } = childShelf;
  return (
    <ChildFormScreen
      title={child.name}
      saveLabel="Save changes"
      child={child}
      onSave={(_fields, editedFields) =>
        store.executeCommand(editChild, { ...editedFields, shelfId })
      }
    >
      {isOwner && (
        <ListGroup>
          <SettingsRow
            icon={Trash}
            label={`Delete ${child.name}’s shelf`}
            isDanger
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </ListGroup>
      )}
      {isDeleteSheetOpen && (
        <DeleteChildSheet
          {...childShelf}
          onDelete={() => void deleteChild(store, shelfId)}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </ChildFormScreen>
  );
}
