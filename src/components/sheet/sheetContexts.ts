import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** The id of the most recently opened sheet that is still open. */
export const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Adds a sheet to the stack and returns the function that removes it. */
export const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);
