import { useQuery } from '@tanstack/react-query';
import { messagesOf } from '@waxwing/client/conversations/shelves';
import { groupRecords, lastPosts, nicknamesOf, pendingJoins } from '@waxwing/client/groups/shelves';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';
import { useRefetchAt } from '../hooks/use-refetch-at';

export const useGroup = (groupId: string, enabled = true) =>
  useLocalQuery({
    key: ['group', groupId],
    shelves: [groupRecords, lastPosts],
    enabled,
    read: async ({ groups }) => (await groups.get(groupId)) ?? null,
  });

/** A direct chat has none. */
export const useGroupOf = ({ kind, id }: ConversationRef) => useGroup(id, kind === 'group');

export const useSeatProfiles = (groupId: string, seatIds: string[]) =>
  useLocalQuery({
    key: ['seat profiles', groupId, seatIds],
    shelves: [nicknamesOf(groupId)],
    enabled: seatIds.length > 0,
    read: ({ groups }) => groups.profiles(groupId, seatIds),
  }).data;

export const useInviteLinks = (groupId: string) =>
  useLocalQuery({
    key: ['invite links', groupId],
    shelves: [groupRecords],
    read: ({ groups }) => groups.links.list(groupId),
  });

export const usePendingJoins = () =>
  useLocalQuery({
    key: ['pending joins'],
    shelves: [pendingJoins],
    read: ({ groups }) => groups.joining.pending(),
  });

export function useLinkPreview(link: string) {
  const { groups } = useMessenger();
  return useQuery({
    queryKey: ['link preview', link],
    queryFn: () => groups.joining.preview(link),
    gcTime: 0,
  });
}

/** Nobody is told that their alias was muted, until the server refuses a post for it. */
const useMutedPostId = ({ id }: ConversationRef, enabled: boolean) =>
  useLocalQuery({
    key: ['muted post', id],
    shelves: [messagesOf(id)],
    enabled,
    read: async ({ messages }) =>
      (await messages.page(id)).find(({ failure }) => failure === 'ALIAS_MUTED')?.id ?? null,
  }).data ?? null;

/** Asked for only while I wear the mask, and unknown while I am offline. */
export function useMyAlias(chat: ConversationRef, anonymous: boolean) {
  const { groups } = useMessenger();
  const enabled = Boolean(useGroupOf(chat).data?.anonymousAllowed) && anonymous;
  const query = useQuery({
    queryKey: ['alias', chat.id, useMutedPostId(chat, enabled)],
    queryFn: () => groups.myAlias(chat.id),
    enabled,
    gcTime: 0,
  });
  const alias = enabled && !query.isError ? query.data : undefined;
  useRefetchAt(query, alias && Math.min(alias.expiresAt, alias.mutedUntil ?? Infinity));
  return alias;
}
