import { type ReactElement, type ReactNode, useContext } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { IsInSheetContext, IsSheetClosingContext } from './sheet/sheetContexts';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDanger?: boolean;
  isLoading?: boolean;
  isOpen?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDanger = false,
  isLoading,
  isOpen = true,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const safeAreaStyle = { marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg };
  const isSheetClosing = useContext(IsSheetClosingContext);
  if (!isOpen || isSheetClosing) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View onAccessibilityEscape={onCancel} style={[styles.dialog, safeAreaStyle]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.group}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text tone="secondary">{message}</Text> : null}
            </View>
            <IsInSheetContext value={false}>{children}</IsInSheetContext>
            <View style={styles.group}>
              <Button
                label={confirmLabel}
                variant={isDanger ? 'danger' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="plain" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.gutter, padding: spacing.xl, paddingBottom: spacing.md },
  group: { gap: spacing.sm },
}));
