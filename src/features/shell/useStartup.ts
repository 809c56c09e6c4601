import { useCallback, useEffect, useState } from 'react';

import type { Services } from '@/services/Services';
import { type AppDependencies, createAppDependencies } from '@/state/AppContext';
import { type LoadFailure, loadSnapshot } from '@/storage/loadSnapshot';

export type Startup =
  | { status: 'loading' }
  | { status: 'failed'; failure: LoadFailure }
  | { status: 'ready'; dependencies: AppDependencies; opensRestore: boolean };

export interface ReloadOptions {
  opensRestore: boolean;
}

async function loadApp(services: Services, options: ReloadOptions): Promise<Startup> {
  const result = await loadSnapshot(services.storage);
  if (result.status !== 'loaded') return { status: 'failed', failure: result };
  const dependencies = createAppDependencies(services, result.snapshot);
  await dependencies.photoStore.loadPhotos();
  return { status: 'ready', dependencies, ...options };
}

/** Loads the stored data behind the splash screen. */
export function useStartup(services: Services): {
  startup: Startup;
  reload: (options: ReloadOptions) => Promise<void>;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const reload = useCallback(
    (options: ReloadOptions) => loadApp(services, options).then(setStartup),
    [services],
  );

  useEffect(() => {
    void reload({ opensRestore: false });
  }, [reload]);

  const isLoading = startup.status === 'loading';
  useEffect(() => {
    if (!isLoading) services.device.hideSplashScreen();
  }, [isLoading, services]);

  return { startup, reload };
}
