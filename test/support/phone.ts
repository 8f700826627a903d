import { createClient, type Client } from '@waxwing/client/client';
import type { ClientParts, Sql } from '@waxwing/client/parts';
import { dumpSql } from '@waxwing/dev/stand-ins/dump-sql';
import { memoryFiles } from '@waxwing/dev/stand-ins/memory-files';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { memoryStore } from '@waxwing/dev/stand-ins/memory-store';
import { nodePrimitives } from '@waxwing/dev/stand-ins/node-parts';
import {
  switchableNetwork,
  type SwitchableNetwork,
} from '@waxwing/dev/stand-ins/switchable-network';
import { until } from '@waxwing/dev/until';
import { WebSocket } from 'ws';

/** Parts to use in place of the usual, such as a socket that a test can tamper with. */
export type PhoneOptions = Partial<
  Pick<ClientParts, 'serverUrl' | 'openSocket' | 'primitives' | 'sql' | 'billing' | 'callMedia'>
> & { startClient?: (parts: ClientParts) => Client };

/** The real client on Node, with storage in memory that outlasts a restart. */
export class Phone {
  readonly keyStore = memoryStore();
  readonly settingsStore = memoryStore();
  readonly network: SwitchableNetwork;
  files = memoryFiles();
  client: Client;
  private skewMs = 0;

  constructor(
    private readonly options: PhoneOptions & { serverUrl: string },
    public sql: Sql,
  ) {
    this.network = switchableNetwork(options.openSocket ?? ((url) => new WebSocket(url)));
    this.client = this.startClient();
  }

  get parts(): ClientParts {
    const { sql, files, keyStore, settingsStore, network } = this;
    const clock = () => Date.now() + this.skewMs;
    const { openSocket } = network;
    return {
      primitives: nodePrimitives,
      ...this.options,
      sql,
      files,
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
    this.client = this.startClient();
    await this.started();
  }

  /** As on iOS, where only the keychain outlives the app. */
  async installAfresh() {
    await this.restart(async () => {
      this.sql = await memorySql();
      this.files = memoryFiles();
      this.settingsStore.entries.clear();
    });
  }

  /** Everything that the app has stored outside the keychain, as text to search. */
  async dumpStorage() {
    return (await dumpSql(this.sql)) + JSON.stringify([...this.settingsStore.entries]);
  }

  private startClient() {
    return (this.options.startClient ?? createClient)(this.parts);
  }
}
