import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { count, timestamp, uuid } from '../fields';
import { sealedSignal } from './requests';
import { callChat, callKind, callOutcome, callView } from './session';

/** To everyone in the chat, when a call starts and again when it ends. */
export const callLogged = defineEvent(
  'call.logged',
  z.object({
    id: uuid,
    chat: callChat,
    kind: callKind,
    from: uuid,
    startedAt: timestamp,
    /** False in a group too large for everyone to join. */
    rings: z.boolean(),
    ending: z
      .object({ outcome: callOutcome, durationMs: count, missedBy: z.array(uuid) })
      .optional(),
  }),
);
export type LoggedCall = z.infer<typeof callLogged.data>;

/** To the devices in a call. */
export const callChanged = defineNotice('call.changed', callView);

/** To the devices of an account that has answered or declined. */
export const callTaken = defineNotice('call.taken', z.object({ callId: uuid }));

/** `legId` is the sender's. */
export const callSignalled = defineNotice('call.signal', sealedSignal);
