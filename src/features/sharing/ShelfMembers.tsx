import type { ReactElement } from 'react';

import type { Member } from '@/api/sharing';
import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { ChildShelf } from '@/domain/library/queries';
import { AccentScope } from '@/theme/AccentScope';

import { LeaveShelfButton } from './LeaveShelfButton';
import { LoadFailureRow } from './LoadFailureRow';
import { LoadingRow } from './LoadingRow';
import { MemberMenu } from './MemberMenu';
import { ROLE_SUMMARIES } from './roles';
import { useMembers } from './sharingQueries';
import { useAccount, useSyncStatus } from './syncHooks';

export function ShelfMembers({ child, shelf }: ChildShelf): ReactElement {
  const userId = useAccount()?.userId;
  const phase = useSyncStatus((status) => status.phase);
  const { data: members, error, isEnabled } = useMembers(shelf.id);
  const viewerRole = members?.find((member) => member.userId === userId)?.role ?? 'supporter';
  const hasFailed = isEnabled ? error !== null : phase !== 'idle' && phase !== 'syncing';

  function renderMember(member: Member): ReactElement {
    const isViewer = member.userId === userId;
    return (
      <ListRow
        key={member.userId}
        title={isViewer ? `${member.displayName} (you)` : member.displayName}
        subtitle={ROLE_SUMMARIES[member.role]}
        leading={<Avatar name={member.displayName} variant="tinted" />}
        trailing={
          isViewer ? (
            <LeaveShelfButton child={child} shelf={shelf} />
          ) : (
            <MemberMenu child={child} shelf={shelf} member={member} viewerRole={viewerRole} />
          )
        }
      />
    );
  }

  return (
    <AccentScope accentColor={child.accentColor}>
      <ListGroup title={`Who sees ${child.name}’s shelf`}>
        {members?.map(renderMember)}
        {!members && hasFailed && <LoadFailureRow subject={`${child.name}’s family`} />}
        {!members && !hasFailed && <LoadingRow label={`Loading ${child.name}’s family`} />}
      </ListGroup>
    </AccentScope>
  );
}
