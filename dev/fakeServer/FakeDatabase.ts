import { v4 as createUuid } from 'uuid';

import type { RecordChange } from '@/domain/recordChange';
import type { Role } from '@/domain/records';

/** Becomes a response with the API's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export interface FakeUser {
  userId: string;
  displayName: string;
  recoveryCode: string;
}

export interface FakeShelf {
  /** Every accepted version, in order. A cursor is a length of this list. */
  log: RecordChange[];
  members: Map<FakeUser, { role: Role; joinedAt: string }>;
  formerMembers: Set<FakeUser>;
}

export interface FakeInvite {
  shelfIds: string[];
  role: Role;
  expiresAt: string;
  isUsed: boolean;
}

/** Hex digits are a subset of Crockford base 32. */
export function createCode(length: number): string {
  return createUuid().replaceAll('-', '').slice(0, length).toUpperCase();
}

export class FakeDatabase {
  readonly users: FakeUser[] = [];
  readonly usersByToken = new Map<string, FakeUser>();
  readonly shelves = new Map<string, FakeShelf>();
  readonly invitesByCode = new Map<string, FakeInvite>();

  createUser(displayName: string): FakeUser {
    const user = { userId: createUuid(), displayName, recoveryCode: createCode(24) };
    this.users.push(user);
    return user;
  }

  createToken(user: FakeUser): string {
    const token = createUuid();
    this.usersByToken.set(token, user);
    return token;
  }

  /** Returns the shelf, or throws the 403 of the real server. */
  authorize(user: FakeUser, shelfId: string, minimumRole: Role): FakeShelf {
    const shelf = this.shelves.get(shelfId);
    const role = shelf?.members.get(user)?.role;
    if (!shelf || !role) {
      throw new FakeApiError(403, shelf?.formerMembers.has(user) ? 'member_removed' : 'not_member');
    }
    if (role === 'supporter' && minimumRole !== 'supporter')
      throw new FakeApiError(403, 'read_only');
    if (role === 'partner' && minimumRole === 'owner') throw new FakeApiError(403, 'owner_only');
    return shelf;
  }
}
