import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { SwipeRow } from '@/components/SwipeRow';
import { compareText } from '@/domain/compareText';
import { formatCount } from '@/domain/formatCount';
import { listExternalCounts } from '@/domain/library/queries';
import type { ExternalCount } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';

import { useExternalCountDeletion } from './useExternalCountDeletion';

interface ExternalCountListProps {
  title?: string;
  /** A book's id, or a shelf's id for the entries that belong to no book. */
  parentId: string;
  /** Omitted for a read-only shelf. */
  onEdit?: (entry: ExternalCount) => void;
}

/** Renders nothing if there is no entry. */
export function ExternalCountList({
  title = 'Counted elsewhere',
  parentId,
  onEdit,
}: ExternalCountListProps): ReactElement | null {
  const { dateFormatter } = useApp();
  const deleteEntryWithUndo = useExternalCountDeletion();
  const entries = useLibrary((library) => listExternalCounts(library, parentId));
  if (entries.length === 0) return null;

  return (
    <ListGroup title={title}>
      {[...entries]
        .sort((first, second) => compareText(second.enteredAt, first.enteredAt))
        .map((entry) => {
          const label = formatCount(entry.readingCount, 'reading');
          const editEntry = onEdit && (() => onEdit(entry));
          return (
            <SwipeRow
              key={entry.id}
              itemName={label}
              surface="card"
              onEdit={editEntry}
              onDelete={onEdit && (() => void deleteEntryWithUndo(entry))}
            >
              <SettingsRow
                icon={Hash}
                label={label}
                value={dateFormatter.formatShortDate(new Date(entry.enteredAt))}
                onPress={editEntry}
              />
            </SwipeRow>
          );
        })}
    </ListGroup>
  );
}
