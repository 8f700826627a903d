import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createElement, Fragment } from 'react';
import { createRoot } from 'react-dom/client';
import { befriend } from '../../accounts/befriend';
import { signedIn, signUp } from '../../accounts/sign-up';
import { fetchCode } from '../dev-api';
import { PHONE_STARTED } from './handle';
import { LockScreen } from './LockScreen';
import { browserPlatform } from './platform';

const root = createRoot(document.getElementById('root') as HTMLElement);
const showNotice = (text: string) => root.render(createElement('p', { className: 'notice' }, text));

/** A device's database has one writer, so a second tab waits for the first to close. */
async function claimDevice(name: string) {
  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === name)) {
    showNotice('This phone is open in another tab. Close that tab to use it here.');
  }
  await new Promise((claimed) => {
    void navigator.locks.request(name, () => new Promise(() => claimed(name)));
  });
}

async function start() {
  const device = new URLSearchParams(location.search).get('device') ?? 'phone';
  await claimDevice(device);
  const [platform] = await Promise.all([
    browserPlatform(device),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  // Skia reads CanvasKit as it is imported, so the app loads second.
  const [{ createApp }, { screens }] = await Promise.all([
    import('@waxwing/mobile/app'),
    import('./screens'),
  ]);
  performance.mark('code loaded');
  const { App, client } = createApp(platform);
  window.phone = {
    client,
    platform,
    screens,
    signUp: (login) => signUp(client, { ...login, readCode: fetchCode }),
    signedIn: () => signedIn(client),
    befriend: (publicId) => befriend(signedIn(client), { publicId }),
  };
  const lockScreen = createElement(LockScreen, { system: platform.system });
  root.render(createElement(Fragment, null, createElement(App), lockScreen));
  dispatchEvent(new Event(PHONE_STARTED));
}

start().catch((error: unknown) => {
  showNotice(`The phone could not start. ${String(error)}`);
  reportError(error);
});
