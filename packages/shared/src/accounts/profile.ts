import { z } from 'zod';
import { badge } from '../billing/tiers';
import { uuid } from '../fields';

/** What others see of an account. */
export const profile = badge.extend({
  id: uuid,
  publicId: z.string(),
  nickname: z.string(),
  avatarId: uuid.nullable(),
});
export type Profile = z.infer<typeof profile>;

/** `anyone` is by my ID or from a group that we share. */
export const whoCanAddMe = z.enum(['anyone', 'id_only', 'nobody']);
export type WhoCanAddMe = z.infer<typeof whoCanAddMe>;

/** What its owner sees of an account. The nickname is empty until the profile is set up. */
export const account = profile.extend({ canChangeId: z.boolean(), whoCanAddMe });
export type Account = z.infer<typeof account>;
