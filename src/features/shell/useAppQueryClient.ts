import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsForeground } from './useIsForeground';

function createQueryClient(): QueryClient {
  // Offline, a request fails at once instead of pausing, so a screen can offer its alternative.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function useAppQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  const isForeground = useIsForeground();
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}
