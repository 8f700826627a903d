import * as nodeCrypto from 'node:crypto';
import { createClient, type Client } from '@waxwing/client/client';
import type { ClientParts, RawSocket, Sql } from '@waxwing/client/parts';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { dumpSql } from '@waxwing/dev/stand-ins/dump-sql';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { memoryStore } from '@waxwing/dev/stand-ins/memory-store';
import {
  switchableNetwork,
  type SwitchableNetwork,
} from '@waxwing/dev/stand-ins/switchable-network';
import { retry } from 'es-toolkit';
import { WebSocket } from 'ws';

const primitives = createNodePrimitives(nodeCrypto);

export interface PhoneOptions extends Partial<
  Pick<ClientParts, 'serverUrl' | 'primitives' | 'sql'>
> {
  /** Lets a test watch or tamper with each socket that the phone opens. */
  wrapSocket?: (socket: RawSocket) => RawSocket;
}

/** Waits, for 20 seconds at most. Unlike `expect.poll`, it works outside a test. */
export const until = (what: string, check: () => unknown) =>
  retry(
    async () => {
      if (!(await check())) throw new Error(`Gave up waiting until ${what}`);
    },
    { retries: 4000, delay: 5 },
  );

/** The real client on Node, with storage in memory that outlasts a restart. */
export class Phone {
  readonly keyStore = memoryStore();
  readonly settingsStore = memoryStore();
  readonly network: SwitchableNetwork;
  client: Client;
  private skewMs = 0;

  constructor(
    private readonly options: PhoneOptions & { serverUrl: string },
    public sql: Sql,
  ) {
    const { wrapSocket = (socket) => socket } = options;
    this.network = switchableNetwork((url) => wrapSocket(new WebSocket(url)));
    this.client = createClient(this.parts);
  }

  get parts(): ClientParts {
    const { sql, keyStore, settingsStore, network } = this;
    const clock = () => Date.now() + this.skewMs;
    const { openSocket } = network;
    return {
      primitives,
      ...this.options,
      sql,
      keyStore,
      settingsStore,
      network,
      openSocket,
      clock,
    };
  }

  get state() {
    return this.client.state.getState();
  }

  started() {
    return until('the app has started', () => this.state.status !== 'starting');
  }

  goOffline() {
    this.network.setOnline(false);
  }

  goOnline() {
    this.network.setOnline(true);
  }

  skewClock(ms: number) {
    this.skewMs = ms;
  }

  /** Quits the app and opens it again. `meanwhile` runs while it is closed. */
  async restart(meanwhile?: () => unknown) {
    await this.client.close();
    await meanwhile?.();
    this.client = createClient(this.parts);
    await this.started();
  }

  /** As on iOS, where only the keychain outlives the app. */
  async installAfresh() {
    await this.restart(async () => {
      this.sql = await memorySql();
      this.settingsStore.entries.clear();
    });
  }

  /** Everything that the app has stored outside the keychain, as text to search. */
  async dumpStorage() {
    return (await dumpSql(this.sql)) + JSON.stringify([...this.settingsStore.entries]);
  }
}
