import { type ReactElement, useState } from 'react';

import { type OpenInvite, revokeInvite } from '@/api/sharing';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';

import { formatInviteTitle, listChildNames } from './describeInvite';
import { LoadFailureRow } from './LoadFailureRow';
import { RequestDialog } from './RequestDialog';
import { useOpenInvites } from './sharingQueries';
import { useAccount } from './syncHooks';

/** Renders nothing while loading or if no invite is open. */
export function OpenInvites(): ReactElement {
  const { httpClient, dateFormatter } = useApp();
  const today = useToday();
  const userId = useAccount()?.userId;
  const library = useLibrary((current) => current);
  const { data: invites, error } = useOpenInvites();
  const [revokedInviteId, setRevokedInviteId] = useState<string | null>(null);

  function renderInvite(invite: OpenInvite): ReactElement {
    const title = formatInviteTitle(invite.role, listChildNames(library, invite.shelfIds));
    const sender = invite.createdBy === userId ? 'you' : invite.createdByName;
    const lastDay = dateFormatter.formatMonthAndDay(new Date(invite.expiresAt), today);
    return (
      <ListRow
        key={invite.inviteId}
        title={title}
        subtitle={`From ${sender} · until ${lastDay}`}
        trailing={
          <Button
            label="Revoke"
            accessibilityLabel={`Revoke ${title}`}
            variant="dangerPlain"
            size="small"
            onPress={() => setRevokedInviteId(invite.inviteId)}
          />
        }
      />
    );
  }

  return (
    <>
      {!invites && error && (
        <ListGroup title="Open invites">
          <LoadFailureRow subject="the invites" />
        </ListGroup>
      )}
      {invites && invites.length > 0 && (
        <ListGroup
          title="Open invites"
          footnote="A code shows only when it’s new. If one gets lost, revoke it and invite again."
        >
          {invites.map(renderInvite)}
        </ListGroup>
      )}
      {revokedInviteId !== null && (
        <RequestDialog
          title="Revoke this invite?"
          message="Its code, link and QR code stop working."
          confirmLabel="Revoke invite"
          isDanger
          sendRequest={() => revokeInvite(httpClient, revokedInviteId)}
          successMessage="Invite revoked"
          onClose={() => setRevokedInviteId(null)}
        />
      )}
    </>
  );
}
