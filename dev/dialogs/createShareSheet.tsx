import type { ReactNode } from 'react';

import type { FileStore } from '@/services/FileStore';
import type { ShareSheet } from '@/services/ShareSheet';

import { showDialog } from './showDialog';

const MAX_PREVIEW_LENGTH = 5000;

export function createShareSheet(fileStore: FileStore): ShareSheet {
  return {
    shareText: (text) => showShareDialog(<pre>{text}</pre>),
    async shareFile(location, mimeType) {
      const content = new Blob([new Uint8Array(await fileStore.readBytes(location))]);
      const text = await content.text();
      const fileName = location.name.replace(/^.*\//, '');
      // The PDF stand-in writes HTML.
      const isHtml = mimeType === 'application/pdf';
      const downloadUrl = URL.createObjectURL(content);
      await showShareDialog(
        <>
          <p>{fileName}</p>
          {isHtml ? (
            <iframe title="Shared document" sandbox="allow-same-origin" srcDoc={text} />
          ) : (
            <pre>{text.slice(0, MAX_PREVIEW_LENGTH)}</pre>
          )}
          <a href={downloadUrl} download={isHtml ? `${fileName}.html` : fileName}>
            Download
          </a>
        </>,
      );
      URL.revokeObjectURL(downloadUrl);
    },
  };
}

function showShareDialog(content: ReactNode): Promise<void> {
  return new Promise((resolve) => {
    const removeDialog = showDialog(
      'Share sheet',
      <>
        {content}
        <div className="actions">
          <button onClick={handleClose}>Close</button>
        </div>
      </>,
      handleClose,
    );
    function handleClose(): void {
      removeDialog();
      resolve();
    }
  });
}
