import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { TabBarFade } from './TabBarFade';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTabBarLayout } from './useTabBarLayout';

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Overlays the bottom of the screen: floating on iOS, docked on Android. */
export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const isDocked = useTheme().platform === 'android';
  const { height, bottomOffset } = useTabBarLayout();
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  const barStyle = isDocked
    ? [styles.dockedBar, { height: height + bottomOffset, paddingBottom: bottomOffset }]
    : [styles.floatingBar, { height, bottom: bottomOffset }];
  return (
    <>
      {!isDocked && <TabBarFade />}
      <View role="tablist" style={[styles.bar, barStyle]}>
        {tabs.map(({ key, label, icon }) => {
          const isSelected = key === selectedKey;
          const tone = isSelected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(key)}
              style={[
                styles.tab,
                isDocked ? styles.dockedTab : styles.floatingTab,
                isSelected && !isDocked && styles.selected,
              ]}
            >
              <View
                style={
                  isDocked && [
                    styles.indicator,
                    isNarrow && styles.narrowIndicator,
                    isSelected && styles.selected,
                  ]
                }
              >
                <Icon icon={icon} size={22} tone={tone} />
              </View>
              <Text
                variant="tabLabel"
                tone={tone}
                numberOfLines={1}
                allowFontScaling={!isNarrow}
                adjustsFontSizeToFit
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floatingBar: {
    left: 14,
    right: 14,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  dockedBar: { left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floatingTab: { gap: 3, paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  dockedTab: { gap: spacing.xs },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  narrowIndicator: { width: 56 },
  selected: { backgroundColor: colors.accentTint },
  selectedLabel: { fontFamily: fonts.semibold },
}));
