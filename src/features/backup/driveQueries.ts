import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Instant } from '@/domain/records';
import type { BackupSummary } from '@/services/BackupStore';
import { useApp } from '@/state/AppContext';

import { updateDriveStatus } from './backupDocuments';
import { useBackupState } from './BackupProvider';

// Neither result outlives its screen, because any backup changes it.

export function useBackupsQuery(): UseQueryResult<BackupSummary[]> {
  const { backupStore } = useApp().services;
  const connectionCount = useBackupState((state) => state.connectionCount);
  return useQuery({
    gcTime: 0,
    queryKey: ['backups', connectionCount],
    queryFn: () => backupStore.listBackups(),
  });
}

/** Also stores the result in the Drive status, so that it can be shown offline. */
export function useLastBackupQuery(): UseQueryResult<Instant | null> {
  const { store, services } = useApp();
  const connectionCount = useBackupState((state) => state.connectionCount);
  return useQuery({
    gcTime: 0,
    queryKey: ['lastBackupAt', connectionCount],
    queryFn: async () => {
      const lastBackupAt = await services.backupStore.lastBackupAt();
      await updateDriveStatus(store, { lastBackupAt });
      return lastBackupAt;
    },
  });
}
