import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { useAccount, useSync } from '@/features/sharing/syncHooks';
import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { useIsOnline } from '@/state/hooks';

import {
  type BackupController,
  type BackupState,
  createBackupController,
} from './backupController';
import { useConsentLinks } from './useConsentLinks';

const BackupContext = createContext<BackupController | null>(null);

/** Mount it inside the navigation container and outside `SheetProvider`. */
export function BackupProvider({ children }: { children: ReactNode }): ReactElement {
  const app = useApp();
  const sync = useSync();
  const [controller] = useState(() => createBackupController({ ...app, sync }));
  const recoveryCodeSavedAt = useAccount()?.recoveryCodeSavedAt;
  const connectionCount = useStore(controller.state, (state) => state.connectionCount);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useConsentLinks(controller);
  useEffect(() => {
    if (isForeground) void controller.runDueTasks({ isOnline });
  }, [controller, isForeground, isOnline, connectionCount, recoveryCodeSavedAt]);
  return <BackupContext value={controller}>{children}</BackupContext>;
}

export function useBackupController(): BackupController {
  const controller = useContext(BackupContext);
  if (!controller) throw new Error('useBackupController was called outside of BackupProvider.');
  return controller;
}

export function useBackupState<Value>(select: (state: BackupState) => Value): Value {
  return useStore(useBackupController().state, select);
}
