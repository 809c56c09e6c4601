import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useRowInset } from './useRowInset';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  /** At the default text size. Larger text gets more lines. */
  titleLineCount?: number;
  titleVariant?: 'rowTitle' | 'body';
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  onLongPress,
  accessibilityLabel,
  titleLineCount = 2,
  titleVariant = 'rowTitle',
  hasChevron = false,
}: ListRowProps): ReactElement {
  const rowInset = useRowInset();
  const scaledLineCount = Math.ceil(titleLineCount * useFontScale());
  const contentStyle = [rowStyles.row, styles.content];
  const content = (
    <>
      {leading}
      <View style={rowStyles.text}>
        <Text variant={titleVariant} numberOfLines={scaledLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" />}
    </>
  );
  return (
    <View style={[styles.container, rowInset]}>
      {onPress || onLongPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, paddingVertical: spacing.md },
});
