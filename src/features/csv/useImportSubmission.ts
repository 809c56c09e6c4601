import { useMutation } from '@tanstack/react-query';

import { importBooks, type ImportInput, undoImport } from '@/domain/commands/importCommands';
import type { PlannedItem } from '@/domain/csv/planImport';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useRootNavigation } from '@/features/shell/useRootNavigation';

import { describeTotals, sumPlannedItems } from './importLabels';
import { waitForPaint } from './waitForPaint';

export interface ImportSubmission {
  isImporting: boolean;
  /** `selectedItems` is what the preview shows for `input`. */
  submitImport: (input: ImportInput, selectedItems: readonly PlannedItem[]) => void;
}

export function useImportSubmission(): ImportSubmission {
  const navigation = useRootNavigation();
  const { runCommand, showUndoToast } = useCommandRunner();

  async function runImport(input: ImportInput, items: readonly PlannedItem[]): Promise<void> {
    await waitForPaint();
    const pendingResult = runCommand(importBooks, input);
    // Leaving at once keeps the preview from showing "Nothing new" while the import is stored.
    const hasReadBook = items.some(({ item }) => item.list === 'read');
    navigation.popTo('Home', { screen: hasReadBook ? 'Shelf' : 'WantToRead' });
    const result = await pendingResult;
    if (!result) return;
    showUndoToast(
      result,
      `Imported ${describeTotals(sumPlannedItems(items))}`,
      () => void runCommand(undoImport, result),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    gcTime: 0,
    throwOnError: true,
  });
  return {
    isImporting: isPending,
    submitImport: (input, selectedItems) => mutate(() => runImport(input, selectedItems)),
  };
}
