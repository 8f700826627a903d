import type { Permission } from '@waxwing/mobile/media/parts';
import type { LocalBilling, StoreSwitch } from '../../stores/local-billing';
import type { BrowserPlatform } from '../phone/handle';

export interface PhoneSwitch {
  set: (platform: BrowserPlatform, on: boolean) => void;
  /** The phone can turn a switch too. Returns the way to stop watching. */
  watch: (platform: BrowserPlatform, listener: (on: boolean) => void) => () => void;
}

const denial = (permission: Permission): PhoneSwitch => ({
  set: ({ permissions }, on) => permissions.denied.setState({ [permission]: on }),
  watch: ({ permissions }, listener) =>
    permissions.denied.subscribe((denied) => listener(denied[permission])),
});

const inStore = (
  name: StoreSwitch,
  turn: (billing: LocalBilling, on: boolean) => unknown,
): PhoneSwitch => ({
  set: ({ billing }, on) => void turn(billing, on),
  watch: ({ billing }, listener) => billing.switches.subscribe((all) => listener(all[name])),
});

export const SWITCHES: Record<string, PhoneSwitch> = {
  Offline: {
    set: ({ network }, on) => network.setOnline(!on),
    watch: ({ network }, listener) => network.watch((online) => listener(!online)),
  },
  Locked: {
    set: ({ system }, on) => system.setLocked(on),
    watch: ({ system }, listener) =>
      system.state.subscribe(({ presence }) => listener(presence === 'background')),
  },
  'Notifications off': {
    set: ({ system }, on) => system.state.setState({ permission: on ? 'unasked' : 'allowed' }),
    watch: ({ system }, listener) =>
      system.state.subscribe(({ permission }) => listener(permission !== 'allowed')),
  },
  'No push service': {
    set: ({ push }, on) => push.switches.setState({ hasChannel: !on }),
    watch: ({ push }, listener) =>
      push.switches.subscribe(({ hasChannel }) => listener(!hasChannel)),
  },
  'Camera denied': denial('camera'),
  'Microphone denied': denial('microphone'),
  'Purchase cancelled': inStore('cancel', ({ switches }, cancel) => switches.setState({ cancel })),
  'Purchase pending': inStore('pending', (billing, on) => billing.setPending(on)),
  'Plan expired': inStore('expired', (billing, on) => billing.setExpired(on)),
};
