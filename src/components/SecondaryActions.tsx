import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Action } from './action';
import { Button } from './Button';
import { useIsShortWindow } from './useIsShortWindow';

/** The links under a footer's main button. On a short window they yield to the keyboard. */
export function SecondaryActions({ actions }: { actions: readonly Action[] }): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  if (isKeyboardVisible && isShortWindow) return null;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="plain" size="small" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: 2 },
});
