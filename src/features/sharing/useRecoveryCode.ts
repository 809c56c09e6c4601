import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount, useSync } from './syncHooks';

/** The recovery code that this phone's keychain holds, or null. */
export function useRecoveryCode(): UseQueryResult<string | null> {
  const sync = useSync();
  const savedAt = useAccount()?.recoveryCodeSavedAt;
  return useQuery({
    queryKey: ['recoveryCode', savedAt],
    queryFn: () => sync.getRecoveryCode(),
    gcTime: 0,
  });
}
