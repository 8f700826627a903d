import { Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import { Alarm } from '../alarm';
import type { Core } from '../core';
import { groupRecords } from './shelves';

/** Room for a long backlog that must be read first. */
const PATIENCE_MS = MINUTE_MS;

/** Waits that fail as `UNREACHABLE`, where they would otherwise last as long as an outage. */
export class Waiting {
  private readonly giveUps = new Set<() => void>();

  constructor(private readonly core: Core) {
    const giveUpIfCutOff = () => {
      if (this.isCutOff) this.giveUps.forEach((giveUp) => giveUp());
    };
    core.socket.connection.subscribe(giveUpIfCutOff);
    core.signal.addEventListener('abort', giveUpIfCutOff);
  }

  private get isCutOff() {
    return this.core.signal.aborted || this.core.socket.connection.getState().status === 'offline';
  }

  whileOnline<Result>(work: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      if (this.isCutOff) throw new Refusal('UNREACHABLE');
      const giveUp = () => {
        clearTimeout(timer);
        this.giveUps.delete(giveUp);
        reject(new Refusal('UNREACHABLE'));
      };
      const timer = setTimeout(giveUp, PATIENCE_MS);
      this.giveUps.add(giveUp);
      void work().then(resolve, reject).finally(giveUp);
    });
  }

  /** Until the stream has brought the log as far as `index`, or has ended for me. */
  async forLog(groupId: string, index: number) {
    const { store } = this.core;
    const alarm = new Alarm();
    const unwatch = store.watch((shelfNames) => {
      if (shelfNames.includes(groupRecords.name)) alarm.ring();
    });
    try {
      for (;;) {
        alarm.reset();
        const record = await store.get(groupRecords, groupId);
        if (record && (record.ending ?? record.roster.index >= index)) return;
        await this.whileOnline(() => alarm.sleep());
      }
    } finally {
      unwatch();
    }
  }
}
