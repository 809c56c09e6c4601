import type { AxiosInstance } from 'axios';
import type { ReactElement } from 'react';

import { changeMemberRole, type Member, removeMember, transferOwnership } from '@/api/sharing';
import type { ChildShelf } from '@/domain/library/queries';
import { useApp } from '@/state/AppContext';

import { type ConfirmedRequest, RequestDialog } from './RequestDialog';
import type { MemberAction } from './roles';

interface MemberChange extends ChildShelf {
  action: MemberAction;
  member: Member;
}

function createMemberRequest(
  httpClient: AxiosInstance,
  { action, member, child, shelf }: MemberChange,
): ConfirmedRequest {
  const name = member.displayName;
  const key = { shelfId: shelf.id, userId: member.userId };
  switch (action) {
    case 'makePartner':
      return {
        title: `Make ${name} a partner?`,
        message: `They’ll be able to add and edit on ${child.name}’s shelf, and invite others.`,
        confirmLabel: 'Make partner',
        sendRequest: () => changeMemberRole(httpClient, { ...key, role: 'partner' }),
        successMessage: `${name} is now a partner`,
      };
    case 'makeSupporter':
      return {
        title: `Make ${name} a supporter?`,
        message: `They’ll only be able to look at ${child.name}’s shelf. Their open invites stop working, and changes their phone hasn’t sent yet won’t arrive.`,
        confirmLabel: 'Make supporter',
        sendRequest: () => changeMemberRole(httpClient, { ...key, role: 'supporter' }),
        successMessage: `${name} is now a supporter`,
      };
    case 'handOver':
      return {
        title: `Make ${name} the owner?`,
        message: `You’ll become a partner. Only ${name} will be able to change roles, remove partners or delete ${child.name}’s shelf.`,
        confirmLabel: 'Hand over',
        sendRequest: () => transferOwnership(httpClient, key),
        successMessage: `${name} now owns ${child.name}’s shelf`,
      };
    case 'remove':
      return {
        title: `Remove ${name}?`,
        message:
          member.role === 'partner'
            ? `${child.name}’s shelf disappears from their phone, and their open invites stop working. The readings they logged stay.`
            : `${child.name}’s shelf disappears from their phone. You can invite them again later.`,
        confirmLabel: 'Remove',
        isDanger: true,
        sendRequest: () => removeMember(httpClient, key),
        successMessage: `${name} was removed`,
      };
  }
}

export function MemberActionDialog({
  onClose,
  ...change
}: MemberChange & { onClose: () => void }): ReactElement {
  const { httpClient } = useApp();
  return <RequestDialog {...createMemberRequest(httpClient, change)} onClose={onClose} />;
}
