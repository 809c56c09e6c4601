import { useCallback } from 'react';

import { type ToastChip, useToast } from '@/components/toast/useToast';
import { copyReadingToSiblings, logReading } from '@/domain/commands/readingCommands';
import { undoChanges } from '@/domain/commands/undoChanges';
import type { Book } from '@/domain/records';
import { getBookTotal } from '@/domain/totals';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useApp } from '@/state/AppContext';
import type { CommandResult } from '@/state/libraryStore';
import { listEditableChildShelves } from '@/state/shelfActions';

import { describeTotal } from './describeTotal';
import { useReadingSheet } from './ReadingSheetProvider';

/** Returns the "+1" action: it logs a reading for now and offers a note, Undo and the siblings. */
export function useQuickLog(): (book: Book) => Promise<void> {
  const { store, services } = useApp();
  const { runCommand } = useCommandRunner();
  const { showToast } = useToast();
  const { openReadingSheet } = useReadingSheet();

  const showQuickLogToast = useCallback(
    (book: Book, result: CommandResult, readingId: string) => {
      /** By shelf id. A promise, so that a second tap during the write cannot log twice. */
      const siblingResults = new Map<string, Promise<CommandResult | null>>();

      async function undoResults(results: Promise<CommandResult | null>[]): Promise<void> {
        const executedCommands = (await Promise.all(results)).filter((item) => item !== null);
        await runCommand(undoChanges, executedCommands);
      }

      function toggleSibling(shelfId: string): void {
        const siblingResult = siblingResults.get(shelfId);
        if (siblingResult) {
          siblingResults.delete(shelfId);
          void undoResults([siblingResult]);
        } else {
          const input = { readingId, siblingShelfIds: [shelfId] };
          siblingResults.set(shelfId, runCommand(copyReadingToSiblings, input));
        }
        updateToast();
      }

      function updateToast(): void {
        const chips = listEditableChildShelves(store.getState())
          .filter(({ shelf }) => shelf.id !== book.shelfId)
          .map<ToastChip>(({ child, shelf }) => ({
            key: shelf.id,
            label: child.name,
            isSelected: siblingResults.has(shelf.id),
            onPress: () => toggleSibling(shelf.id),
          }));
        showToast({
          message: describeTotal(getBookTotal(store.getState().library, book.id)),
          actions: [
            { label: 'Add note', onPress: () => openReadingSheet({ bookId: book.id, readingId }) },
            {
              label: 'Undo',
              onPress: () =>
                void undoResults([Promise.resolve(result), ...siblingResults.values()]),
            },
          ],
          chips: chips.length > 0 ? { label: 'Also listening', items: chips } : undefined,
        });
      }

      updateToast();
    },
    [store, runCommand, showToast, openReadingSheet],
  );

  return useCallback(
    async (book) => {
      services.haptics.playTick();
      const result = await runCommand(logReading, { bookId: book.id });
      const reading = result?.changes[0]?.record;
      if (result?.isSaved && reading) showQuickLogToast(book, result, reading.id);
    },
    [services, runCommand, showQuickLogToast],
  );
}
