import './workbench.css';

import { type ReactNode, useRef } from 'react';
import type { Root } from 'react-dom/client';

import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { FailuresSection } from './FailuresSection';
import { LinksSection } from './LinksSection';
import type { PhoneHandle } from './PhoneHandle';
import { SharingSection } from './SharingSection';
import { StoreSection } from './StoreSection';

export function renderWorkbench(root: Root): void {
  const phoneUrl = `/${location.search}`;
  history.replaceState(null, '', '/');
  root.render(<Workbench phoneUrl={phoneUrl} />);
}

/** The phone is an iframe so that the app's window has a phone's dimensions. */
function Workbench({ phoneUrl }: { phoneUrl: string }): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const phone: PhoneHandle = {
    restartApp(parameters) {
      frameRef.current?.contentWindow?.location.replace(
        `/?${new URLSearchParams({ ...parameters })}`,
      );
    },
    getControls: () => frameRef.current?.contentWindow?.preview,
  };

  return (
    <main className="tool workbench">
      <iframe ref={frameRef} title="Phone" src={phoneUrl} />
      <aside>
        <h1>Oncemore preview</h1>
        <DataSection phone={phone} />
        <AppearanceSection phone={phone} />
        <FailuresSection />
        <SharingSection phone={phone} />
        <StoreSection phone={phone} />
        <LinksSection phone={phone} />
      </aside>
    </main>
  );
}
