import type { ClientParts, Network, RawSocket } from '@waxwing/client/parts';
import { LocalSocket } from './local-socket';

type OpenSocket = ClientParts['openSocket'];

export interface SwitchableNetwork extends Network {
  /** Going offline closes this network's sockets, and refuses new ones until it is back. */
  setOnline: (online: boolean) => void;
  /** Closes the sockets and stays online, as a change of cell tower would. */
  dropSockets: () => void;
  openSocket: OpenSocket;
}

export function switchableNetwork(connect: OpenSocket): SwitchableNetwork {
  const listeners = new Set<(online: boolean) => void>();
  const sockets = new Set<RawSocket>();
  let isOnline = true;

  const dropSockets = () => [...sockets].forEach((socket) => socket.close());

  return {
    dropSockets,
    watch(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(online) {
      if (online === isOnline) return;
      isOnline = online;
      listeners.forEach((listener) => listener(online));
      if (!online) dropSockets();
    },
    openSocket(url) {
      if (!isOnline) {
        const refused = new LocalSocket();
        refused.refuse();
        return refused;
      }
      const socket = connect(url);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
  };
}
