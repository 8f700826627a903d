import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { messagesOf } from '@waxwing/client/conversations/shelves';
import { celebrations, knownBalances, knownStatements } from '@waxwing/client/wallet/shelves';
import type { BagProgress } from '@waxwing/shared/wallet/bag';
import type { UserAccount } from '@waxwing/shared/wallet/ledger';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';
import { orKnown } from './or-known';

/** Unknown until this device has first reached the server. */
export const useBalances = () =>
  useLocalQuery({
    key: ['balances'],
    shelves: [knownBalances],
    read: async ({ wallet }) => (await wallet.balances()) ?? null,
  }).data ?? undefined;

/** Read again whenever the balance moves. Until the server answers, its last answer stands. */
export function useStatement(account: UserAccount) {
  const { wallet } = useMessenger();
  const known = useLocalQuery({
    key: ['known statement', account],
    shelves: [knownStatements],
    read: () => wallet.knownStatement(account),
  });
  const query = useInfiniteQuery({
    queryKey: ['statement', account, useBalances()?.[account]],
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam: before }) => wallet.statement({ account, before }),
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return orKnown(query, known.data);
}

/** Read again whenever the bag's card moves on. */
export function useBagClaims(bagId: string, { state, remainingShares }: BagProgress) {
  const { wallet } = useMessenger();
  return useQuery({
    queryKey: ['bag claims', bagId, state, remainingShares],
    queryFn: () => wallet.claimsOf(bagId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const useDueCelebration = (conversationId: string) =>
  useLocalQuery({
    key: ['celebration', conversationId],
    shelves: [celebrations, messagesOf(conversationId)],
    read: async ({ wallet }) => (await wallet.celebrations.due(conversationId)) ?? null,
  }).data;
