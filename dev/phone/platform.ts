import { createPhonePlatform } from '@waxwing/mobile/native/phone-platform';
import type { Platform } from '@waxwing/mobile/platform';
import { SECOND_MS } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import { DevSettings } from 'react-native';
import { LocalPush } from '../push/local-push';
import { remoteCounter } from '../stores/counter';
import { LocalBilling } from '../stores/local-billing';

const TEST_NOTE = { id: 'test', title: 'Waxwing', lines: ['A test notification'], silent: false };

/** A phone's own parts, but for the two that need an account with Apple or Google. */
export function createDevPlatform(serverUrl: string): Platform {
  const siteUrl = serverUrl.replace(/\/api$/, '');
  const phone = createPhonePlatform(serverUrl);
  const billing = new LocalBilling(remoteCounter(`${siteUrl}/store`), phone.settingsStore);
  const push = new LocalPush(phone.deviceInfo.model);

  setInterval(() => void push.collect(siteUrl).catch(noop), 2 * SECOND_MS);
  DevSettings.addMenuItem('Test push', () => {
    push.fire({ type: 'alert' });
    void phone.notifications.show(TEST_NOTE);
  });
  DevSettings.addMenuItem('Expire the plan', () => void billing.setExpired(true));
  return { ...phone, billing, push };
}
