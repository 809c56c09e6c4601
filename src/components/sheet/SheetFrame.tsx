import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Footer } from '../Footer';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useBottomPadding } from '../useBottomPadding';
import { RowInsetContext } from '../useRowInset';
import { IsInSheetContext } from './sheetContexts';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface SheetContent {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Pinned under the scrolling body and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export interface SheetFrameProps extends SheetContent {
  dialog: ReactNode;
  /** True if the content is taller than the window allows. */
  isOverflowing: boolean;
  onRequestClose: () => void;
  /** Receives the height at which the body would not need to scroll. */
  onHeightChange: (height: number) => void;
}

export function SheetFrame({
  title,
  subtitle,
  leading,
  footer,
  children,
  dialog,
  isOverflowing,
  onRequestClose,
  onHeightChange,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const bottomPaddingStyle = { paddingBottom: useBottomPadding() };
  const { scrollViewRef, bodyRef, handleViewportLayout } = useFocusedInputScroll();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = headerHeight + bodyHeight + (footer ? footerHeight : 0);

  useEffect(() => {
    if (height > 0) {
      onHeightChange(Math.ceil(height));
    }
  }, [height, onHeightChange]);

  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-label={title}

        onAccessibilityEscape={onRequestClose}
        style={styles.frame}
      >
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={styles.header}
        >
          <View style={styles.grabber} />
          <View style={styles.titleRow}>
            {leading}
            <View style={styles.titles}>
              <Text role="heading" variant="subheading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} label="Close" onPress={onRequestClose} />
          </View>
        </View>
        <BottomSheetScrollView
          ref={scrollViewRef}
          onLayout={handleViewportLayout}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <View
            ref={bodyRef}
            onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
            style={[styles.body, !footer && bottomPaddingStyle]}
          >
            <RowInsetContext value={null}>{children}</RowInsetContext>
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <Footer hasDivider={isOverflowing} onHeightChange={setFooterHeight}>
            {footer}
          </Footer>
        ) : null}
      </View>
      {dialog}
    </IsInSheetContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  scrollView: { flex: 1 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
