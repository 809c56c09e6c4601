import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { NetworkError } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { requireSync } from '@/sync/shelfController';
import { spacing } from '@/theme/tokens';

import { describeRequestError } from './requestErrors';
import { useSync, useSyncStatus } from './syncHooks';

/** Shows the progress of a sync. Calls `onDone` when it succeeds or the user stops waiting. */
export function FirstDownloadStep({ onDone }: { onDone: () => void }): ReactElement {
  const sync = useSync();
  const fraction = useSyncStatus((status) => status.download?.fraction ?? 0);
  const { mutate, error, isSuccess } = useMutation({ mutationFn: () => requireSync(sync) });
  const finishStep = useEffectEvent(onDone);

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isSuccess) finishStep();
  }, [isSuccess]);

  return (
    <StackScreen
      footer={<Button label="Finish in the background" variant="plain" onPress={onDone} />}
    >
      {error ? (
        <EmptyState
          illustration={error instanceof NetworkError ? 'offline' : 'error'}
          title="The books haven’t arrived yet"
          message={describeRequestError(error)}
          action={{ label: 'Try again', onPress: mutate }}
        />
      ) : (
        <View style={styles.content}>
          <View>
            <EmptyState
              illustration="family"
              title="Getting the books"
              message="Every book and reading is being copied to this phone, so they’re here offline too."
            />
          </View>
          <ProgressBar progress={fraction} label="Download progress" />
          <Text variant="metadata" align="center">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
