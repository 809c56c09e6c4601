import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from '@/components/DiscardDialog';

export interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactElement | null;
  /** Call this after saving, before leaving the screen. */
  allowLeaving: () => void;
}

/** Asks before the user leaves a screen with edits, by a button, a swipe or Android's back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
