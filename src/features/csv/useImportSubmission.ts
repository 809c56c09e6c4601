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
    const result = await runCommand(importBooks, input);
    if (!result) return;
    const screen = items.some(({ item }) => item.list === 'read') ? 'Shelf' : 'WantToRead';
    if (navigation.isFocused()) navigation.popTo('Home', { screen });
    showUndoToast(
      result,
      `Added ${describeTotals(sumPlannedItems(items))}`,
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
