import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';
import { useRowInset } from './useRowInset';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors, platform } = useTheme();
  const rowInset = useRowInset();
  const androidThumbColor = value ? colors.accent : colors.textSecondary;
  const isAndroid = platform === 'android';
  return (
    <View style={[rowStyles.row, rowInset]}>
      {icon && <IconTile icon={icon} />}
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={10}
        trackColor={{ false: colors.border, true: isAndroid ? colors.accentMuted : colors.accent }}
        thumbColor={isAndroid ? androidThumbColor : undefined}
      />
    </View>
  );
}
