import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useRootNavigation } from '@/features/shell/useRootNavigation';

import { EarlierAccountWarning } from './EarlierAccountWarning';
import { newAccountFormSchema } from './formSchemas';
import { NewAccountFields } from './NewAccountFields';
import { RequestFormScreen } from './RequestFormScreen';
import { useUnsharedChildShelves } from './shelfHooks';
import { useSync } from './syncHooks';
import { useRequestSubmission } from './useRequestSubmission';

interface TurnOnSharingFormProps {
  onAccountCreated: (recoveryCode: string) => void;
}

export function TurnOnSharingForm({ onAccountCreated }: TurnOnSharingFormProps): ReactElement {
  const sync = useSync();
  const navigation = useRootNavigation();
  const uploadedShelfIds = useUnsharedChildShelves().map(({ shelf }) => shelf.id);
  const form = useForm({
    resolver: zodResolver(newAccountFormSchema),
    defaultValues: { displayName: '', uploadedShelfIds },
  });
  const submission = useRequestSubmission(form, async (values) => {
    onAccountCreated((await sync.turnOnSharing(values)).recoveryCode);
  });
  const openSignIn = (): void => navigation.replace('SignIn');

  return (
    <RequestFormScreen
      title="Turn on sharing"
      message="Your records will be stored on our server, for the people you invite. No email or password needed."
      submitLabel="Agree and turn on"
      submission={submission}
    >
      <EarlierAccountWarning onSignIn={openSignIn} />
      <FormProvider {...form}>
        <NewAccountFields onSignIn={openSignIn} />
      </FormProvider>
    </RequestFormScreen>
  );
}
