import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import type { PhoneFixtureOptions } from './test/playwright/fixtures';

type PhoneProject = Project<PlaywrightTestOptions & PhoneFixtureOptions>;

const SCREENSHOT_VARIANTS: Record<string, PhoneProject['use']> = {
  '320': { viewport: { width: 320, height: 568 } },
  '430': { viewport: { width: 430, height: 932 } },
  android: { defaultSettings: { platform: 'android' } },
  'large-text': { defaultSettings: { textSize: '200%' } },
};

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.map((directory) => path.join(directory, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Put chromium on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

function createScreenshotProject(name: string, use: PhoneProject['use']): PhoneProject {
  return { name, testDir: 'test/screenshots', use: { deviceScaleFactor: 2, ...use } };
}

/** `selection` is `all` or a comma-separated list of keys of SCREENSHOT_VARIANTS. */
function createVariantProjects(selection: string): PhoneProject[] {
  const knownNames = Object.keys(SCREENSHOT_VARIANTS);
  const names = selection === 'all' ? knownNames : selection.split(',').filter(Boolean);
  return names.map((name) => {
    if (!knownNames.includes(name)) {
      throw new Error(
        `SCREENSHOT_VARIANTS has "${name}"; expected all or ${knownNames.join(', ')}.`,
      );
    }
    return createScreenshotProject(`screenshots-${name}`, SCREENSHOT_VARIANTS[name]);
  });
}

export default defineConfig<PhoneFixtureOptions>({
  globalSetup: './test/playwright/servePreview.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'bench', testDir: 'bench' },
    createScreenshotProject('screenshots', {}),
    ...createVariantProjects(process.env.SCREENSHOT_VARIANTS ?? ''),
  ],
});
