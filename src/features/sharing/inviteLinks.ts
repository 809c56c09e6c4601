const APP_LINK_PATTERN = /^oncemore:\/\/invite\/([\w-]+)\/?(?:[?#]|$)/i;
const ANY_LINK_PATTERN = /\/invite\/([\w-]+)/i;

/** Returns the code of an `oncemore://invite/CODE` link, or null for any other URL. */
export function parseInviteLink(url: string): string | null {
  return APP_LINK_PATTERN.exec(url)?.[1] ?? null;
}

/** Returns the code of the invite link in pasted `text`, or `text` if it holds no link. */
export function extractInviteCode(text: string): string {
  return ANY_LINK_PATTERN.exec(text)?.[1] ?? text;
}
