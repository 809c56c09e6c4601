import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useRegistrationStack } from '../useRegistrationStack';
import { ToastHost } from './ToastHost';
import { ToastContext, type ToastController, type ToastOptions } from './useToast';
import { RegisterToastPlacementContext, type ToastPlacement } from './useToastPlacement';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

function getTimeout({ actions, chips, tone }: ToastOptions): number {
  return actions?.length || chips || tone === 'danger' ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
}

/** An open sheet takes precedence over the screens beneath it. */
function selectPlacement(placements: ToastPlacement[]): ToastPlacement | undefined {
  return placements.find(({ edge }) => edge === 'top') ?? placements.at(-1);
}

/** Shows one toast at a time, above `children` and any sheets among them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastOptions & { touchY: number | null }) | null>(null);
  const lastTouchYRef = useRef<number | null>(null);
  const [placements, registerPlacement] = useRegistrationStack<ToastPlacement>();
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (options) => setToast({ ...options, touchY: lastTouchYRef.current }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(controller.hideToast, getTimeout(toast));
    return () => clearTimeout(timer);
  }, [toast, controller]);

  return (
    <ToastContext value={controller}>
      <RegisterToastPlacementContext value={registerPlacement}>
        <View
          onTouchStart={(event) => {
            lastTouchYRef.current = event.nativeEvent.pageY;
          }}
          style={styles.content}
        >
          {children}
        </View>
      </RegisterToastPlacementContext>
      {toast && (
        <ToastHost
          toast={toast}
          touchY={toast.touchY}
          placement={selectPlacement(placements)}
          onHide={controller.hideToast}
        />
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
