import { SECOND_MS, type Clock } from '@waxwing/shared/time';
import { noop } from 'es-toolkit';
import { slot } from '../store/shelf';
import type { Store } from '../store/store';
import type { Socket } from './socket';

/** Less than this is the network's delay, and not worth a write. */
const NOTEWORTHY_DRIFT_MS = 2 * SECOND_MS;

const clockOffset = slot<number>('clock-offset');

/** The server's time, as well as the device can tell it, also after a start with no network. */
export async function openServerClock(
  store: Store,
  socket: Socket,
  deviceClock: Clock,
): Promise<Clock> {
  let storedMs = (await store.get(clockOffset)) ?? 0;
  let offsetMs = storedMs;
  socket.events.on('serverTime', (now) => {
    offsetMs = now - deviceClock();
    if (Math.abs(offsetMs - storedMs) < NOTEWORTHY_DRIFT_MS) return;
    storedMs = offsetMs;
    store.write((tx) => tx.put(clockOffset, offsetMs)).catch(noop);
  });
  return () => deviceClock() + offsetMs;
}
