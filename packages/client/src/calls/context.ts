import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import type { Call } from './call';

export interface CallContext extends Core {
  devices: Devices;
  current: StoreApi<Call | undefined>;
  /** The legs that this run of the app is in, or is still leaving. */
  heldLegIds: Set<string>;
}
