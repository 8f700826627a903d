import { choreOffered } from '@waxwing/shared/groups/events';
import { HOUR_MS } from '@waxwing/shared/time';
import { attemptAsync } from 'es-toolkit';
import { Alarm, backoffMs } from '../alarm';
import { pins } from '../devices/pins';
import { isPassing } from '../faults';
import { doChore, tend } from './chores';
import type { GroupContext } from './context';
import type { OnMoved } from './reading';
import { makeRounds } from './rounds';

/** Starts all that a device does for its groups unasked. None of it runs on a stale roster. */
export class Upkeep {
  private readonly alarm = new Alarm();
  private caughtUp = false;
  private ownList: string | undefined;

  constructor(private readonly context: GroupContext) {
    const { socket, inbox, store, signal, inBackground } = context;
    socket.events.on('ready', () => (this.caughtUp = false));
    inbox.events.on('caughtUp', () => {
      this.caughtUp = true;
      this.soon();
    });
    socket.onNotice(choreOffered, (offer) => inBackground(doChore(context, offer)));
    store.watch((shelfNames) => {
      if (shelfNames.includes(pins.name)) inBackground(this.checkOwnDevices());
    });
    signal.addEventListener('abort', this.soon);
    inBackground(this.run());
  }

  readonly soon = () => this.alarm.ring();

  /** After the stream has moved a group on. */
  readonly react: OnMoved = ({ roster, seat }) => {
    const { context } = this;
    const { groupId } = roster;
    if (!this.caughtUp || !seat) return;
    const tending = context.choreLock(groupId).runExclusive(() => tend(context, groupId));
    context.inBackground(
      tending.catch((error: unknown) => {
        if (isPassing(error)) this.soon();
        throw error;
      }),
    );
  };

  private async checkOwnDevices() {
    const { store, identity } = this.context;
    const before = this.ownList;
    this.ownList = (await store.get(pins, identity.userId))?.head;
    if (this.ownList !== before) this.soon();
  }

  private async run() {
    const { signal } = this.context;
    let failures = 0;
    for (;;) {
      await this.alarm.sleep(failures > 0 ? backoffMs(failures) : HOUR_MS);
      this.alarm.reset();
      if (signal.aborted) return;
      const isOnline = this.context.socket.connection.getState().status === 'online';
      const rounds = this.caughtUp && isOnline ? makeRounds(this.context) : Promise.resolve();
      this.context.inBackground(rounds);
      const [failure] = await attemptAsync(() => rounds);
      failures = isPassing(failure) ? failures + 1 : 0;
    }
  }
}
