import { join } from 'node:path';
import type { Page } from 'playwright-core';

/** Longer than any of the app's transitions. */
const SETTLE_MS = 400;

/** Saves a picture in SCREENSHOT_DIR, and does nothing when that is unset. */
export async function screenshot(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIR;
  if (!directory) return;
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(directory, `${name}.png`) });
}
