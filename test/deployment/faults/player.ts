import { createClient } from '@waxwing/client/client';
import type { ClientParts, Sql } from '@waxwing/client/parts';
import { SECOND_MS } from '@waxwing/shared/time';
import { delay } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import type { createPeople } from '../../support/people';
import type { Wire } from './wire';

export type Player = Awaited<ReturnType<typeof signUpPlayer>>;

/** One run of the app. Its steps are the moments before each query and around each write. */
class Life {
  private stepsLeft = Infinity;
  private onEnd: (() => void) | undefined;

  /** An app that falls idle before then ends where it rests. */
  endAfter(steps: number, cutOff: () => void) {
    return new Promise<void>((resolve) => {
      this.stepsLeft = steps;
      this.onEnd = () => {
        cutOff();
        resolve();
      };
      void delay(2 * SECOND_MS).then(() => this.end());
    });
  }

  guard(sql: Sql): Sql {
    return {
      query: async (...statement) => {
        this.step();
        return sql.query(...statement);
      },
      batch: async (statements) => {
        // As on a phone, the network gets a turn while the database writes.
        await setImmediate();
        this.step();
        await sql.batch(statements);
        this.step();
      },
    };
  }

  private step() {
    if (this.stepsLeft-- > 0) return;
    this.end();
    throw new Error('The app has crashed.');
  }

  private end() {
    const { onEnd } = this;
    this.stepsLeft = 0;
    this.onEnd = undefined;
    onEnd?.();
  }
}

/** Someone whose app can crash: from that step on it stores nothing and sends nothing. */
export async function signUpPlayer(
  people: ReturnType<typeof createPeople>,
  wire: Wire,
  name: string,
) {
  let life = new Life();
  const person = await people.signUp(name, {
    openSocket: wire.openSocket,
    startClient(parts: ClientParts) {
      life = new Life();
      return createClient({ ...parts, sql: life.guard(parts.sql) });
    },
  });
  return Object.assign(person, {
    async crashAfter(steps: number) {
      await life.endAfter(steps, () => person.goOffline());
      await person.restart(() => person.goOnline());
    },
  });
}
