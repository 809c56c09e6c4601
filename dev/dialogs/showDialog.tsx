import './dialogs.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/**
 * Shows a modal dialog in its own React root, so that its events do not reach the app. The caller
 * removes it with the returned function, also in `onCancel`, which the Escape key triggers.
 */
export function showDialog(title: string, content: ReactNode, onCancel: () => void): () => void {
  const dialog = document.createElement('dialog');
  dialog.className = 'tool';
  dialog.ariaLabel = title;
  dialog.addEventListener('cancel', onCancel);
  document.body.append(dialog);
  dialog.showModal();

  const root = createRoot(dialog);
  root.render(
    <>
      <h2>{title}</h2>
      {content}
    </>,
  );

  return () => {
    dialog.close();
    dialog.remove();
    // React forbids unmounting one root while it commits another.
    setTimeout(() => root.unmount());
  };
}
