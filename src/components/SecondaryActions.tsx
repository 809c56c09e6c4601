import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from './action';
import { Button } from './Button';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** The links under a footer's main button. On a short window they yield to the keyboard. */
export function SecondaryActions({ actions }: { actions: readonly Action[] }): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  if (isKeyboardVisible && isShortWindow) return null;
  return (
    <View style={!isStacked && styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="plain" size="small" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
});
