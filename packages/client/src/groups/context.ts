import type { Mutex } from 'async-mutex';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import type { WarmSeats } from './stored-seats';
import type { Waiting } from './waiting';

export interface GroupContext extends Core {
  devices: Devices;
  waiting: Waiting;
  warmSeats: WarmSeats;
  /** Held while a group's log is read, by the stream or outside it. */
  readingLock: (groupId: string) => Mutex;
  /** Held while this device looks after its seat, so that it does no chore twice. */
  choreLock: (groupId: string) => Mutex;
  /** Held while this device seals a new group key. It may be taken inside the other, not around. */
  keyLock: (groupId: string) => Mutex;
}
