import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldLabels {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

/** The caption, box and message shared by TextField and PressableField. */
export function FieldFrame({
  label,
  error,
  hint,
  isOptional = false,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="caption">{isOptional ? `${label} · optional` : label}</Text>
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {children}
      </View>
      {error ? (
        <Text role="alert" variant="secondary" tone="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
}));
