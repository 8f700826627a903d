import { PLACEHOLDER_ID, type PushMessage } from '@waxwing/shared/push/message';
import type { ApnsToken } from '@waxwing/shared/push/token';
import { BUNDLE_ID } from '../../billing/settings';
import { inSeconds, lifetimeOf } from '../gateway';

/** Keys of the app's Localizable.xcstrings, so that we need not know the phone's language. */
const PLACEHOLDERS = { alert: { 'loc-key': 'New message' }, call: { 'loc-key': 'Incoming call' } };

export function requestFor({ address, voipAddress }: ApnsToken, message: PushMessage, now: number) {
  const usual = {
    ':path': `/3/device/${address}`,
    'apns-topic': BUNDLE_ID,
    'apns-priority': 10,
    'apns-expiration': inSeconds(now + lifetimeOf(message)),
  };
  if (message.type === 'call' && voipAddress) {
    const voip = { ':path': `/3/device/${voipAddress}`, 'apns-topic': `${BUNDLE_ID}.voip` };
    return { headers: { ...usual, ...voip, 'apns-push-type': 'voip' }, payload: message };
  }

  const aps = { 'content-available': 1 };
  if (message.type === 'silent') {
    // Never stored, because Apple keeps one push for an absent phone and that should be the alert.
    const unhurried = { 'apns-push-type': 'background', 'apns-priority': 5, 'apns-expiration': 0 };
    return { headers: { ...usual, ...unhurried }, payload: { ...message, aps } };
  }
  return {
    headers: { ...usual, 'apns-push-type': 'alert', 'apns-collapse-id': PLACEHOLDER_ID },
    payload: { ...message, aps: { ...aps, alert: PLACEHOLDERS[message.type], sound: 'default' } },
  };
}
