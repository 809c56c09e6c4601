import type { Member } from '@/api/sharing';
import { formatList } from '@/domain/formatCount';
import type { ChildShelf } from '@/domain/library/queries';

/** What deleting the account does to one shelf. */
export interface ShelfDeletionPlan extends ChildShelf {
  isOwner: boolean;
  otherMembers: Member[];
  /** The partners whom the account can hand the shelf to. */
  successorCandidates: Member[];
  successor: Member | undefined;
}

/** `successorId` is null for nobody. If it is undefined, the longest-standing partner succeeds. */
export function planShelfDeletion(
  childShelf: ChildShelf,
  members: readonly Member[],
  { userId, successorId }: { userId: string | undefined; successorId: string | null | undefined },
): ShelfDeletionPlan {
  const isOwner = members.some((member) => member.userId === userId && member.role === 'owner');
  const otherMembers = members.filter((member) => member.userId !== userId);
  const successorCandidates = isOwner ? otherMembers.filter(({ role }) => role === 'partner') : [];
  const successor =
    successorId === undefined
      ? successorCandidates[0]
      : successorCandidates.find((member) => member.userId === successorId);
  return { ...childShelf, isOwner, otherMembers, successorCandidates, successor };
}

export function describeDeletionPlan(plan: ShelfDeletionPlan): string {
  const { child, isOwner, otherMembers, successor } = plan;
  const shelfName = `${child.name}’s shelf`;
  if (!isOwner) {
    return `You leave ${shelfName}, and it’s removed from this phone. The family keeps it.`;
  }
  if (successor) {
    return `${successor.displayName} takes over ${shelfName}, and nobody else loses access. You keep a copy on this phone.`;
  }
  const erasure = `${shelfName} is erased from the server and stays on this phone.`;
  if (otherMembers.length === 0) return erasure;
  const names = formatList(otherMembers.map((member) => member.displayName));
  return `${names} will lose access. ${erasure}`;
}
