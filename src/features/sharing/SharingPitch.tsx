import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SecondaryActions } from '@/components/SecondaryActions';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';

import { SyncNotices } from './SyncNotices';

/** The Sharing screen when signed out. */
export function SharingPitch(): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen
      title="Sharing"
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Turn on sharing" onPress={() => navigation.navigate('TurnOnSharing')} />
          <SecondaryActions
            actions={[
              { label: 'I have an invite', onPress: () => navigation.navigate('AcceptInvite') },
              { label: 'Use a recovery code', onPress: () => navigation.navigate('SignIn') },
            ]}
          />
        </>
      }
    >
      <SyncNotices />
      <EmptyState
        illustration="family"
        title="One shelf for everyone"
        message="Whoever reads tonight, the story counts on every phone in the family."
      />
      <ListGroup>
        <SettingsRow
          icon={Pencil}
          label="Partners log with you"
          description="Even offline. It all adds up later."
        />
        <SettingsRow
          icon={Eye}
          label="Supporters follow along"
          description="Grandparents can look, but not change."
        />
        <SettingsRow
          icon={KeyRound}
          label="No email or password"
          description="Just your name and a recovery code."
        />
      </ListGroup>
    </StackScreen>
  );
}
