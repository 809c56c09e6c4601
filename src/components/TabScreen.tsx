import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { Action } from './action';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';
import { useToastPlacement } from './toast/useToastPlacement';
import { Touchable } from './Touchable';
import { useTabScreenInset } from './useTabScreenInset';

interface TabScreenProps {
  title?: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A header button on iOS and a floating button on Android. */
  primaryAction?: Action;
  /** `list` leaves scrolling and padding to the children; see useTabScreenInset. */
  body?: 'scroll' | 'list';
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

export function TabScreen({
  title,
  caption,
  leading,
  trailing,
  primaryAction,
  body = 'scroll',
  refreshControl,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const isAndroid = useTheme().platform === 'android';
  const safeAreaStyle = { paddingTop: useSafeAreaInsets().top };
  const floatingButtonStyle = { bottom: useTabScreenInset() };
  const bottomInset = useTabScreenInset(primaryAction !== undefined);
  const bottomInsetStyle = { paddingBottom: bottomInset };
  useToastPlacement('bottom', bottomInset - spacing.lg);

  const screenTitle = title ? <ScreenTitle title={title} caption={caption} /> : null;
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={styles.header}>
        <View style={styles.leading}>{leading}</View>
        {trailing}
        {primaryAction && !isAndroid && (
          <IconButton icon={Plus} {...primaryAction} variant="primary" />
        )}
      </View>
      {body === 'scroll' ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.content, bottomInsetStyle]}
        >
          {screenTitle}
          {children}
        </ScrollView>
      ) : (
        <View style={styles.list}>
          {screenTitle && <View style={styles.listTitle}>{screenTitle}</View>}
          {children}
        </View>
      )}
      {primaryAction && isAndroid && (
        <Touchable
          aria-label={primaryAction.label}
          onPress={() => primaryAction.onPress()}
          style={[styles.floatingButton, floatingButtonStyle]}
        >
          <Icon icon={primaryAction.icon ?? Plus} size={24} tone="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  list: { flex: 1 },
  listTitle: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
