import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverFan } from '@/components/cover/CoverFan';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { spacing } from '@/theme/tokens';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { appVersion } = useApp().services.device;
  return (
    <StackScreen title="About" onBack={navigation.goBack}>
      <View style={styles.header}>
        <CoverFan />
        <Text role="heading" variant="screenTitle">
          Oncemore
        </Text>
        <Text variant="caption">Version {appVersion}</Text>
      </View>
      <ListGroup title="Your privacy">
        <ListRow
          title="Your records live on this phone"
          subtitle="They go to the Oncemore server only when you turn on sharing, and to Google Drive only when you back up. There are no ads."
        />
        <ListRow
          title="Looking up a book"
          subtitle="The ISBN or the words you search for are sent to the Oncemore server. Your child’s details are not."
        />
      </ListGroup>
      <ListGroup title="With thanks to">
        <ListRow title="Open Library" subtitle="Book details, shared by its contributors." />
        <ListRow
          title="Geist, Space Grotesk and Lucide"
          subtitle="Fonts under the SIL Open Font License, and icons under the ISC License."
        />
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', gap: spacing.sm } });
