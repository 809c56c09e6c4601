import type { Links } from '@/services/Links';

import { createEmitter } from '../../dev/standIns/createEmitter';

export interface FakeLinks extends Links {
  /** Set it before rendering to simulate a cold start from a link. */
  initialUrl: string | null;
  /** Simulates a link that arrives while the app runs. */
  deliverUrl(url: string): void;
  openedUrls: string[];
  settingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    deliverUrl: incomingUrls.emit,
    subscribe: incomingUrls.subscribe,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openAppSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
