import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { OpenSheetIdsContext } from '@/components/sheet/sheetContexts';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { withAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { useCameraPermission } from './useCameraPermission';
import { useScanHandler } from './useScanHandler';

const AIMING_HINT = 'Point at the barcode that starts with 978 or 979';
const OTHER_BARCODE_HINT =
  'That’s a price barcode. Look for one that starts with 978, also inside the cover.';

interface BarcodePanelProps {
  /** Leaves room for a lookup's outcome below the camera. */
  isCompact: boolean;
  /** On a short window, the found book replaces the camera. */
  hasFoundBook: boolean;
  isPaused: boolean;
  onIsbn: (isbn: string) => void;
  onSearchByKeyword: () => void;
}

export function BarcodePanel({
  isCompact,
  hasFoundBook,
  isPaused,
  onIsbn,
  onSearchByKeyword,
}: BarcodePanelProps): ReactElement | null {
  const styles = useStyles();
  const { barcodeScanner, links } = useApp().services;
  const permission = useCameraPermission();
  const isShortWindow = useIsShortWindow();
  const isFocused = useIsFocused();
  const isBehindSheet = useContext(OpenSheetIdsContext).length > 0;
  const isActive = useIsForeground() && isFocused && !isBehindSheet && !isPaused;
  const { handleScan, hasSeenOtherBarcode } = useScanHandler(isActive, onIsbn);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const keywordAction = { label: 'Search by keyword', icon: Search, onPress: onSearchByKeyword };

  if (hasFoundBook && isShortWindow) return null;
  if (isCompact && (permission === 'denied' || hasFailed)) return null;
  if (permission === 'denied') {
    return (
      <EmptyState
        illustration="camera"
        title="Allow the camera to scan"
        message="Oncemore needs the camera to read a book’s barcode. It saves no pictures."
        action={{ label: 'Open Settings', onPress: () => void links.openAppSettings() }}
        secondaryAction={keywordAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        illustration="camera"
        title="The camera isn’t available"
        message="Another app may be using it. You can still find the book by its title."
        action={keywordAction}
        secondaryAction={{ label: 'Try the camera again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View
      style={[
        styles.camera,
        isShortWindow && styles.shortCamera,
        isCompact && styles.compactCamera,
      ]}
    >
      {permission === 'granted' && (
        <View style={StyleSheet.absoluteFill}>
          <barcodeScanner.ScannerView
            isActive={isActive}
            isTorchOn={isTorchOn && isActive}
            onScan={handleScan}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
      <View
        style={[styles.frame, isShortWindow && styles.shortFrame, isCompact && styles.compactFrame]}
      />
      {(!isCompact || hasSeenOtherBarcode) && (
        <View aria-live="polite" style={styles.hint}>
          <Text variant="secondary" tone="onCamera" align="center">
            {hasSeenOtherBarcode ? OTHER_BARCODE_HINT : AIMING_HINT}
          </Text>
        </View>
      )}
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? 'Turn off the flashlight' : 'Turn on the flashlight'}
        variant={isTorchOn ? 'primary' : 'outlined'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  camera: {
    minHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.cameraBackground,
  },
  shortCamera: { minHeight: 260 },
  compactCamera: { minHeight: 150 },
  frame: {
    width: '70%',
    height: 120,
    borderWidth: 2,
    borderRadius: radius.button,
    borderColor: colors.onCamera,
    pointerEvents: 'none',
  },
  shortFrame: { width: '60%', height: 96 },
  compactFrame: { width: '55%', height: 72 },
  hint: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: withAlpha(colors.cameraBackground, 0.75),
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
