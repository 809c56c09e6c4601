import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import { DisplayNameField, UploadedChildrenField } from './accountFields';
import type { newAccountFormSchema } from './formSchemas';

/** Edits `displayName` and `uploadedShelfIds` of the enclosing `FormProvider`. */
export function NewAccountFields({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { control } = useFormContext<z.input<typeof newAccountFormSchema>>();
  return (
    <>
      <DisplayNameField control={control} name="displayName" />
      <UploadedChildrenField control={control} name="uploadedShelfIds" />
      <Banner
        icon={ShieldCheck}
        message="By continuing, you agree that your name and the shared records (children’s names, birthdays, books, readings and cover photos) are stored on the Oncemore server. You can delete your account at any time."
      />
      <Button
        label="I already have a recovery code"
        variant="plain"
        size="small"
        onPress={onSignIn}
      />
    </>
  );
}
