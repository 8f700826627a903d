import { z } from 'zod';
import { uuid } from '../fields';

/** All that a push says. The woken app learns the rest over its own socket. */
export const pushMessage = z.discriminatedUnion('type', [
  /** Something waits that its reader should hear of. */
  z.object({ type: z.literal('alert') }),
  /** Something waits that may take a notification back, such as a wipe. */
  z.object({ type: z.literal('silent') }),
  z.object({ type: z.literal('call'), callId: uuid }),
]);
export type PushMessage = z.infer<typeof pushMessage>;

export type Urgency = Exclude<PushMessage['type'], 'call'>;

/** The id of the nameless notification that iOS shows by itself, until the app has a better one. */
export const PLACEHOLDER_ID = 'waiting';
