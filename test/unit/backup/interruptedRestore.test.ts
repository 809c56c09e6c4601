import { undoPointsDocument } from '@/features/backup/backupDocuments';
import { readBackup } from '@/features/backup/backupSnapshot';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { loadUndoPoint } from '@/features/backup/restoreSources';
import { createAppDependencies } from '@/state/AppContext';
import { readDocument } from '@/storage/snapshot';
import { createSyncService } from '@/sync/syncService';

import { createLargeDataSet } from '../../../dev/sampleData/createLargeDataSet';
import { buildSnapshot, buildStorageEntries } from '../../../dev/sampleData/recordBuilders';
import { createFakeServices } from '../../fakes/createFakeServices';
import { BACKUP_TIME, buildBackupText, indexRecords } from '../../fixtures/backups';
import { loadStoredSnapshot } from '../createTestStore';

const oldRecords = createLargeDataSet(BACKUP_TIME, 40, 1);
const newRecords = createLargeDataSet(BACKUP_TIME, 60, 2);
const oldData = indexRecords(buildSnapshot(oldRecords).library);
const newData = indexRecords(buildSnapshot(newRecords).library);
const source = { origin: 'file', backup: readBackup(buildBackupText(newRecords)) } as const;

async function startPhone() {
  const services = createFakeServices({ storageEntries: buildStorageEntries(oldRecords) });
  const app = createAppDependencies(services, await loadStoredSnapshot(services.storage));
  return { services, app: { ...app, sync: createSyncService(app) } };
}

/** Lets `callCount` storage calls succeed, and returns what the next launch loads. */
async function interruptRestore(callCount: number) {
  const { services, app } = await startPhone();
  services.storage.remainingCallCount = callCount;
  const isRestored = await restoreBackup(app, source, 'replace').then(
    () => true,
    () => false,
  );
  services.storage.remainingCallCount = Infinity;
  return { services, isRestored, snapshot: await loadStoredSnapshot(services.storage) };
}

async function countRestoreWrites(): Promise<number> {
  return (await interruptRestore(Infinity)).services.storage.writes.length;
}

test('a restore interrupted at any storage call leaves the old data or the new, whole', async () => {
  const outcomes = new Set<boolean>();
  for (let callCount = await countRestoreWrites(); callCount >= 0; callCount -= 1) {
    const { isRestored, snapshot } = await interruptRestore(callCount);

    expect(indexRecords(snapshot.library)).toEqual(isRestored ? newData : oldData);
    outcomes.add(isRestored);
  }
  expect(outcomes).toEqual(new Set([true, false]));
});

test('the undo point is stored with the first write of the new data', async () => {
  const { services, snapshot } = await interruptRestore(1);

  const undoPoints = readDocument(snapshot, undoPointsDocument);
  const sources = await Promise.all(undoPoints.map((point) => loadUndoPoint(services, point)));

  expect(sources.map(({ backup }) => indexRecords(backup.library))).toEqual([oldData]);
});

test('a failed restore is not stored by a later write', async () => {
  const { services, app } = await startPhone();
  services.storage.isWriteFailing = true;
  await expect(restoreBackup(app, source, 'replace')).rejects.toThrow('couldn’t save');
  services.storage.isWriteFailing = false;

  await app.store.saveChanges();

  expect(indexRecords((await loadStoredSnapshot(services.storage)).library)).toEqual(oldData);
});

test('nothing is replaced if the undo file cannot be written', async () => {
  const { services, app } = await startPhone();
  jest.spyOn(services.fileStore, 'writeText').mockRejectedValue(new Error('No space left.'));

  await expect(restoreBackup(app, source, 'replace')).rejects.toThrow('couldn’t save');

  expect(services.storage.writes).toEqual([]);
});
