import { hashKey, useQuery } from '@tanstack/react-query';
import type { Messenger } from '@waxwing/client/messenger';
import { useState } from 'react';
import { useMessenger } from './services';

interface LocalRead {
  /** Tells this read from every other, so it holds whatever the read depends on. */
  key: readonly unknown[];
  /** A write to one of these makes the read run again. */
  shelves: readonly { name: string }[];
  enabled?: boolean;
}

/** Nothing is kept once no screen shows it, so what was deleted cannot flash back. */
const optionsFor = ({ shelves, enabled }: LocalRead) => ({
  meta: { shelfNames: shelves.map(({ name }) => name) },
  enabled,
  staleTime: Infinity,
  gcTime: 0,
});

/** Reads the local database, and stays true to it. For "nothing", `read` answers null. */
export function useLocalQuery<Data>(
  local: LocalRead & { read: (messenger: Messenger) => Promise<Data> },
) {
  const messenger = useMessenger();
  return useQuery({
    ...optionsFor(local),
    queryKey: local.key,
    queryFn: () => local.read(messenger),
  });
}

interface LocalList<Item> extends LocalRead {
  pageSize: number;
  read: (messenger: Messenger, limit: number) => Promise<Item[]>;
}

/** The same for the start of a list of any length. It doubles as the reader nears its end. */
export function useLocalList<Item>(list: LocalList<Item>) {
  const messenger = useMessenger();
  const [limit, setLimit] = useState(list.pageSize);
  const name = hashKey(list.key);
  const query = useQuery({
    ...optionsFor(list),
    queryKey: [name, limit],
    queryFn: () => list.read(messenger, limit),
    placeholderData: (shown, before) => (before?.queryKey[0] === name ? shown : undefined),
  });
  const mayHaveMore = query.isPlaceholderData || query.data?.length === limit;
  return {
    query,
    mayHaveMore,
    showMore: () => {
      if (query.data?.length === limit) setLimit(2 * limit);
    },
    showFirstPage: () => setLimit(list.pageSize),
  };
}
