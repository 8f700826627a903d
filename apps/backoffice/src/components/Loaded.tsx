import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorText } from './ErrorText';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** What was loaded stays when a refresh fails, and with it whatever is being typed there. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  return (
    <>
      {error && (
        <div className="state">
          <ErrorText error={error} />
          <button onClick={() => refetch()}>Try again</button>
        </div>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <p role="status" className="state">
          Loading…
        </p>
      )}
    </>
  );
}

interface PagedProps<Entry> {
  query: UseInfiniteQueryResult<InfiniteData<{ entries: Entry[] }>>;
  empty: string;
  children: (entries: Entry[]) => ReactNode;
}

export function Paged<Entry>({ query, empty, children }: PagedProps<Entry>) {
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  return (
    <>
      <Loaded query={query}>
        {() => (entries.length > 0 ? children(entries) : <p className="state empty">{empty}</p>)}
      </Loaded>
      {query.hasNextPage && (
        <div className="state">
          <button disabled={query.isFetchingNextPage} onClick={() => void query.fetchNextPage()}>
            Show older
          </button>
        </div>
      )}
    </>
  );
}
