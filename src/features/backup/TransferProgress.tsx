import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface TransferProgressProps {
  label: string;
  fraction: number;
}

/** An empty bar looks stalled while the request waits for its first byte. */
const MIN_FRACTION = 0.05;

export function TransferProgress({ label, fraction }: TransferProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      <ProgressBar size="thin" label={label} progress={Math.max(fraction, MIN_FRACTION)} />
      <Text variant="secondary" aria-hidden>
        {label}…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
