import type { Clock } from '@waxwing/shared/time';
import type { Identity } from './account/identity';
import { randomId } from './account/random-id';
import type { Api } from './api/api';
import { History } from './conversations/history';
import { reportFault } from './faults';
import { Handlers } from './messaging/handlers';
import { Inbox } from './messaging/inbox';
import { Outbox } from './messaging/outbox';
import type { ClientParts } from './parts';
import { openServerClock } from './socket/server-clock';
import { Socket } from './socket/socket';
import type { Store } from './store/store';

export interface Session {
  parts: ClientParts;
  identity: Identity;
  api: Api;
  store: Store;
}

/** What every subject of a signed-in client works with. */
export interface Core extends Session {
  socket: Socket;
  inbox: Inbox;
  outbox: Outbox;
  handlers: Handlers;
  history: History;
  /** The server's time. The device's own clock decides nothing. */
  now: Clock;
  newId: () => string;
  /** Aborts when the messenger closes. */
  signal: AbortSignal;
  /** For work that nobody waits on, and that is tried again by other means. */
  inBackground: (work: Promise<unknown>) => void;
}

export async function createCore(session: Session, signal: AbortSignal): Promise<Core> {
  const { parts, identity, api, store } = session;
  const newId = () => randomId(parts.primitives);
  const socket = new Socket(parts, api, newId);
  const now = await openServerClock(store, socket, parts.clock);
  const handlers = new Handlers();
  return {
    ...session,
    socket,
    inbox: new Inbox({ deviceId: identity.deviceId, store, handlers }, socket, signal),
    outbox: new Outbox({ store, socket, signal, newId }),
    handlers,
    history: new History(now, newId),
    now,
    newId,
    signal,
    inBackground(work) {
      work.catch((error: unknown) => {
        if (!signal.aborted) reportFault(error);
      });
    },
  };
}
