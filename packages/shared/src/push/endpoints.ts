import { z } from 'zod';
import { defineEndpoint } from '../contracts';
import { nothing, timestamp, uuid } from '../fields';
import { MINUTE_MS } from '../time';
import { pushToken } from './token';

/** Ten times the groups that an account can be in. */
export const MAX_MUTED_CHATS = 5000;

/** The server's VAPID key, to which a Web Push service binds an endpoint. */
export const getPushKey = defineEndpoint({
  method: 'GET',
  path: '/push/key',
  input: nothing,
  output: z.object({ serverKey: z.string() }),
  rate: { count: 120, perMs: MINUTE_MS },
});

/** Mutes go with the token, because iOS sounds an alert before the app can look at it. */
export const registerPush = defineEndpoint({
  method: 'PUT',
  path: '/push',
  input: z.object({
    token: pushToken.optional(),
    mutes: z.array(z.object({ chatId: uuid, until: timestamp })).max(MAX_MUTED_CHATS),
  }),
  output: z.object({ reachable: z.boolean() }),
  rate: { count: 120, perMs: MINUTE_MS },
  maxBodyBytes: 400 * 1024,
});
export type PushRegistration = z.infer<typeof registerPush.input>;
