import { QueryClient, type Query } from '@tanstack/react-query';
import type { Messenger } from '@waxwing/client/messenger';
import { delay } from 'es-toolkit';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { shelfNames?: string[] };
  }
}

/** The client retries with backoff and reports an unreachable server, so react-query need not. */
const leaveItToTheClient = { retry: false, networkMode: 'always' } as const;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { ...leaveItToTheClient, refetchOnReconnect: true },
      mutations: { ...leaveItToTheClient, gcTime: 0 },
    },
  });

/** Reads that failed run again when the server is back, which may be long after the network was. */
export const retryOnReconnect = (
  queryClient: QueryClient,
  { connection }: Pick<Messenger, 'connection'>,
) =>
  connection.subscribe(({ status }, before) => {
    if (status !== 'online' || before.status === 'online') return;
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  });

/** Too short to notice, and enough that a backlog is not held up by a redraw after each write. */
const REST_BETWEEN_ROUNDS_MS = 50;

/** Keeps local queries fresh. Writes made during a round of reads share the next round. */
export function rereadOnWrite(queryClient: QueryClient, { watch }: Pick<Messenger, 'watch'>) {
  let written = new Set<string>();
  let isReading = false;

  async function reread() {
    isReading = true;
    while (written.size > 0) {
      const round = written;
      written = new Set();
      const predicate = ({ meta }: Query) =>
        meta?.shelfNames?.some((name) => round.has(name)) ?? false;
      if (queryClient.getQueryCache().findAll({ predicate }).length === 0) continue;
      // A read under way may have missed the write, and react-query would settle for its answer.
      await queryClient.refetchQueries(
        { predicate, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await queryClient.invalidateQueries({ predicate });
      await delay(REST_BETWEEN_ROUNDS_MS);
    }
    isReading = false;
  }

  return watch((shelfNames) => {
    for (const name of shelfNames) written.add(name);
    if (!isReading) void reread();
  });
}
