import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '@/components/sheet/Sheet';

import { DisplayNameField } from './accountFields';
import { displayNameFormSchema } from './formSchemas';
import { useSharingRefresh } from './sharingQueries';
import { SubmitRequestButton } from './SubmitRequestButton';
import { useSync } from './syncHooks';
import { useRequestSubmission } from './useRequestSubmission';

interface RenameAccountSheetProps {
  displayName: string;
  onClose: () => void;
}

export function RenameAccountSheet({
  displayName,
  onClose,
}: RenameAccountSheetProps): ReactElement {
  const sync = useSync();
  const refreshSharing = useSharingRefresh();
  const form = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submission = useRequestSubmission(form, async (values) => {
    await sync.renameAccount(values.displayName);
    void refreshSharing();
    onClose();
  });

  return (
    <Sheet
      title="Change your name"
      isDirty={submission.isDirty}
      onClose={onClose}
      footer={<SubmitRequestButton label="Save name" submission={submission} />}
    >
      <DisplayNameField control={form.control} name="displayName" />
    </Sheet>
  );
}
