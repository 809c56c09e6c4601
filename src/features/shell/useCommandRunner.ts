import { useMemo } from 'react';

import { useToast } from '@/components/toast/useToast';
import type { Command } from '@/domain/commands/command';
import { undoChanges } from '@/domain/commands/undoChanges';
import { RuleError } from '@/domain/RuleError';
import { useApp } from '@/state/AppContext';
import type { CommandResult } from '@/state/libraryStore';

export interface CommandRunner {
  /** Shows a refusal as a toast and resolves to null. A form calls `store.executeCommand` instead. */
  runCommand: <Input>(command: Command<Input>, input: Input) => Promise<CommandResult | null>;
  /** Shows `message` with Undo, but only if the command ran and its write succeeded. */
  showUndoToast: (result: CommandResult | null, message: string, onUndo?: () => void) => void;
}

export function useCommandRunner(): CommandRunner {
  const { store } = useApp();
  const { showToast } = useToast();

  return useMemo(() => {
    async function runCommand<Input>(
      command: Command<Input>,
      input: Input,
    ): Promise<CommandResult | null> {
      try {
        return await store.executeCommand(command, input);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        showToast({ message: error.message, tone: 'danger' });
        return null;
      }
    }

    return {
      runCommand,
      showUndoToast: (result, message, onUndo) => {
        if (!result?.isSaved) return;
        const onPress = onUndo ?? (() => void runCommand(undoChanges, [result]));
        showToast({ message, actions: [{ label: 'Undo', onPress }] });
      },
    };
  }, [store, showToast]);
}
