import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_PATH } from '@waxwing/shared/relay/limits';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { chunk, delay, noop } from 'es-toolkit';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { Connection, type SocketServices } from './connection';

/** A peer that is silent for two of these, through a ping, is gone. */
const HEARTBEAT_MS = MINUTE_MS;

/** Holds the devices of a process that has just died, where Node's 511 would turn most away. */
export const LISTEN_BACKLOG = 16_384;

const GOING_AWAY = 1001;
const DRAIN_STEP_MS = 100;
const GOODBYE_TIMEOUT_MS = SECOND_MS;

export function serveSockets(server: Server, services: SocketServices) {
  const connections = new Map<WebSocket, Connection>();
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    // Or pongs would pile up for a peer that pings and never reads.
    autoPong: false,
  });

  // All sockets share these, since closures for each would add a tenth to an idle connection.
  function onMessage(this: WebSocket, message: Buffer) {
    connections.get(this)?.onMessage(message);
  }
  function onPing(this: WebSocket, data: Buffer) {
    connections.get(this)?.onPing(data);
  }
  function onPong(this: WebSocket) {
    connections.get(this)?.onPong();
  }
  function onClose(this: WebSocket) {
    connections.get(this)?.onClose();
    connections.delete(this);
  }

  // ws repeats the HTTP server's errors, and has answered a socket's own with a close code.
  sockets.on('error', noop).on('connection', (socket, request) => {
    connections.set(socket, new Connection(socket, request.socket, services));
    socket.on('message', onMessage).on('ping', onPing).on('pong', onPong);
    socket.on('error', noop).on('close', onClose);
  });

  const heartbeat = setInterval(() => {
    for (const connection of connections.values()) connection.onHeartbeat();
  }, HEARTBEAT_MS);

  return {
    count: () => connections.size,

    /** Takes no new socket, and closes the open ones evenly over `spreadMs`. */
    async close(spreadMs = 0) {
      clearInterval(heartbeat);
      const allClosed = new Promise((resolve) => sockets.close(resolve));
      const perStep = Math.ceil(connections.size / Math.max(spreadMs / DRAIN_STEP_MS, 1));
      for (const some of chunk([...connections.keys()], Math.max(perStep, 1))) {
        for (const socket of some) socket.close(GOING_AWAY);
        await delay(Math.min(spreadMs, DRAIN_STEP_MS));
      }
      const impatience = setTimeout(
        () => connections.forEach((_, socket) => socket.terminate()),
        GOODBYE_TIMEOUT_MS,
      );
      await allClosed;
      clearTimeout(impatience);
    },
  };
}
