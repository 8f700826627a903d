import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Platform } from '../platform';
import type { Preferences } from '../store/preferences';

/** What lives as long as the app does, and is made outside React. */
export interface Services {
  platform: Platform;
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
