import { chromium, type Browser, type BrowserContextOptions } from 'playwright-core';
import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export const launchChromium = (): Promise<Browser> =>
  chromium.launch({ executablePath: findChromium() });

/** A Chromium whose storage is on disk, where a new context's is in memory. */
export const launchProfile = (directory: string, options: BrowserContextOptions) =>
  chromium.launchPersistentContext(directory, { ...options, executablePath: findChromium() });
