import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type RefreshControlProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

import { Footer } from './Footer';
import { NavigationBar, type NavigationBarProps } from './NavigationBar';
import { useToastPlacement } from './toast/useToastPlacement';
import { useBottomPadding } from './useBottomPadding';

interface StackScreenProps extends NavigationBarProps {
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** `list` leaves scrolling and padding to the children. */
  body?: 'scroll' | 'list';
  refreshControl?: ReactElement<RefreshControlProps>;
  /** A new value scrolls the body to its top, where the outcome of a footer's action appears. */
  scrollResetKey?: string | boolean | null;
  children: ReactNode;
}

export function StackScreen({
  title,
  onBack,
  trailing,
  footer,
  body = 'scroll',
  refreshControl,
  scrollResetKey,
  children,
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const safeAreaStyle = { paddingTop: useSafeAreaInsets().top };
  const bottomPadding = useBottomPadding();
  const bottomPaddingStyle = { paddingBottom: bottomPadding };
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  // The keyboard covers the safe area, so the footer gives up that part of its padding.
  const keyboardOverlap = bottomPadding - spacing.md;
  useToastPlacement('bottom', Math.max(footerHeight, bottomPadding));

  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - spacing.lg > viewportHeight;

  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {title || onBack || trailing ? (
        <NavigationBar title={title} onBack={onBack} trailing={trailing} />
      ) : null}
      {body === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          bottomOffset={Math.max(footerHeight - keyboardOverlap, 0) + spacing.xxl}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, !footer && bottomPaddingStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }} style={styles.footer}>
          <Footer
            hasDivider={body === 'list' || isOverflowing}
            onHeightChange={setMeasuredFooterHeight}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: { backgroundColor: colors.background },
}));
