import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** True in the content of a sheet that is playing its closing animation. */
export const IsSheetClosingContext = createContext(false);

/** The ids of the open sheets, from bottom to top. */
export const OpenSheetIdsContext = createContext<readonly string[]>([]);

/** Adds a sheet to the stack and returns the function that removes it. */
export const RegisterSheetContext = createContext<((sheetId: string) => () => void) | null>(null);
