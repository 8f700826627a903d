import { useQuery } from '@tanstack/react-query';
import { ownSubscription } from '@waxwing/client/billing/subscription';
import { isRunning } from '@waxwing/shared/billing/endpoints';
import type { ProductId } from '@waxwing/shared/billing/products';
import type { Badge } from '@waxwing/shared/billing/tiers';
import { useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';
import { useRefetchAt } from '../hooks/use-refetch-at';

export function useSubscription() {
  const query = useLocalQuery({
    key: ['subscription'],
    shelves: [ownSubscription],
    read: ({ shop }) => shop.subscription(),
  });
  const latest = query.data ?? undefined;
  const running = latest && isRunning(latest) ? latest : undefined;
  useRefetchAt(query, running?.expiresAt);
  return { latest, running };
}

export function useMyBadge(): Required<Badge> {
  const { running } = useSubscription();
  return { tier: running?.tier ?? 'none', tierExpiresAt: running?.expiresAt ?? null };
}

export const useMyTier = () => useMyBadge().tier;

export type Priced<Item> = Item & { price: string };

/** Those of `items` that the store sells here, each with the store's price. */
export function usePriced<Item extends { id: ProductId }>(items: readonly Item[]) {
  const { shop } = useMessenger();
  return useQuery({
    queryKey: ['products'],
    queryFn: shop.products,
    select: (products): Priced<Item>[] =>
      items.flatMap((item) => {
        const price = products.find(({ id }) => id === item.id)?.price;
        return price ? [{ ...item, price }] : [];
      }),
  });
}
