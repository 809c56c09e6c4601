import { type ReactElement, useState } from 'react';

import { NetworkError } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SkeletonList } from '@/components/SkeletonList';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { planShelfDeletion } from '@/features/sharing/deletionPlan';
import { RequestDialog } from '@/features/sharing/RequestDialog';
import { describeRequestError } from '@/features/sharing/requestErrors';
import { ShelfHandoverField } from '@/features/sharing/ShelfHandoverField';
import { useAccount, useSync } from '@/features/sharing/syncHooks';
import { useAllShelfMembers } from '@/features/sharing/useAllShelfMembers';
import type { ScreenProps } from '@/navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const sync = useSync();
  const [userId] = useState(useAccount()?.userId);
  const { data: shelves, error, isFetching, refetch } = useAllShelfMembers();
  const [successorIds, setSuccessorIds] = useState<Record<string, string | null>>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const screenProps = { title: 'Delete account', onBack: navigation.goBack };

  if (!shelves) {
    return (
      <StackScreen {...screenProps}>
        {isFetching ? (
          <SkeletonList label="Loading your shelves" rowCount={3} />
        ) : (
          <EmptyState
            illustration={error instanceof NetworkError ? 'offline' : 'error'}
            title="Couldn’t load your shelves"
            message={describeRequestError(error)}
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        )}
      </StackScreen>
    );
  }

  const plans = shelves.map(({ childShelf, members }) =>
    planShelfDeletion(childShelf, members, {
      userId,
      successorId: successorIds[childShelf.shelf.id],
    }),
  );

  async function deleteAccount(): Promise<void> {
    await sync.deleteAccount(
      plans.flatMap(({ shelf, successor }) =>
        successor ? { shelfId: shelf.id, userId: successor.userId } : [],
      ),
    );
    navigation.popTo('Home');
  }

  return (
    <StackScreen
      {...screenProps}
      footer={
        <Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />
      }
    >
      <Text tone="secondary">
        This erases your account from the server. Your own children’s books and readings stay on
        this phone.
      </Text>
      {plans.map((plan) => (
        <ShelfHandoverField
          key={plan.shelf.id}
          plan={plan}
          onChange={(id) => setSuccessorIds({ ...successorIds, [plan.shelf.id]: id })}
        />
      ))}
      <Text variant="secondary">
        If you have a Premium pass, cancel it in your phone’s subscription settings. Deleting your
        account doesn’t stop its payments.
      </Text>
      {isConfirming && (
        <RequestDialog
          title="Delete your account?"
          message="Your recovery code stops working. This can’t be undone."
          confirmLabel="Delete forever"
          isDanger
          sendRequest={deleteAccount}
          successMessage="Your account was deleted"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
