import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  caption?: string;
}

export function ScreenTitle({ title, caption }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
