import { useIsFocused } from '@react-navigation/native';

import type { Library } from '@/domain/library/library';
import { useApp } from '@/state/AppContext';
import { useLibrary } from '@/state/hooks';

/** Returns the current library. A change renders the caller again only if its screen is focused. */
export function useLibraryWhileFocused(): Library {
  const { store } = useApp();
  const isFocused = useIsFocused();
  return useLibrary((library) => (isFocused ? library : null)) ?? store.getState().library;
}
