import { useInfiniteQuery } from '@tanstack/react-query';
import {
  groupRecords,
  lastPosts,
  nicknamesOf,
  seatShelvesOf,
} from '@waxwing/client/groups/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { uniqBy } from 'es-toolkit';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';

export const useGroup = (groupId: string, enabled = true) =>
  useLocalQuery({
    key: ['group', groupId],
    shelves: [groupRecords, lastPosts],
    enabled,
    read: async ({ groups }) => (await groups.get(groupId)) ?? null,
  });

/** A direct chat has none. */
export const useGroupOf = ({ kind, id }: ConversationRef) => useGroup(id, kind === 'group');

export const useNicknames = (groupId: string, seatIds: string[]) =>
  useLocalQuery({
    key: ['nicknames', groupId, seatIds],
    shelves: [nicknamesOf(groupId)],
    enabled: seatIds.length > 0,
    read: ({ groups }) => groups.nicknames(groupId, seatIds),
  }).data;

/** Pages from the server, asked for again when this device sees the seats change. */
export function useMembers(groupId: string) {
  const { groups } = useMessenger();
  return useInfiniteQuery({
    queryKey: ['members', groupId],
    meta: { shelfNames: [seatShelvesOf(groupId).name] },
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) => groups.members.page(groupId, { offset }),
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap(({ members }) => members),
        ({ seatId }) => seatId,
      ),
  });
}
