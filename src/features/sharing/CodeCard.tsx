import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/action';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface CodeCardProps {
  caption: string;
  footnote: string;
  primaryAction: Action;
  secondaryAction: Action;
  /** The code. */
  children: ReactNode;
}

export function CodeCard({
  caption,
  footnote,
  primaryAction,
  secondaryAction,
  children,
}: CodeCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.text}>
        <Text role="heading" variant="caption" align="center">
          {caption}
        </Text>
        {children}
        <Text variant="secondary" align="center">
          {footnote}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button {...primaryAction} style={styles.action} />
        <Button {...secondaryAction} variant="tinted" style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
