import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyChanges, assertWithinRecordLimits } from '@/domain/commands/applyChanges';
import type { Command } from '@/domain/commands/command';
import type { ExecutedCommand } from '@/domain/commands/undoChanges';
import type { DateFormatter } from '@/domain/dateFormatter';
import { groupChangesByShelfId } from '@/domain/library/shelfRecords';
import type { RecordChange } from '@/domain/recordChange';
import { RuleError } from '@/domain/RuleError';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import {
  readDocument,
  type Snapshot,
  type StoredDocument,
  updateDocument,
} from '@/storage/snapshot';
import { createSnapshotWriter } from '@/storage/snapshotWriter';

import { accountDocument, canEditShelf, getShelfRole } from './sharingDocuments';

export interface LibraryState extends Snapshot {
  /** True while the state holds changes that the last write failed to store. */
  readonly hasUnsavedChanges: boolean;
}

export interface CommandResult extends ExecutedCommand {
  /** If false, the changes are in memory and the next write includes them. */
  isSaved: boolean;
}

/**
 * The phone's data. Each method changes the state synchronously and then stores the change in one
 * transaction; a returned boolean tells whether that write succeeded.
 */
export interface LibraryStore extends Omit<StoreApi<LibraryState>, 'setState'> {
  /** Runs a user action. Rejects with a `RuleError`, and changes nothing, if a rule refuses it. */
  executeCommand<Input>(command: Command<Input>, input: Input): Promise<CommandResult>;
  /** Calls `listener` after each command has changed the state. Sync and restore never call it. */
  subscribeToCommands(listener: (command: ExecutedCommand) => void): () => void;
  /** Replaces the snapshot without checking a rule or marking records, as sync and restore need. */
  writeSnapshot(update: (snapshot: Snapshot) => Snapshot): Promise<boolean>;
  writeDocument<Value>(
    document: StoredDocument<Value>,
    update: (value: Value) => Value,
  ): Promise<boolean>;
  /** Stores any unsaved changes. */
  saveChanges(): Promise<boolean>;
}

export interface LibraryStoreDependencies {
  storage: KeyValueStorage;
  getNow: () => Date;
  createId: () => string;
  dateFormatter: DateFormatter;
}

function assertPermitted(snapshot: Snapshot, changes: readonly RecordChange[]): void {
  groupChangesByShelfId(snapshot.library, changes).forEach((shelfChanges, shelfId) => {
    if (shelfId === undefined) return;
    if (!canEditShelf(snapshot, shelfId)) throw new RuleError('This shelf is read-only for you.');
    const deletesChild = shelfChanges.some(
      ({ recordType, record }) => recordType === 'child' && record.deleted,
    );
    if (deletesChild && getShelfRole(snapshot, shelfId) !== 'owner') {
      throw new RuleError('Only the owner of this shelf can delete it.');
    }
  });
}

/** `initialSnapshot` is what `loadSnapshot` read from `dependencies.storage`. */
export function createLibraryStore(
  dependencies: LibraryStoreDependencies,
  initialSnapshot: Snapshot,
): LibraryStore {
  const { storage, getNow, createId, dateFormatter } = dependencies;
  const storeSnapshot = createSnapshotWriter(storage, initialSnapshot);
  const store = createStore<LibraryState>(() => ({ ...initialSnapshot, hasUnsavedChanges: false }));
  const { getState, getInitialState, subscribe } = store;
  const commandListeners = new Set<(command: ExecutedCommand) => void>();

  async function saveChanges(): Promise<boolean> {
    const isSaved = await storeSnapshot(getState());
    if (getState().hasUnsavedChanges === isSaved) store.setState({ hasUnsavedChanges: !isSaved });
    return isSaved;
  }

  function writeSnapshot(update: (snapshot: Snapshot) => Snapshot): Promise<boolean> {
    const { library, documents } = update(getState());
    store.setState({ library, documents });
    return saveChanges();
  }

  async function executeCommand<Input>(
    command: Command<Input>,
    input: Input,
  ): Promise<CommandResult> {
    const previous = getState();
    const now = getNow();
    const userId = readDocument(previous, accountDocument)?.userId ?? null;
    const context = { library: previous.library, now, userId, createId, dateFormatter };

    const changes = command(context, input);
    const library = applyChanges(previous.library, changes, now);
    const next = { library, documents: previous.documents };
    assertPermitted(next, changes);
    assertWithinRecordLimits(previous.library, library);

    const executedCommand = { previousLibrary: previous.library, changes };
    const pendingWrite = writeSnapshot(() => next);
    commandListeners.forEach((listener) => listener(executedCommand));
    return { ...executedCommand, isSaved: await pendingWrite };
  }

  return {
    getState,
    getInitialState,
    subscribe,
    subscribeToCommands: (listener) => {
      commandListeners.add(listener);
      return () => commandListeners.delete(listener);
    },
    executeCommand,
    writeSnapshot,
    saveChanges,
    writeDocument: (document, update) =>
      writeSnapshot((snapshot) => updateDocument(snapshot, document, update)),
  };
}
