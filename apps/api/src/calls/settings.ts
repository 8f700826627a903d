import { z } from 'zod';

const TURN_URL = /^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/;

export const callSettings = {
  /** With commas between. Without a relay, phones cannot connect a call. */
  TURN_URLS: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(z.string().regex(TURN_URL, 'must be like turn:host:3478?transport=udp')))
    .optional(),
  /** coturn's `static-auth-secret`. */
  TURN_SECRET: z.string().min(32, 'must be at least 32 random characters').optional(),
  /** Shorter limits what a leaked credential is worth; longer saves a request when redialling. */
  TURN_CREDENTIAL_SECONDS: z.coerce.number().int().positive().default(3600),
};
