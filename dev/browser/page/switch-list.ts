import type { Permission } from '@waxwing/mobile/media/parts';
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

export const SWITCHES: Record<string, PhoneSwitch> = {
  Offline: {
    set: ({ network }, on) => network.setOnline(!on),
    watch: ({ network }, listener) => network.watch((online) => listener(!online)),
  },
  'Camera denied': denial('camera'),
  'Microphone denied': denial('microphone'),
};
