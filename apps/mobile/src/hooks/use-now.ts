import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@waxwing/shared/time';
import { useMessenger } from './services';

/** The server's time to the minute, so that "Today" turns at midnight and a mute runs out. */
export function useNow() {
  const { now } = useMessenger();
  return useQuery({ queryKey: ['now'], queryFn: now, initialData: now, refetchInterval: MINUTE_MS })
    .data;
}
