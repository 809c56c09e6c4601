import { ApiError, NetworkError } from '@/api/errors';
import { formatCount } from '@/domain/formatCount';
import { RuleError } from '@/domain/RuleError';

const MINUTE_MS = 60_000;

/** Refusals of a typed invite or recovery code. */
const CODE_MESSAGES: Partial<Record<string, string>> = {
  invite_unknown: 'We can’t find this invite. Check the code, or ask for a new one.',
  invite_expired: 'This invite has expired. Invites last 7 days, so ask for a new one.',
  invite_used:
    'This invite has already been used. Each works once, so ask for a new one. If your last try lost its connection, also ask them to remove the extra person it added.',
  recovery_code_unknown:
    'No account has this recovery code. Check it, and use the newest one if it was replaced.',
};

const MESSAGES: Partial<Record<string, string>> = {
  ...CODE_MESSAGES,
  member_limit: 'This shelf is full: it can have up to 20 people.',
  member_not_found: 'This person is no longer on the shelf.',
  member_is_owner: 'The owner has to hand the shelf over first.',
  partner_required: 'Only a partner can become the owner.',
  owner_only: 'Only the shelf’s owner can do this.',
  read_only: 'This shelf is read-only for you.',
  member_removed: 'You’re no longer on this shelf.',
  not_member: 'This account isn’t on this shelf.',
  shelf_deleted: 'This shelf was deleted.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  update_required: 'Update Oncemore to keep sharing.',
};

export function isCodeRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code in CODE_MESSAGES;
}

/** Returns the text that the user sees for a failed request. */
export function describeRequestError(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  if (error instanceof NetworkError) {
    return 'Couldn’t connect. Check that you’re online, then try again.';
  }
  if (!(error instanceof ApiError)) return 'Something went wrong. Please try again.';
  if (error.code === 'rate_limited') {
    const minuteCount = Math.max(1, Math.ceil((error.retryAfterMs ?? 0) / MINUTE_MS));
    return `Too many tries. Wait ${formatCount(minuteCount, 'minute')}, then try again.`;
  }
  return MESSAGES[error.code] ?? 'Something went wrong on our side. Try again in a moment.';
}
