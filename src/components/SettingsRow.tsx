import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRowInset } from './useRowInset';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  value?: string | null;
  description?: string;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  icon,
  label,
  value,
  description,
  onPress,
  isDanger = false,
  isDisabled,
}: SettingsRowProps): ReactElement {
  const rowStyle = [rowStyles.row, useRowInset()];
  const content = (
    <>
      <IconTile icon={icon} isDanger={isDanger} />
      <View style={rowStyles.text}>
        <View style={styles.labelAndValue}>
          <Text variant="rowLabel" tone={isDanger ? 'danger' : 'primary'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text variant="secondary" style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {!isDanger && <Icon icon={ChevronRight} size={18} tone="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
