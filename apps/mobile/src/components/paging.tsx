import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ErrorState } from './ErrorState';
import { Footnote } from './Footnote';
import { LoadingState } from './LoadingState';

type Pages = Pick<
  UseInfiniteQueryResult,
  | 'error'
  | 'hasNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
  | 'fetchNextPage'
  | 'refetch'
>;

/** The props by which a list fetches a query's next page as its end comes near. */
export function pagedBy(query: Pages, offlineNote: string) {
  const { error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = query;
  const retry = () => void (query.isFetchNextPageError ? fetchNextPage() : refetch());
  const more = hasNextPage ? <LoadingState /> : undefined;
  const failure = (
    <ErrorState error={error} onRetry={retry} whileOffline={<Footnote>{offlineNote}</Footnote>} />
  );
  return {
    onEndReached: hasNextPage && !isFetchingNextPage ? () => void fetchNextPage() : undefined,
    ListFooterComponent: error ? failure : more,
  };
}
