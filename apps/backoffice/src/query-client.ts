import { QueryClient } from '@tanstack/react-query';

/** A failure shows at once. A change that waited for the network would land when nobody looks. */
const failAtOnce = { retry: false, networkMode: 'always' } as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: failAtOnce, mutations: failAtOnce },
});
