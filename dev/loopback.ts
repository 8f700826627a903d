import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface Listener {
  url: string;
  close: () => Promise<void>;
}

/** Listens on a free port, and answers `host:port`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK), 'listening');
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

export async function serveOnLoopback(server: HttpServer): Promise<Listener> {
  return {
    url: `http://${await listenOnLoopback(server)}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
