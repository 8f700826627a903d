import { tierAt, type Badge, type Tier } from '@waxwing/shared/billing/tiers';
import { SECOND_MS } from '@waxwing/shared/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useMessenger } from './services';

/** How long a badge can outstay its end on a screen that nobody touches. */
const LOOK_EVERY_MS = 10 * SECOND_MS;

export function useTier(badge: Badge): Tier {
  const { now } = useMessenger();
  const canExpire = Boolean(badge.tierExpiresAt);
  const watchClock = useCallback(
    (look: () => void) => {
      const timer = canExpire ? setInterval(look, LOOK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    },
    [canExpire],
  );
  return useSyncExternalStore(watchClock, () => tierAt(badge, now()));
}
