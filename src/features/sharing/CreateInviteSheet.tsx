import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { createInvite, type NewInvite, type OpenInvite } from '@/api/sharing';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import type { ChildShelf } from '@/domain/library/queries';
import { useApp } from '@/state/AppContext';
import { useLibraryState } from '@/state/hooks';
import { findSelectedChildShelf } from '@/state/preferences';
import type { Account } from '@/state/sharingDocuments';
import { requireSync } from '@/sync/shelfController';

import { ChildrenField } from './ChildrenField';
import { inviteFormSchema } from './formSchemas';
import { getOpenInvitesKey } from './sharingQueries';
import { SubmitRequestButton } from './SubmitRequestButton';
import { useSync } from './syncHooks';
import { useRequestSubmission } from './useRequestSubmission';

interface CreateInviteSheetProps {
  account: Account;
  /** The children whom the account may invite people to. */
  childShelves: readonly ChildShelf[];
  onCreated: (invite: NewInvite) => void;
  onClose: () => void;
}

export function CreateInviteSheet({
  account,
  childShelves,
  onCreated,
  onClose,
}: CreateInviteSheetProps): ReactElement {
  const { httpClient } = useApp();
  const sync = useSync();
  const queryClient = useQueryClient();
  const selected = useLibraryState(findSelectedChildShelf);
  const preselected = childShelves.find((candidate) => candidate === selected) ?? childShelves[0];
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: {
      role: 'supporter' as const,
      shelfIds: preselected ? [preselected.shelf.id] : [],
    },
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const shelfIds = useController({ control: form.control, name: 'shelfIds' });

  const submission = useRequestSubmission(form, async (request) => {
    // The server knows a shelf only after its first upload.
    await requireSync(sync);
    const invite = await createInvite(httpClient, request);
    const queryKey = getOpenInvitesKey(account.userId);
    const { inviteId, expiresAt } = invite;
    const creator = { createdBy: account.userId, createdByName: account.displayName };
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<OpenInvite[]>(queryKey, (invites = []) => [
      { ...request, ...creator, inviteId, expiresAt },
      ...invites.filter((other) => other.inviteId !== inviteId),
    ]);
    onCreated(invite);
    onClose();
  });

  return (
    <Sheet
      title="Invite someone"
      subtitle="An invite works once and lasts 7 days."
      onClose={onClose}
      footer={<SubmitRequestButton label="Create invite" submission={submission} />}
    >
      <ListGroup title="Their role">
        <RadioRow
          label="Partner"
          description="Logs readings, edits books and invites others"
          isSelected={role.value === 'partner'}
          onSelect={() => role.onChange('partner')}
        />
        <RadioRow
          label="Supporter"
          description="Sees everything, changes nothing"
          isSelected={role.value === 'supporter'}
          onSelect={() => role.onChange('supporter')}
        />
      </ListGroup>
      <ChildrenField
        title="Whose shelf"
        childShelves={childShelves}
        value={shelfIds.field.value}
        onChange={shelfIds.field.onChange}
      />
      {shelfIds.fieldState.error && (
        <Text role="alert" variant="secondary" tone="danger">
          {shelfIds.fieldState.error.message}
        </Text>
      )}
    </Sheet>
  );
}
