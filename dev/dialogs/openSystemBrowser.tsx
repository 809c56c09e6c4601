import type { ReactNode, SyntheticEvent } from 'react';

import {
  type LoadedPage,
  type PageRequest,
  SYSTEM_BROWSER_PATH,
} from '../systemBrowserProtocol.mts';
import { showDialog } from './showDialog';

type Navigate = (request: PageRequest) => void;

/**
 * Shows the requested page without scripts or cookies, and follows its links and forms. When
 * navigation reaches an `oncemore://` URL, it closes and passes the URL to `deliverUrl`.
 */
export async function openSystemBrowser(
  request: PageRequest,
  deliverUrl: (url: string) => void,
): Promise<void> {
  const response = await fetch(SYSTEM_BROWSER_PATH, {
    method: 'POST',
    body: JSON.stringify(request),
  });
  const page: LoadedPage = response.ok
    ? ((await response.json()) as LoadedPage)
    : { url: request.url, html: 'This page could not be loaded.' };
  if (page.url.startsWith('oncemore:')) {
    deliverUrl(page.url);
    return;
  }

  const removeDialog = showDialog(
    'System browser',
    <BrowserPage
      page={page}
      showRequestedPage={showRequestedPage}
      onClose={() => removeDialog()}
    />,
    () => removeDialog(),
  );
  function showRequestedPage(nextRequest: PageRequest): void {
    removeDialog();
    void openSystemBrowser(nextRequest, deliverUrl);
  }
}

interface BrowserPageProps {
  page: LoadedPage;
  showRequestedPage: Navigate;
  onClose: () => void;
}

function BrowserPage({ page, showRequestedPage, onClose }: BrowserPageProps): ReactNode {
  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    if (currentTarget.contentDocument) {
      interceptNavigation(currentTarget.contentDocument, page.url, showRequestedPage);
    }
  }

  return (
    <>
      <p>
        <a href={page.url} target="_blank" rel="noreferrer">
          {page.url}
        </a>
      </p>
      {page.html !== null && (
        <iframe
          title="Web page"
          sandbox="allow-same-origin allow-forms"
          srcDoc={page.html}
          onLoad={handleLoad}
        />
      )}
      <div className="actions">
        <button onClick={onClose}>Close</button>
      </div>
    </>
  );
}

function interceptNavigation(
  pageDocument: Document,
  pageUrl: string,
  showRequestedPage: Navigate,
): void {
  for (const link of pageDocument.querySelectorAll('a[href]')) {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      showRequestedPage({ url: new URL(link.getAttribute('href') ?? '', pageUrl).href });
    });
  }
  for (const form of pageDocument.forms) {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      const url = new URL(form.getAttribute('action') ?? '', pageUrl);
      const fields = [...new FormData(form, event.submitter)] as [string, string][];
      const formBody = new URLSearchParams(fields).toString();
      if (form.method === 'get') url.search = formBody;
      showRequestedPage({ url: url.href, formBody: form.method === 'post' ? formBody : undefined });
    });
  }
}
