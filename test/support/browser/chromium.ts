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

/** A generated picture and tone in place of a camera and a microphone, allowed without asking. */
const MEDIA_FLAGS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

/** Lets phones on one machine call each other, also where it has no other network. */
const CALL_FLAG = '--allow-loopback-in-peer-connection';

const DISABLED_FEATURES = [
  // Each window would start a renderer for an address bar that nobody sees.
  'PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This flag replaces Playwright's own, so it repeats what keeps input reliable
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding,HttpsUpgrades',
  // and what keeps Chromium off the network.
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];

const launchOptions = (flags: string[] = []) => ({
  executablePath: findChromium(),
  args: [...MEDIA_FLAGS, CALL_FLAG, ...flags, `--disable-features=${DISABLED_FEATURES.join()}`],
});

export const launchChromium = (flags?: string[]): Promise<Browser> =>
  chromium.launch(launchOptions(flags));

/** A Chromium whose storage is on disk, where a new context's is in memory. */
export const launchProfile = (directory: string, options: BrowserContextOptions) =>
  chromium.launchPersistentContext(directory, {
    ...options,
    ...launchOptions(),
    handleSIGINT: false,
  });
