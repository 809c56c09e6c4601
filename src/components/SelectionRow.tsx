import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius } from '@/theme/tokens';

import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';
import { Touchable } from './Touchable';
import { useRowInset } from './useRowInset';

export interface SelectionRowContent {
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectionRowProps extends SelectionRowContent {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

/** The layout shared by CheckboxRow and RadioRow. */
export function SelectionRow({
  role,
  label,
  description,
  leading,
  isChecked,
  onPress,
}: SelectionRowProps): ReactElement {
  const styles = useStyles();
  const rowInset = useRowInset();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[rowStyles.row, rowInset]}
    >
      {leading}
      <RowLabel label={label} description={description} />
      <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
        {isChecked && role === 'checkbox' && <Icon icon={Check} size={16} tone="onAccent" />}
        {isChecked && role === 'radio' && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
