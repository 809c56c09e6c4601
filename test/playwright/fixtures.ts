import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { LaunchParameters } from '../../dev/phone/PreviewControls';
import type { PreviewSettings } from '../../dev/previewSettings';
import { startTemporaryServer } from '../support/serverProcesses';
import { launchApp } from './phoneActions';

export interface PhoneFixtureOptions {
  /** The project's settings. The options of `openPhone` override them. */
  defaultSettings: Partial<PreviewSettings>;
}

export interface PhoneOptions extends LaunchParameters, Partial<PreviewSettings> {
  /** An IANA name. The default is America/Chicago. */
  timeZone?: string;
  /** The phone's time at launch. Its clock runs on from there. */
  now?: Date;
}

interface TestFixtures extends PhoneFixtureOptions {
  /** Opens a freshly installed phone. A page error or console warning in it fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** The real server. Each worker has its own, which its tests use one after another. */
  serverUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  defaultSettings: [{}, { option: true }],

  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTemporaryServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  openPhone: async ({ browser, serverUrl, defaultSettings, timezoneId }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async ({ timeZone = timezoneId, now, ...parameters } = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        timezoneId: timeZone,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectProblems(page, serverUrl, problems);
      await launchApp(page, {
        serverUrl,
        systemBars: 'visible',
        clockOffsetMs: now ? now.getTime() - Date.now() : 0,
        ...defaultSettings,
        ...parameters,
      });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'page errors and console warnings').toEqual([]);
  },
});

function collectProblems(page: Page, serverUrl: string, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    // Chromium logs every error status, including those that the app handles, such as a 404 lookup.
    if (message.location().url.startsWith(serverUrl)) return;
    // The browser build of @gorhom/bottom-sheet logs this for each text field in a sheet.
    if (message.text() === 'could not find scrollable ref!') return;
    problems.push(`console.${message.type()}: ${message.text()}`);
  });
}

export { expect };
