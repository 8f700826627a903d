import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@waxwing/shared/time';
import { useEffect } from 'react';
import { useMessenger } from './services';

/** For an answer that holds until a time on the server's clock. One timer would sleep with the phone. */
export function useRefetchAt({ refetch }: Pick<UseQueryResult, 'refetch'>, at: number | undefined) {
  const { now } = useMessenger();
  useEffect(() => {
    if (at === undefined) return;
    const timer = setInterval(() => {
      if (now() >= at) void refetch({ cancelRefetch: false });
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [at, now, refetch]);
}
