import { LocalPushService } from '@waxwing/dev/push/local-push-service';
import { serveBuild } from '@waxwing/dev/site/site';
import { createLocalAppStore, serveCounter } from '@waxwing/dev/stores/local-app-store';
import { afterAll, beforeEach, expect, inject } from 'vitest';
import { launchChromium } from './browser/chromium';
import { signUpThroughClient, signUpThroughScreens } from './browser/people';
import { openPhone, openTab, PHONE_DEFAULTS, type PhoneOptions, type Tab } from './browser/phone';
import { startTestServer } from './server';

/** Closes the tabs that a test opened when it ends, and fails it if any page logged an error. */
function superviseTabs(tabs: Tab[]) {
  beforeEach(({ task }) => {
    const openBefore = tabs.length;
    return async () => {
      const errors = tabs.flatMap((tab) => tab.errors.splice(0));
      if (task.result?.state === 'fail') {
        await Promise.all(tabs.map((tab, index) => tab.screenshot(`failed-${task.id}-${index}`)));
      }
      await Promise.all(tabs.splice(openBefore).map((tab) => tab.close()));
      expect(errors, 'errors in the browser console').toEqual([]);
    };
  });
}

type Options = Parameters<typeof startTestServer>[0] & {
  /** For Chromium. */
  flags?: string[];
};

/** Await at the top of a test file: a server and a Chromium that last as long as its tests. */
export async function startPhones({ settings, parts, flags }: Options = {}) {
  const store = await createLocalAppStore();
  const pushService = new LocalPushService();
  const [server, chromium] = await Promise.all([
    startTestServer({
      settings,
      parts: { appStore: store.verifier, pushGateways: { webPush: pushService }, ...parts },
    }),
    launchChromium(flags),
  ]);
  const appStore = store.counterFor(server.url, server.clock);
  const counter = await serveCounter(appStore);
  const site = await serveBuild(inject('siteDirectory'), {
    apiUrl: server.url,
    storeUrl: counter.url,
    pushService,
    inbox: server.inbox,
    databaseId: 'test',
    port: 0,
  });
  const tabs: Tab[] = [];
  superviseTabs(tabs);
  afterAll(async () => {
    for (const part of [chromium, site, counter, server]) await part.close();
  });

  async function newTab(options?: PhoneOptions) {
    const tab = await openTab(await chromium.newContext({ ...PHONE_DEFAULTS, ...options }));
    tabs.push(tab);
    return tab;
  }

  const install = async (options?: PhoneOptions) => openPhone(await newTab(options), site.url);

  return {
    server,
    appStore,
    siteUrl: site.url,
    newTab,
    /** A fresh install, at the Welcome screen. */
    install,
    signUp: async (nickname: string, options?: PhoneOptions) =>
      signUpThroughClient(await install(options), nickname),
    signUpThroughScreens: async (
      nickname: string,
      { address, ...options }: PhoneOptions & { address?: string } = {},
    ) => signUpThroughScreens(await install(options), server.inbox, nickname, address),
  };
}
