import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import type { Action } from './action';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { Text } from './Text';
import { useFontScale } from './useFontScale';
import { useIsShortWindow } from './useIsShortWindow';

const MAX_TEXT_WIDTH = 300;
const MAX_ACTIONS_WIDTH = 270;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const fontScale = useFontScale();
  const textWidthStyle = { maxWidth: MAX_TEXT_WIDTH * fontScale };
  const actionsWidthStyle = { maxWidth: MAX_ACTIONS_WIDTH * fontScale };
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <Illustration name={illustration} />
      <View style={[styles.text, textWidthStyle]}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={[styles.actions, actionsWidthStyle]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="tinted" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  shortContainer: { gap: spacing.md, paddingVertical: 0 },
  text: { width: '100%', gap: spacing.sm },
  actions: { width: '100%', gap: 10 },
});
