import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';

/** Replaces a screen whose record was deleted while it was open, for example by sync. */
export function MissingRecordScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <StackScreen onBack={navigation.goBack}>
      <EmptyState
        illustration="noMatches"
        title={title}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackScreen>
  );
}
