import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 150;

// Both rules concern the browser's Tab order, which does not exist in the phone app.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/**
 * Writes `screenshots/[variant/]<name>-light.png` and `-dark.png`. A serious or critical
 * accessibility violation fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace(/^screenshots-?/, '');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(OUTPUT_DIRECTORY, variant, `${name}-${colorScheme}.png`);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await takeStableScreenshot(page));
    expect.soft(await findViolations(page), `accessibility of ${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Scrolls to the last visible element with `text`, then calls `captureScreen`. */
export async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.waitFor();
  // A render can replace the element during the scroll.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, name);
}

/** Waits for two equal frames. With an endless animation, it returns the last frame. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('.tool')
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
