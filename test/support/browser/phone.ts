import type { PhoneHandle } from '@waxwing/dev/browser/phone/handle';
import type { BrowserContext, BrowserContextOptions } from 'playwright-core';
import { collectErrors } from './page-errors';
import { screenshot } from './screenshot';

/** Playwright's options for a context, such as `viewport`, `colorScheme` and `locale`. */
export type PhoneOptions = BrowserContextOptions;

export type BrowserPhone = Awaited<ReturnType<typeof openPhone>>;

export const PHONE_DEFAULTS: PhoneOptions = {
  viewport: { width: 390, height: 780 },
  colorScheme: 'light',
  // Waiting for animations is most of a test's time. A test of motion asks for it.
  reducedMotion: 'reduce',
  locale: 'en-GB',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** A small machine that runs several phones at once can be this slow. */
const PATIENCE_MS = 60_000;

/** A blank page, which owns the context and so its storage. */
export async function openTab(context: BrowserContext) {
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  return {
    page,
    errors: collectErrors(page),
    screenshot: (name: string) => screenshot(page, name),
    close: () => context.close(),
  };
}

export type Tab = Awaited<ReturnType<typeof openTab>>;

/** Installs the app in a tab. */
export async function openPhone(tab: Tab, siteUrl: string) {
  const { page } = tab;
  const started = () => page.waitForFunction(() => window.phone);
  await page.goto(`${siteUrl}/phone`);
  await started();

  /** Runs in the page, so it can use only its arguments, and answers only plain data. */
  const run = async <Result, Argument = undefined>(
    work: (phone: PhoneHandle, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ) => (await started()).evaluate(work as (phone: PhoneHandle) => Result, argument);

  return {
    ...tab,
    run,
    account: () => run((phone) => phone.signedIn().account),
    dumpStorage: () => run((phone) => phone.platform.dumpStorage()),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),
    restart: async () => {
      await page.reload();
      await started();
    },
  };
}
