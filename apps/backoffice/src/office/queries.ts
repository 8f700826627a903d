import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Endpoint } from '@waxwing/shared/contracts';
import type { z } from 'zod';
import { queryClient } from '../query-client';
import { callAsOperator } from './session';

export const useRead = <Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
  freshness?: { staleTime?: 'static'; refetchInterval?: number },
) =>
  useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => callAsOperator(endpoint, input),
    ...freshness,
  });

export const usePages = <Query extends { before?: number }, Page extends { next?: number }>(
  endpoint: Endpoint<z.ZodType<unknown, Query>, z.ZodType<Page>>,
  query: NoInfer<Query>,
) =>
  useInfiniteQuery({
    queryKey: [endpoint.path, query],
    queryFn: ({ pageParam }) => callAsOperator(endpoint, { ...query, before: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.next,
  });

/** Any change also moves a count or the audit trail, so all that is on the page is read again. */
export async function change<Input extends z.ZodType>(
  endpoint: Endpoint<Input>,
  input: z.input<Input>,
) {
  await callAsOperator(endpoint, input);
  await queryClient.invalidateQueries();
}
