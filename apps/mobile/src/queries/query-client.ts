import { QueryClient } from '@tanstack/react-query';

/** The client retries with backoff and reports an unreachable server, so react-query need not. */
const leaveItToTheClient = { retry: false, networkMode: 'always' } as const;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { ...leaveItToTheClient, refetchOnReconnect: true },
      mutations: { ...leaveItToTheClient, gcTime: 0 },
    },
  });
