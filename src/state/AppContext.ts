import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import { v4 as createUuid } from 'uuid';

import { createHttpClient } from '@/api/httpClient';
import { createDateFormatter, type DateFormatter } from '@/domain/dateFormatter';
import type { Services } from '@/services/Services';
import type { Snapshot } from '@/storage/snapshot';

import { type ClockStore, createClockStore } from './clockStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createPhotoStore, type PhotoStore } from './photoStore';

/** The stores and clients of one running app. */
export interface AppDependencies {
  services: Services;
  store: LibraryStore;
  photoStore: PhotoStore;
  clock: ClockStore;
  httpClient: AxiosInstance;
  dateFormatter: DateFormatter;
}

export function createAppDependencies(services: Services, snapshot: Snapshot): AppDependencies {
  const { storage, getNow, device } = services;
  const dateFormatter = createDateFormatter({
    regionCode: device.getRegionCode(),
    uses24HourClock: device.uses24HourClock(),
  });
  return {
    services,
    store: createLibraryStore({ storage, getNow, createId: createUuid, dateFormatter }, snapshot),
    photoStore: createPhotoStore(services.fileStore),
    clock: createClockStore(getNow),
    httpClient: createHttpClient(services),
    dateFormatter,
  };
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useApp(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) throw new Error('useApp was called outside of AppContext.');
  return dependencies;
}
