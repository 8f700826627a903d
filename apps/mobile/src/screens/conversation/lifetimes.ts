import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import type { TFunction } from 'i18next';

const WEEK_MS = 7 * DAY_MS;

export const LIFETIMES_MS = [0, 5 * MINUTE_MS, HOUR_MS, DAY_MS, WEEK_MS, 4 * WEEK_MS, 90 * DAY_MS];

const UNITS = [
  ['weeks', WEEK_MS],
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** In its largest whole unit, since another app may offer other lifetimes than ours. */
export function describeLifetime(t: TFunction, lifetimeMs: number): string {
  if (lifetimeMs === 0) return t('conversation.lifetime.off');
  const [unit, unitMs] =
    UNITS.find(([, ms]) => lifetimeMs % ms === 0) ?? (['seconds', SECOND_MS] as const);
  return t(`conversation.lifetime.${unit}`, { count: Math.ceil(lifetimeMs / unitMs) });
}
