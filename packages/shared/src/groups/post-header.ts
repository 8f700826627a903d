import { z } from 'zod';
import { base64Of } from '../fields';

/** What the server reads of a post in order to admit it. */
export const postHeader = z.object({
  /** The hash of the roster entry that made the post's key. */
  keyId: base64Of(32),
  anonymous: z.literal(true).optional(),
  /** Set by the server on a named post, so that 10,000 readers need not each look it up. */
  nickname: z.string().optional(),
});
export type PostHeader = z.infer<typeof postHeader>;
