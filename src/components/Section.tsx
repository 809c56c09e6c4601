import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, title ? styles.titled : null]}>
      {title ? (
        <Text role="heading" variant="caption">
          {title}
        </Text>
      ) : null}
      {children}
      {footnote ? <Text variant="secondary">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titled: { paddingTop: spacing.xs },
});
