import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_PATH } from '@waxwing/shared/relay/limits';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { chunk, delay, noop } from 'es-toolkit';
import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import { Connection, type SocketServices } from './connection';

/** A peer that is silent for two of these, through a ping, is gone. */
const HEARTBEAT_MS = MINUTE_MS;

/** Holds the devices of a process that has just died, where Node's 511 would turn most away. */
export const LISTEN_BACKLOG = 16_384;

const GOING_AWAY = 1001;
const DRAIN_STEP_MS = 100;
const GOODBYE_TIMEOUT_MS = SECOND_MS;

export function serveSockets(server: Server, services: SocketServices) {
  const connections = new Set<Connection>();
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    // Or pongs would pile up for a peer that pings and never reads.
    autoPong: false,
  });

  // ws repeats the HTTP server's errors, and has answered a socket's own with a close code.
  sockets.on('error', noop).on('connection', (socket, request) => {
    const connection = new Connection(socket, services);
    connection.watchStranger(request.socket);
    connections.add(connection);
    socket
      .on('message', (message: Buffer) => connection.onMessage(message))
      .on('ping', (data) => connection.onPing(data))
      .on('pong', () => connection.onPong())
      .on('error', noop)
      .on('close', () => {
        connections.delete(connection);
        connection.onClose();
      });
  });

  const heartbeat = setInterval(() => {
    for (const connection of connections) connection.onHeartbeat();
  }, HEARTBEAT_MS);

  return {
    count: () => connections.size,

    /** Takes no new socket, and closes the open ones evenly over `spreadMs`. */
    async close(spreadMs = 0) {
      clearInterval(heartbeat);
      const allClosed = new Promise((resolve) => sockets.close(resolve));
      const perStep = Math.ceil(connections.size / Math.max(spreadMs / DRAIN_STEP_MS, 1));
      for (const some of chunk([...connections], Math.max(perStep, 1))) {
        for (const { socket } of some) socket.close(GOING_AWAY);
        await delay(Math.min(spreadMs, DRAIN_STEP_MS));
      }
      const impatience = setTimeout(
        () => connections.forEach(({ socket }) => socket.terminate()),
        GOODBYE_TIMEOUT_MS,
      );
      await allClosed;
      clearTimeout(impatience);
    },
  };
}
