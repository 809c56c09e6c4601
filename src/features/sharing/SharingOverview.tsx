import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';

import type { NewInvite } from '@/api/sharing';
import { Button } from '@/components/Button';
import { StackScreen } from '@/components/StackScreen';
import { listChildShelves } from '@/domain/library/queries';
import { useEditableChildShelves, useLibrary } from '@/state/hooks';
import type { Account } from '@/state/sharingDocuments';

import { AccountRows } from './AccountRows';
import { CreateInviteSheet } from './CreateInviteSheet';
import { InviteCard } from './InviteCard';
import { OpenInvites } from './OpenInvites';
import { PausedShelfBanner } from './PausedShelfBanner';
import { RejectedChanges } from './RejectedChanges';
import { useRefetchOnReconnect, useSharingRefresh } from './sharingQueries';
import { useSyncedChildShelves } from './shelfHooks';
import { ShelfMembers } from './ShelfMembers';
import { SyncNotices } from './SyncNotices';
import { SyncStateCard } from './SyncStateCard';
import { UnsharedChildren } from './UnsharedChildren';
import { useRefreshControl } from './useRefreshControl';

/** The Sharing screen when signed in. */
export function SharingOverview({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const childShelves = useLibrary(listChildShelves);
  const syncedShelves = useSyncedChildShelves();
  const invitableShelves = useEditableChildShelves().filter((childShelf) =>
    syncedShelves.includes(childShelf),
  );
  const refreshControl = useRefreshControl(useSharingRefresh());
  useRefetchOnReconnect();
  const [newInvite, setNewInvite] = useState<NewInvite | null>(null);
  const [isInviting, setIsInviting] = useState(false);
  const canInvite = invitableShelves.length > 0;

  return (
    <>
      <StackScreen
        scrollResetKey={newInvite?.inviteId}
        title="Sharing"
        onBack={navigation.goBack}
        refreshControl={refreshControl}
        footer={
          canInvite && (
            <Button
              label="Invite someone"
              icon={UserPlus}
              variant={newInvite ? 'tinted' : 'primary'}
              onPress={() => setIsInviting(true)}
            />
          )
        }
      >
        {newInvite && <InviteCard invite={newInvite} />}
        <SyncNotices />
        {childShelves.map((childShelf) => (
          <PausedShelfBanner key={childShelf.shelf.id} {...childShelf} />
        ))}
        <RejectedChanges />
        {syncedShelves.map((childShelf) => (
          <ShelfMembers key={childShelf.shelf.id} {...childShelf} />
        ))}
        <UnsharedChildren />
        <SyncStateCard />
        {canInvite && <OpenInvites />}
        <AccountRows account={account} />
      </StackScreen>
      {isInviting && (
        <CreateInviteSheet
          account={account}
          childShelves={invitableShelves}
          onCreated={setNewInvite}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
