import type { Core } from '../core';
import type { Devices } from '../devices/devices';

/** What the rules of direct chats work with. */
export interface DirectContext extends Core {
  devices: Devices;
  restockPrekeys: () => Promise<void>;
}
