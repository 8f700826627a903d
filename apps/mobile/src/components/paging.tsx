import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** The props by which a list fetches a query's next page as its end comes near. */
export function pagedBy(query: UseInfiniteQueryResult) {
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  const retry = () => void (query.isFetchNextPageError ? fetchNextPage() : refetch());
  const more = hasNextPage ? <LoadingState /> : undefined;
  return {
    onEndReached: hasNextPage && !isFetchingNextPage ? () => void fetchNextPage() : undefined,
    ListFooterComponent: error ? <ErrorState error={error} onRetry={retry} /> : more,
  };
}
