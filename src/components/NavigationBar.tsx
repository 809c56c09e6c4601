import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface NavigationBarProps {
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function NavigationBar({ title, onBack, trailing }: NavigationBarProps): ReactElement {
  const isAndroid = useTheme().platform === 'android';
  return (
    <View style={styles.bar}>
      <View style={!isAndroid && styles.side}>
        {onBack && (
          <IconButton
            icon={isAndroid ? ArrowLeft : ChevronLeft}
            label="Back"
            variant={isAndroid ? 'plain' : 'outlined'}
            onPress={onBack}
            style={isAndroid && styles.androidBack}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant={isAndroid ? 'subheading' : 'barTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  androidBack: { marginLeft: -spacing.md },
  title: { flexShrink: 1 },
});
