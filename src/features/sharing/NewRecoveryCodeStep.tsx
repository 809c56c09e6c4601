import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/illustrations/Illustration';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { Introduction } from './Introduction';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** On a shorter window, the illustration would push the code out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

interface NewRecoveryCodeStepProps {
  code: string;
  onDone: () => void;
}

export function NewRecoveryCodeStep({ code, onDone }: NewRecoveryCodeStepProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <StackScreen footer={<Button label="I’ve saved it" variant="tinted" onPress={onDone} />}>
      <View style={styles.artwork}>
        {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <Illustration name="bookmark" />}
      </View>
      <Introduction
        title="Save your recovery code"
        message="There’s no email or password. If you lose or change your phone, this code is the only way back into your account."
      />
      <RecoveryCodeCard code={code} />
      <Text variant="secondary" align="center">
        You can see it again in Settings, under Sharing.
      </Text>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ artwork: { alignItems: 'center', paddingTop: spacing.lg } });
