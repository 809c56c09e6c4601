import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { useApp } from '@/state/AppContext';
import { useLibraryState } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

const RETRY_INTERVAL_MS = 5000;

/** While a change is unsaved, shows a banner above every screen and retries the write. */
export function SaveFailureNotice({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { store } = useApp();
  const hasUnsavedChanges = useLibraryState((state) => state.hasUnsavedChanges);
  const insets = useSafeAreaInsets();
  // The banner takes over the top inset from the screens below it.
  const screenInsets = useMemo(
    () => (hasUnsavedChanges ? { ...insets, top: 0 } : insets),
    [hasUnsavedChanges, insets],
  );
  const bannerInsetStyle = { marginTop: insets.top + spacing.sm };

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    const timer = setInterval(() => void store.saveChanges(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsavedChanges, store]);

  return (
    <View style={styles.container}>
      {hasUnsavedChanges && (
        <Banner
          tone="danger"
          title="Your latest changes aren’t saved yet"
          message="Keep Oncemore open and free up space on this phone. Earlier records are safe."
          action={{ label: 'Try saving again', onPress: () => void store.saveChanges() }}
          style={[styles.banner, bannerInsetStyle]}
        />
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.gutter },
}));
