import { z } from 'zod';
import { timestamp } from '../fields';

/** From the lowest to the highest. */
export const tier = z.enum(['none', 'vip', 'svip', 'blackgold']);
export type Tier = z.infer<typeof tier>;
export type PaidTier = Exclude<Tier, 'none'>;

export const rankOfTier = (held: Tier) => tier.options.indexOf(held);

export const reachesTier = (held: Tier, needed: Tier) => rankOfTier(held) >= rankOfTier(needed);

/** Travels with a name. It holds its own end, so that a phone drops it on time even offline. */
export const badge = z.object({ tier, tierExpiresAt: timestamp.nullable() }).partial();
export type Badge = z.infer<typeof badge>;

export const tierAt = ({ tier = 'none', tierExpiresAt }: Badge, now: number): Tier =>
  now < (tierExpiresAt ?? 0) ? tier : 'none';
