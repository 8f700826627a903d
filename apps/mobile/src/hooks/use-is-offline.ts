import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { messengerOf, useClientState } from './services';

const watchNetwork = (listener: () => void) => onlineManager.subscribe(listener);

/** Once signed in, a network on which the server cannot be reached counts as none. */
export function useIsOffline() {
  const connection = useClientState(messengerOf)?.connection;
  return useSyncExternalStore(connection?.subscribe ?? watchNetwork, () =>
    connection ? connection.getState().status === 'offline' : !onlineManager.isOnline(),
  );
}
