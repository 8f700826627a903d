import type { Primitives } from '@waxwing/crypto/primitives';
import type { Clock } from '@waxwing/shared/time';
import type { Billing } from './billing/billing';
import type { CallMedia } from './calls/media';
import type { Files } from './media/files';
import type { Push } from './push/parts';

/** No null and no bytes: Android's driver would turn either into text. */
export type SqlValue = string | number;
export type SqlStatement = readonly [sql: string, parameters: readonly SqlValue[]];

export interface Sql {
  query: <Row>(...statement: SqlStatement) => Promise<Row[]>;
  /** Runs all of the statements or none. */
  batch: (statements: readonly SqlStatement[]) => Promise<void>;
}

/** `get` answers null only for what is really absent, and rejects when it cannot tell. */
export interface TextStore {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export interface Network {
  /** Calls back with the present state and then with each change. Returns the way to stop. */
  watch: (listener: (online: boolean) => void) => () => void;
}

/** The corner of the WebSocket API that React Native, browsers and `ws` have in common. */
export interface RawSocket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
}

/** What the client needs from the device that it runs on. */
export interface ClientParts {
  serverUrl: string;
  sql: Sql;
  files: Files;
  /** The keychain: secrets bound to this device. */
  keyStore: TextStore;
  /** Plain storage, for settings and for what is sealed first. */
  settingsStore: TextStore;
  primitives: Primitives;
  network: Network;
  /** Without a store, a client still shows what was bought elsewhere. */
  billing?: Billing;
  /** Without it, a client never rings, and calls only leave their lines. */
  callMedia?: CallMedia;
  push?: Push;
  openSocket: (url: string) => RawSocket;
  /** The device's own clock, which may be wrong by any amount. */
  clock: Clock;
}
