import escapeHtml from 'escape-html';

import type { FakeGoogleAccount } from './FakeGoogleState.js';

const DEFAULT_EMAIL_ADDRESS = 'parent@example.com';

export const CONTROL_LABELS = {
  revokeAccess: 'Revoke access',
  fillDrive: 'Fill Drive',
  failRequests: 'Fail every request',
  clearFaults: 'Clear faults',
  deleteFiles: 'Delete all files',
} as const;

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 28rem; margin: 2rem auto; padding: 0 1.25rem; }
  input[type=email] { display: block; box-sizing: border-box; width: 100%; }
  input[type=email], button { min-height: 44px; margin: 0.25rem 0; padding: 0 1rem; font: inherit; }
</style>
<h1>${title}</h1>
${body}
</html>`;
}

/** The form posts to the page's own URL, which holds the authorization request. */
export function renderConsentPage(controlsPath: string): string {
  return renderPage(
    'Fake Google sign-in',
    `<p>Oncemore wants to keep its own files in this account's Google Drive.</p>
<form method="post">
  <label>Test account
    <input type="email" name="emailAddress" value="${DEFAULT_EMAIL_ADDRESS}" required>
  </label>
  <p><label><input type="checkbox" name="isScopeGranted" checked> Grant Drive access</label></p>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>
<p><a href="${escapeHtml(controlsPath)}">Test account controls</a></p>`,
  );
}

function renderAccountControls(account: FakeGoogleAccount): string {
  const emailAddress = escapeHtml(account.emailAddress);
  const buttons = Object.entries(CONTROL_LABELS).map(
    ([action, label]) => `<button name="action" value="${action}">${label}</button>`,
  );
  return `<h2>${emailAddress}</h2>
<p>Files: ${account.files.length}. Grants: ${account.refreshTokens.size}.
Full: ${String(account.isDriveFull)}. Failing: ${String(account.isDriveUnavailable)}.</p>
<form method="post">
  <input type="hidden" name="emailAddress" value="${emailAddress}">
  ${buttons.join('\n  ')}
</form>`;
}

export function renderControlsPage(accounts: FakeGoogleAccount[]): string {
  const sections = accounts.map(renderAccountControls).join('\n');
  return renderPage('Fake Google accounts', sections || '<p>No account has connected yet.</p>');
}
