import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';
import { spacing } from '@/theme/tokens';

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
          <View style={styles.links}>
            <Button
              label="I have an invite"
              variant="plain"
              size="small"
              onPress={() => navigation.navigate('AcceptInvite')}
            />
            <Button
              label="Use a recovery code"
              variant="plain"
              size="small"
              onPress={() => navigation.navigate('SignIn')}
            />
          </View>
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

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
