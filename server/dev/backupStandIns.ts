import type { BackupDependencies } from '../src/backup/module.js';
import type { CreateStandIns } from './standIns.js';

export const createBackupStandIns: CreateStandIns<BackupDependencies> = () => ({
  dependencies: {},
});
