import { formatList } from '@/domain/formatCount';
import type { Library } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import type { Role } from '@/domain/records';

import { ROLE_NAMES } from './roles';

export function listChildNames(library: Library, shelfIds: readonly string[]): string[] {
  return listChildShelves(library)
    .filter(({ shelf }) => shelfIds.includes(shelf.id))
    .map(({ child }) => child.name);
}

/** "Hana’s shelf" or "Hana and Ren’s shelves". */
export function formatShelfNames(childNames: readonly string[]): string {
  return `${formatList(childNames)}’s ${childNames.length === 1 ? 'shelf' : 'shelves'}`;
}

/** "Supporter invite · Hana and Ren". */
export function formatInviteTitle(role: Role, childNames: readonly string[]): string {
  return [`${ROLE_NAMES[role]} invite`, formatList(childNames)].filter(Boolean).join(' · ');
}
