import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Member } from '@waxwing/client/groups/members';
import { nicknamesOf, seatShelvesOf } from '@waxwing/client/groups/shelves';
import type { Group } from '@waxwing/client/groups/view';
import { isRefusal } from '@waxwing/shared/errors';
import { foldForSearch } from '@waxwing/shared/messages/search-text';
import { sortBy, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useMessenger } from '../hooks/services';
import { useIsOffline } from '../hooks/use-is-offline';
import { useLocalQuery } from '../hooks/use-local-query';
import { useRefetchAt } from '../hooks/use-refetch-at';
import { orKnown } from './or-known';

// The server answers these, and a large group changes all the time. So a change only marks an
// answer as outdated, and it is asked for again after a pause.

/** For each request that a refresh takes. It keeps a list at half of the rate that the server allows. */
const PAUSE_MS = 400;

async function markOutdated(queryClient: QueryClient, queryKey: string[]) {
  // An answer under way may predate the change, and its arrival would clear the mark.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

function useOutdatedBySeats(name: string, groupId: string) {
  const { watch } = useMessenger();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      watch((shelfNames) => {
        if (!shelfNames.includes(seatShelvesOf(groupId).name)) return;
        void markOutdated(queryClient, [name, groupId]);
      }),
    [watch, queryClient, name, groupId],
  );
}

/** A join between two pages shifts them, so someone may be on both. */
const joinPages = ({ pages }: InfiniteData<{ members: Member[] }>) =>
  uniqBy(
    pages.flatMap(({ members }) => members),
    ({ seatId }) => seatId,
  );

/** Those whose names this phone has kept, admins first, while the server cannot be asked. */
function useKnownMembers(groupId: string, error: unknown) {
  const enabled = useIsOffline() || isRefusal(error, 'UNREACHABLE');
  const { data } = useLocalQuery({
    key: ['known members', groupId],
    shelves: [nicknamesOf(groupId), seatShelvesOf(groupId)],
    enabled,
    read: async ({ groups }) =>
      sortBy(await groups.members.known(groupId), [({ role }) => role === 'member', 'nickname']),
  });
  return enabled ? data : undefined;
}

export function useMembers({ id, protection }: Group, search = '') {
  const { groups } = useMessenger();
  useOutdatedBySeats('members', id);
  const query = useInfiniteQuery({
    queryKey: ['members', id, protection, search],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) => groups.members.page(id, { search, offset }),
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: joinPages,
    refetchInterval: ({ state }) =>
      state.isInvalidated && !state.error && PAUSE_MS * (state.data?.pages.length ?? 1),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const wanted = foldForSearch(search);
  const known = useKnownMembers(id, query.error);
  return orKnown(
    query,
    known?.filter(({ nickname }) => foldForSearch(nickname).includes(wanted)),
  );
}

export function useMember({ id, protection }: Group, seatId: string) {
  const { groups } = useMessenger();
  useOutdatedBySeats('member', id);
  const query = useQuery({
    queryKey: ['member', id, protection, seatId],
    queryFn: async () => (await groups.members.get(id, seatId)) ?? null,
    refetchInterval: ({ state }) => state.isInvalidated && !state.error && PAUSE_MS,
    gcTime: 0,
  });
  useRefetchAt(query, query.data?.mutedUntil);
  const known = useKnownMembers(id, query.error);
  return orKnown(
    query,
    known?.find((member) => member.seatId === seatId),
  );
}

/** For admins. */
export function useJoinRequests(groupId: string) {
  const { groups } = useMessenger();
  const queryClient = useQueryClient();
  useEffect(
    () => groups.requests.watch((id) => void markOutdated(queryClient, ['join requests', id])),
    [groups, queryClient],
  );
  return useQuery({
    queryKey: ['join requests', groupId],
    queryFn: () => groups.requests.list(groupId),
    refetchInterval: ({ state }) => state.isInvalidated && !state.error && PAUSE_MS,
    gcTime: 0,
  });
}
