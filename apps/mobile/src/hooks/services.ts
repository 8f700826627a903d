import type { ClientState } from '@waxwing/client/account/state';
import type { Client } from '@waxwing/client/client';
import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Platform } from '../platform';
import type { Preferences } from '../store/preferences';

/** What lives as long as the app does, and is made outside React. */
export interface Services {
  platform: Platform;
  client: Client;
  preferences: StoreApi<Preferences>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

function useServices() {
  const services = use(ServicesContext);
  invariant(services, 'Render screens inside the App that createApp returns.');
  return services;
}

export const usePlatform = () => useServices().platform;

export const usePreferences = <Slice>(select: (preferences: Preferences) => Slice) =>
  useStore(useServices().preferences, select);

export const useClient = () => useServices().client;

export const useClientState = <Slice>(select: (state: ClientState) => Slice) =>
  useStore(useClient().state, select);

export function useAccount() {
  const account = useClientState((state) => ('account' in state ? state.account : undefined));
  invariant(account, 'This screen needs an account.');
  return account;
}

export const messengerOf = (state: ClientState) =>
  state.status === 'signedIn' ? state.messenger : undefined;

export function useMessenger() {
  const messenger = useClientState(messengerOf);
  invariant(messenger, 'This screen belongs among the signed-in routes.');
  return messenger;
}
