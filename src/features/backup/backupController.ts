import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/domain/createTaskQueue';
import { readDocument } from '@/storage/snapshot';

import { type ConsentRouteName, driveStatusDocument, updateDriveStatus } from './backupDocuments';
import { type BackupFailure, toBackupFailure } from './backupFailure';
import { isAutomaticBackupDue } from './backupSchedule';
import type { RestoreMode } from './backupSnapshot';
import {
  type BackupOutcome,
  backUpToDrive,
  type DriveStep,
  saveChangedRecoveryCode,
  type StepListener,
} from './driveBackup';
import { type ConsentResult, finishConsent, openConsentPage } from './driveConnection';
import { downloadPhotos } from './drivePhotos';
import {
  restoreBackup,
  type RestoreDependencies,
  type RestoreOutcome,
  type RestoreSource,
} from './restoreBackup';
import { deleteExpiredUndoPoints } from './undoPoints';

export interface BackupState {
  isConnecting: boolean;
  connectionFailure: BackupFailure | null;
  /** The number of connections since launch. Cached Drive data belongs to one connection. */
  connectionCount: number;
  transfer: { step: DriveStep; fraction: number } | null;
}

/** Runs the backup work that outlives a screen. Only `restore` can reject. */
export interface BackupController {
  state: Omit<StoreApi<BackupState>, 'setState'>;
  startConnection(routeName: ConsentRouteName): Promise<void>;
  finishConnection(result: ConsentResult): Promise<void>;
  clearConnectionFailure(): void;
  backUp(options: { shouldConfirmShrinking: boolean }): Promise<BackupOutcome>;
  restore(source: RestoreSource, mode: RestoreMode): Promise<RestoreOutcome>;
  downloadPendingPhotos(): Promise<void>;
  /** Call it when the app opens or comes back online, and after a new connection or recovery code. */
  runDueTasks(options: { isOnline: boolean }): Promise<void>;
}

export function createBackupController(app: RestoreDependencies): BackupController {
  const { store, services } = app;
  const state = createStore<BackupState>(() => ({
    isConnecting: false,
    connectionFailure: null,
    connectionCount: 0,
    transfer: null,
  }));
  // A restore has its own queue, so that it never waits for a long photo transfer.
  const enqueueRestoreTask = createTaskQueue();
  const enqueueDriveTask = createTaskQueue();

  const onProgress: StepListener = (step, fraction) => {
    state.setState({ transfer: { step, fraction } });
  };

  function runTransfer<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueDriveTask(() => task().finally(() => state.setState({ transfer: null })));
  }

  async function runConnectionStep(task: () => Promise<void>): Promise<void> {
    state.setState({ isConnecting: true, connectionFailure: null });
    const connectionFailure = await task().then(() => null, toBackupFailure);
    state.setState({ isConnecting: false, connectionFailure });
  }

  function downloadPendingPhotos(): Promise<void> {
    return runTransfer(async () => {
      const snapshot = store.getState();
      if (!readDocument(snapshot, driveStatusDocument)?.hasPendingPhotoDownloads) return;
      const isComplete = await downloadPhotos(app, snapshot.library, (fraction) =>
        onProgress('downloadingPhotos', fraction),
      );
      await updateDriveStatus(store, { hasPendingPhotoDownloads: !isComplete });
    });
  }

  async function runAutomaticBackup(): Promise<void> {
    if (isAutomaticBackupDue(store.getState(), services.getNow())) {
      await backUpToDrive(app, { shouldConfirmShrinking: false, onProgress });
    } else if (readDocument(store.getState(), driveStatusDocument)?.isAutomatic) {
      await saveChangedRecoveryCode(app);
    }
  }

  return {
    state,
    downloadPendingPhotos,
    async startConnection(routeName) {
      // A second flow would replace the code verifier of the first.
      if (state.getState().isConnecting) return;
      await runConnectionStep(() => openConsentPage(app, routeName));
    },
    finishConnection: (result) =>
      runConnectionStep(async () => {
        // Queued, so that a running backup neither changes Drives nor reports a stale failure.
        await enqueueDriveTask(() => finishConsent(app, result));
        state.setState(({ connectionCount }) => ({ connectionCount: connectionCount + 1 }));
      }),
    clearConnectionFailure: () => state.setState({ connectionFailure: null }),
    backUp: (options) => runTransfer(() => backUpToDrive(app, { ...options, onProgress })),

    async restore(source, mode) {
      const outcome = await enqueueRestoreTask(() => restoreBackup(app, source, mode));
      void downloadPendingPhotos();
      return outcome;
    },

    async runDueTasks({ isOnline }) {
      const driveTasks = isOnline ? [runTransfer(runAutomaticBackup), downloadPendingPhotos()] : [];
      // A task that fails is still due at the next call.
      await Promise.allSettled([
        enqueueRestoreTask(() => deleteExpiredUndoPoints(app)),
        ...driveTasks,
      ]);
    },
  };
}
