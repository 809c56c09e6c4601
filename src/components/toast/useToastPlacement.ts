import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

export interface ToastPlacement {
  edge: 'top' | 'bottom';
  /** The distance from that edge of the window that the toast must leave uncovered. */
  offset: number;
}

export const RegisterToastPlacementContext = createContext<
  ((placement: ToastPlacement) => () => void) | null
>(null);

/** Like useIsFocused, but true outside a navigator, where that hook throws. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return (): void => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Positions toasts while the calling screen is focused. */
export function useToastPlacement(edge: ToastPlacement['edge'], offset: number): void {
  const registerPlacement = useContext(RegisterToastPlacementContext);
  const isFocused = useIsScreenFocused();
  useEffect(
    () => (isFocused ? registerPlacement?.({ edge, offset }) : undefined),
    [registerPlacement, isFocused, edge, offset],
  );
}
