import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { RestoreSource } from './restoreBackup';
import { RestoreSheet } from './RestoreSheet';

/** Resolves to null if the user cancels. */
type SourceLoader = () => Promise<RestoreSource | null>;

export interface RestoreSourceLoader {
  /** Reads and validates a backup, then opens its confirmation. */
  loadSource: (loader: SourceLoader) => void;
  retry: () => void;
  isLoading: boolean;
  error: Error | null;
  /** The confirmation, which the caller renders. */
  sheet: ReactElement | null;
}

export function useRestoreSource(): RestoreSourceLoader {
  // A backup can be large, so the mutation cache must not hold it after the sheet closes.
  const { mutate, reset, variables, data, isPending, error } = useMutation({
    mutationFn: (loader: SourceLoader) => loader(),
    gcTime: 0,
  });
  return {
    loadSource: mutate,
    retry: () => variables && mutate(variables),
    isLoading: isPending,
    error,
    sheet: data ? <RestoreSheet source={data} onClose={reset} /> : null,
  };
}
