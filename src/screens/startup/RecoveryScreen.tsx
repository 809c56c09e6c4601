import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { ToastProvider } from '@/components/toast/ToastProvider';
import type { ReloadOptions } from '@/features/shell/useStartup';
import { getExportLocation } from '@/services/FileStore';
import type { Services } from '@/services/Services';
import { recoverStorage } from '@/state/recoverStorage';
import type { CorruptStorage, LoadFailure } from '@/storage/loadSnapshot';
import { exportRawData } from '@/storage/recovery';

const RAW_DATA_FILE = getExportLocation('oncemore-raw-data.json');

const EXPLANATIONS: Record<LoadFailure['status'], { title: string; message: string }> = {
  corrupt: {
    title: 'Some records can’t be read',
    message:
      'Nothing has been erased. Whichever you choose, the damaged part is kept on this phone.',
  },
  unavailable: {
    title: 'Your records didn’t open',
    message: 'Nothing has been erased. Try again, or restart your phone.',
  },
  newerLayout: {
    title: 'Update Oncemore',
    message: 'Your records were saved by a newer version. Update the app to open them.',
  },
};

const UNCOPYABLE_VALUE_MESSAGE =
  'Nothing has been erased yet. Try again first: restoring or continuing gives up the damaged part.';

function getExplanation(failure: LoadFailure): { title: string; message: string } {
  const explanation = EXPLANATIONS[failure.status];
  const hasUncopyableValue =
    failure.status === 'corrupt' && Object.values(failure.unreadableEntries).includes('');
  return hasUncopyableValue ? { ...explanation, message: UNCOPYABLE_VALUE_MESSAGE } : explanation;
}

interface RecoveryScreenProps {
  services: Services;
  failure: LoadFailure;
  onReload: (options: ReloadOptions) => Promise<void>;
}

export function RecoveryScreen({ services, failure, onReload }: RecoveryScreenProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function runStep(step: () => Promise<void>, failureMessage: string): void {
    setIsBusy(true);
    setProblem(null);
    step()
      .catch(() => setProblem(failureMessage))
      .finally(() => setIsBusy(false));
  }

  async function retryLoading(): Promise<void> {
    await onReload({ opensRestore: false });
    setProblem('That didn’t help yet. Your records are unchanged.');
  }

  async function shareRawData(): Promise<void> {
    await services.fileStore.writeText(RAW_DATA_FILE, await exportRawData(services.storage));
    await services.shareSheet.shareFile(RAW_DATA_FILE, 'application/json');
  }

  function continueAfterRecovery(corruptStorage: CorruptStorage, options: ReloadOptions): void {
    runStep(
      () => recoverStorage(services, corruptStorage).then(() => onReload(options)),
      'This phone couldn’t save. Free up some space and try again.',
    );
  }

  return (
    <ToastProvider>
      <StackScreen>
        <EmptyState illustration="error" {...getExplanation(failure)} />
        {problem !== null && <Banner tone="danger" message={problem} />}
        <Button
          label="Try again"
          isDisabled={isBusy}
          onPress={() => runStep(retryLoading, 'Your records didn’t open.')}
        />
        <Button
          label="Save a copy for repair"
          variant="tinted"
          isDisabled={isBusy}
          onPress={() => runStep(shareRawData, 'The copy couldn’t be saved.')}
        />
        {failure.status === 'corrupt' && (
          <>
            <Button
              label="Restore from a backup"
              variant="tinted"
              isDisabled={isBusy}
              onPress={() => continueAfterRecovery(failure, { opensRestore: true })}
            />
            <Button
              label="Continue with what can be read"
              variant="plain"
              isDisabled={isBusy}
              onPress={() => continueAfterRecovery(failure, { opensRestore: false })}
            />
          </>
        )}
      </StackScreen>
    </ToastProvider>
  );
}
