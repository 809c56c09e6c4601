import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import type { Account } from '@/state/sharingDocuments';

import { RenameAccountSheet } from './RenameAccountSheet';
import { SignOutDialog } from './SignOutDialog';

export function AccountRows({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'rename' | 'signOut' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <ListGroup title="Your account">
        <SettingsRow
          icon={User}
          label="Name"
          value={account.displayName}
          onPress={() => setOverlay('rename')}
        />
        <SettingsRow
          icon={KeyRound}
          label="Recovery code"
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        <SettingsRow
          icon={Ticket}
          label="I have an invite"
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <SettingsRow icon={LogOut} label="Sign out" onPress={() => setOverlay('signOut')} />
        <SettingsRow
          icon={Trash}
          label="Delete account"
          isDanger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {overlay === 'rename' && (
        <RenameAccountSheet displayName={account.displayName} onClose={closeOverlay} />
      )}
      {overlay === 'signOut' && <SignOutDialog onClose={closeOverlay} />}
    </>
  );
}
