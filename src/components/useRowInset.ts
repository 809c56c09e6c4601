import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

/** The horizontal padding that a container gives its rows, so their pressed state spans its width. */
export const RowInsetContext = createContext<ViewStyle | null>(null);

export function useRowInset(): ViewStyle | null {
  return useContext(RowInsetContext);
}
