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
  isDisabled?: boolean;
}

interface SelectionRowProps extends SelectionRowContent {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

/** The layout shared by CheckboxRow, RadioRow and SwitchRow. */
export function SelectionRow({
  role,
  label,
  description,
  leading,
  isChecked,
  isDisabled,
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
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[rowStyles.row, rowInset]}
    >
      {leading}
      <RowLabel label={label} description={description} />
      <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
        {isChecked && role === 'checkbox' && <Icon icon={Check} size={16} tone="onAccent" />}
        {isChecked && role === 'radio' && <View style={styles.dot} />}
        {role === 'switch' && <View style={[styles.thumb, isChecked && styles.checkedThumb]} />}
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
  switch: { width: 50, height: 30, paddingHorizontal: 2, borderRadius: radius.pill },
  thumb: {
    alignSelf: 'flex-start',
    width: 18,
    height: 18,
    marginLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { alignSelf: 'flex-end', width: 23, height: 23, backgroundColor: colors.onAccent },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
