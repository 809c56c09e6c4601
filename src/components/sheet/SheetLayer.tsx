import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { durations } from '@/theme/tokens';

import { IsSheetClosingContext, OpenSheetIdsContext } from './sheetContexts';

interface SheetLayerProps {
  sheetId: string;
  children: ReactNode;
}

const CLOSING_TIMEOUT_MS = durations.slow * 2;

/**
 * Wraps a sheet and its backdrop in the portal, where they outlive their Sheet for the closing
 * animation. Touches are blocked during it, so a repeated tap neither saves twice nor reopens the
 * sheet. The timeout removes a sheet that was unmounted before its first layout, which
 * BottomSheetModal leaves in the portal.
 */
export function SheetLayer({ sheetId, children }: SheetLayerProps): ReactElement | null {
  const openSheetIds = useContext(OpenSheetIdsContext);
  const isClosing = !openSheetIds.includes(sheetId);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), CLOSING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (hasTimedOut) {
    return null;
  }
  return (
    <View
      aria-hidden={openSheetIds.at(-1) !== sheetId}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing ? styles.closing : styles.open]}
    >
      <IsSheetClosingContext value={isClosing}>{children}</IsSheetClosingContext>
      {isClosing && <View style={[StyleSheet.absoluteFill, styles.touchBlocker]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'box-only' },
  touchBlocker: { pointerEvents: 'auto' },
});
