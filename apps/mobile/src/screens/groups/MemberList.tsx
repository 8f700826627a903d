import type { Group } from '@waxwing/client/groups/view';
import type { PropsWithChildren } from 'react';
import { FlatList } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useMembers } from '../../queries/groups';
import { MemberRow } from './MemberRow';

/** The children stand above the members and scroll with them. */
export function MemberList({ group, children }: PropsWithChildren<{ group: Group }>) {
  const { data, error, isPending, hasNextPage, fetchNextPage, refetch } = useMembers(group.id);
  const loading = isPending || hasNextPage ? <LoadingState /> : undefined;
  return (
    <FlatList
      data={data}
      keyExtractor={({ seatId }) => seatId}
      renderItem={({ item }) => <MemberRow group={group} member={item} />}
      onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
      ListHeaderComponent={<>{children}</>}
      ListFooterComponent={
        error ? <ErrorState error={error} onRetry={() => void refetch()} /> : loading
      }
    />
  );
}
