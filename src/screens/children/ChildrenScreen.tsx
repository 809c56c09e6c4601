import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { formatAge } from '@/domain/age';
import { formatCount } from '@/domain/formatCount';
import { listChildShelves } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { LeaveShelfButton } from '@/features/sharing/LeaveShelfButton';
import type { ScreenProps } from '@/navigation/routes';
import { useLibraryState, useToday } from '@/state/hooks';
import { canEditShelf } from '@/state/sharingDocuments';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>): ReactElement {
  const snapshot = useLibraryState((state) => state);
  const today = useToday();

  return (
    <StackScreen
      title="Children"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Add a child"
          icon={UserPlus}
          onPress={() => navigation.navigate('AddChild')}
        />
      }
    >
      <ListGroup footnote="Each child has a shelf, a ranking and goals of their own.">
        {listChildShelves(snapshot.library).map(({ child, shelf }) => {
          const canEdit = canEditShelf(snapshot, shelf.id);
          const readings = formatCount(getShelfTotal(snapshot.library, shelf.id), 'reading');
          return (
            <ListRow
              key={shelf.id}
              title={child.name}
              subtitle={[formatAge(child.birthday, today), readings, !canEdit && 'Read-only']
                .filter(Boolean)
                .join(' · ')}
              leading={<Avatar name={child.name} accentColor={child.accentColor} />}
              trailing={<LeaveShelfButton child={child} shelf={shelf} />}
              accessibilityLabel={`Edit ${child.name}`}
              hasChevron={canEdit}
              onPress={
                canEdit ? () => navigation.navigate('EditChild', { shelfId: shelf.id }) : undefined
              }
            />
          );
        })}
      </ListGroup>
    </StackScreen>
  );
}
