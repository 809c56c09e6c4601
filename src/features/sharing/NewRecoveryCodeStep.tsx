import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/illustrations/Illustration';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { spacing } from '@/theme/tokens';

import { Introduction } from './Introduction';
import { RecoveryCodeCard } from './RecoveryCodeCard';

interface NewRecoveryCodeStepProps {
  code: string;
  onDone: () => void;
}

export function NewRecoveryCodeStep({ code, onDone }: NewRecoveryCodeStepProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <StackScreen footer={<Button label="I’ve saved it" variant="tinted" onPress={onDone} />}>
      {!isShortWindow && (
        <View style={styles.artwork}>
          <Illustration name="key" />
        </View>
      )}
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
