import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';

interface OnSaleProps<Item> {
  query: UseQueryResult<Item[]>;
  children: (offered: Item[]) => ReactNode;
}

/** A store answers with no products where nobody is signed in to it, or it sells none of ours. */
export function OnSale<Item>({ query, children }: OnSaleProps<Item>) {
  const { t } = useTranslation();
  const nothing = (
    <EmptyState
      icon="coin"
      title={t('common.couldNotLoad')}
      message={t('shop.nothingOnSale')}
      action={{
        label: t('common.tryAgain'),
        variant: 'secondary',
        busy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
  return (
    <Loaded query={query}>{(offered) => (offered.length > 0 ? children(offered) : nothing)}</Loaded>
  );
}
