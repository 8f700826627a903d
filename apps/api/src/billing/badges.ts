import { tierAt, type Badge, type Tier } from '@waxwing/shared/billing/tiers';
import { DAY_MS } from '@waxwing/shared/time';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { users } from '../db/schema/accounts';

/** Phones ask again after this long. Longer saves requests, and lets a refunded badge linger. */
const SEAT_BADGE_DAYS = 2;

export const badgeColumns = { tier: users.tier, tierExpiresAt: users.tierExpiresAt };

export async function tierOf(db: Database, userId: string, now: number): Promise<Tier> {
  const [badge = {}] = await db.select(badgeColumns).from(users).where(eq(users.id, userId));
  return tierAt(badge, now);
}

/** For a group, where the very moment that a plan ends would link one person's seats. */
export function seatBadge(badge: Badge, now: number): Badge {
  const tier = tierAt(badge, now);
  if (tier === 'none') return {};
  const horizon = (Math.floor(now / DAY_MS) + SEAT_BADGE_DAYS) * DAY_MS;
  return { tier, tierExpiresAt: Math.min(badge.tierExpiresAt ?? 0, horizon) };
}
