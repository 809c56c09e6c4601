import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { formatCode } from '@/domain/codes';

import { CodeField } from './accountFields';
import { EarlierAccountWarning } from './EarlierAccountWarning';
import { acceptInviteFormSchema, signedInAcceptInviteFormSchema } from './formSchemas';
import { NewAccountFields } from './NewAccountFields';
import { RequestFormScreen } from './RequestFormScreen';
import { useAccount, useSync } from './syncHooks';
import { useRequestSubmission } from './useRequestSubmission';

export interface Acceptance {
  shelfIds: string[];
  /** Null unless accepting created the account. */
  recoveryCode: string | null;
}

interface AcceptInviteFormProps {
  /** The code of the link that opened the screen. */
  linkCode: string | undefined;
  onAccepted: (acceptance: Acceptance) => void;
}

export function AcceptInviteForm({ linkCode, onAccepted }: AcceptInviteFormProps): ReactElement {
  const sync = useSync();
  const navigation = useNavigation();
  const account = useAccount();
  const form = useForm({
    resolver: zodResolver(account ? signedInAcceptInviteFormSchema : acceptInviteFormSchema),
    defaultValues: { code: formatCode(linkCode ?? ''), displayName: '', uploadedShelfIds: [] },
  });
  const submission = useRequestSubmission(form, async ({ code, ...newAccount }) => {
    onAccepted(await sync.acceptInvite(account ? { code } : { code, newAccount }));
  });
  const openSignIn = (): void => navigation.navigate('SignIn', { isForInvite: true });

  return (
    <RequestFormScreen
      title={linkCode ? 'You’re invited' : 'Join your family'}
      message={
        account
          ? `The shared shelves will be added to your account, ${account.displayName}.`
          : 'Keep up with every story. Your name and the shared records are stored on our server.'
      }
      submitLabel={account ? 'Accept invite' : 'Agree and accept invite'}
      submission={submission}
    >
      <EarlierAccountWarning onSignIn={openSignIn} />
      <CodeField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="8 letters and numbers"
        hint={linkCode ? undefined : 'You can also paste the invite link.'}
      />
      {!account && (
        <FormProvider {...form}>
          <NewAccountFields onSignIn={openSignIn} />
        </FormProvider>
      )}
    </RequestFormScreen>
  );
}
