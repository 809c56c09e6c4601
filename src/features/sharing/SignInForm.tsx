import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import { CodeField, UploadedChildrenField } from './accountFields';
import { signInFormSchema } from './formSchemas';
import { RequestFormScreen } from './RequestFormScreen';
import { useUnsharedChildShelves } from './shelfHooks';
import { useAccount, useSync } from './syncHooks';
import { useRecoveryCode } from './useRecoveryCode';
import { useRequestSubmission } from './useRequestSubmission';

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const sync = useSync();
  const account = useAccount();
  const savedCode = useRecoveryCode().data;
  const uploadedShelfIds = useUnsharedChildShelves().map(({ shelf }) => shelf.id);
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { code: '', uploadedShelfIds },
  });
  const submission = useRequestSubmission(form, async (values) => {
    await sync.signIn({ recoveryCode: values.code, uploadedShelfIds: values.uploadedShelfIds });
    onSignedIn();
  });

  return (
    <RequestFormScreen
      title="Welcome back"
      message="Enter the recovery code from when you turned on sharing. Your other phone shows it in Settings, under Sharing."
      submitLabel="Sign in"
      submission={submission}
    >
      {account && !submission.isSubmitting && (
        <Banner
          tone="warning"
          title={`You’re signed in as ${account.displayName}`}
          message="Signing in to another account pauses this one’s shelves. Save its recovery code first, so you can come back."
        />
      )}
      <CodeField
        control={form.control}
        name="code"
        label="Recovery code"
        placeholder="24 letters and numbers"
      />
      {!account && savedCode && (
        <Button
          label="Use the code saved on this phone"
          icon={KeyRound}
          variant="tinted"
          size="small"
          onPress={() => form.setValue('code', savedCode, { shouldValidate: true })}
        />
      )}
      <UploadedChildrenField control={form.control} name="uploadedShelfIds" />
    </RequestFormScreen>
  );
}
