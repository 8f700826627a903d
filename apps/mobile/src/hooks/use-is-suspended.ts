import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { messengerOf, useClientState } from './services';

const watchNothing = () => noop;

export function useIsSuspended() {
  const connection = useClientState(messengerOf)?.connection;
  return useSyncExternalStore(
    connection?.subscribe ?? watchNothing,
    () => connection?.getState().suspended ?? false,
  );
}
