import type { Role } from '@/domain/records';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  partner: 'Partner',
  supporter: 'Supporter',
};

export const ROLE_SUMMARIES: Record<Role, string> = {
  owner: 'Owner',
  partner: 'Partner · can add and edit',
  supporter: 'Supporter · can only look',
};

export type MemberAction = 'makePartner' | 'makeSupporter' | 'handOver' | 'remove';

/** What a member with `viewerRole` may do to another member. The server enforces the same. */
export function listMemberActions(viewerRole: Role, memberRole: Role): MemberAction[] {
  if (viewerRole === 'owner' && memberRole === 'partner') {
    return ['makeSupporter', 'handOver', 'remove'];
  }
  if (viewerRole === 'owner' && memberRole === 'supporter') return ['makePartner', 'remove'];
  return viewerRole === 'partner' && memberRole === 'supporter' ? ['remove'] : [];
}
