import { z } from 'zod';
import { badge } from '../billing/tiers';
import { base64Of } from '../fields';

/** How the person in a seat appears. The avatar's id is the seat's own, not the account's. */
export const seatProfile = badge.extend({ nickname: z.string(), avatarId: z.string().optional() });
export type SeatProfile = z.infer<typeof seatProfile>;

/** What the server reads of a post in order to admit it. */
export const postHeader = z.object({
  /** The hash of the roster entry that made the post's key. */
  keyId: base64Of(32),
  anonymous: z.literal(true).optional(),
  /**
   * An edit, unsend or reaction. It carries no alias, which would link one day's to the next. One
   * marked `unsend` passes where nothing new may be said, so readers take it as nothing else.
   */
  amendment: z.literal([true, 'unsend']).optional(),
  /** Set by the server on a named post, so that 10,000 readers need not each look it up. */
  profile: seatProfile.optional(),
});
export type PostHeader = z.infer<typeof postHeader>;
