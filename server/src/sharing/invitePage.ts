import { formatCode, normalizeCode } from '../accounts/codes.js';

const INVITE_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

const STYLE = `
  :root { color-scheme: light dark; --page: #f8f7fb; --card: #fff; --border: #e0dee8;
    --text: #17151f; --secondary: #5f5b6e; --accent: #6b3fd4; --on-accent: #fff; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0d0c12; --card: #17161e; --border: #2c2a37;
      --text: #f3f2f7; --secondary: #a5a1b5; --accent: #b39afa; --on-accent: #17151f; }
  }
  body { margin: 0; background: var(--page); color: var(--text);
    font: 1.0625rem/1.5 system-ui, sans-serif; }
  main { max-width: 24rem; margin: 0 auto; padding: 4rem 1.25rem; }
  h1 { margin: 0.5rem 0; font-size: 1.75rem; line-height: 1.2; }
  p { color: var(--secondary); }
  .brand { margin: 0; color: var(--accent); font-weight: 600; }
  .button { display: block; margin: 1.5rem 0 2rem; padding: 0.875rem; border-radius: 0.875rem;
    background: var(--accent); color: var(--on-accent); font-weight: 600; text-align: center;
    text-decoration: none; }
  .button:active { opacity: 0.8; }
  .code { padding: 1rem; border: 1px solid var(--border); border-radius: 0.875rem;
    background: var(--card); color: var(--text); font: 600 1.75rem ui-monospace, monospace;
    letter-spacing: 0.1em; text-align: center; user-select: all; -webkit-user-select: all; }`;

function renderDocument(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Oncemore</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<p class="brand">Oncemore</p>
<h1>${title}</h1>
${content}
</main>
</body>
</html>`;
}

/** Only a code that matches the pattern reaches the HTML, so nothing needs escaping. */
export function renderInvitePage(input: string): { status: number; html: string } {
  const code = normalizeCode(input);
  if (!INVITE_CODE_PATTERN.test(code)) {
    const content = '<p>Open the link from your message again, or ask for a new invite.</p>';
    return { status: 404, html: renderDocument('This link is incomplete', content) };
  }
  const content = `<p>Someone in your family wants to share the books they read aloud.</p>
<a class="button" href="oncemore://invite/${code}">Open in Oncemore</a>
<p>Don’t have the app yet? Install Oncemore on your phone, then enter this invite code:</p>
<p class="code">${formatCode(code)}</p>
<p>An invite works once, for 7 days.</p>`;
  return { status: 200, html: renderDocument('You’re invited', content) };
}
