import { z } from 'zod';
import { defineSocketRequest } from '../contracts';
import { base64UpTo, count, nothing, uuid } from '../fields';
import { MINUTE_MS } from '../time';
import { MAX_CALL_SIGNAL_BYTES } from './limits';
import {
  admission,
  callChat,
  callFailure,
  callKind,
  callView,
  loggedCall,
  newLeg,
  relayAccess,
} from './session';

const perMinute = (times: number) => ({ count: times, perMs: MINUTE_MS });

const inCall = z.object({ callId: uuid });

/** Joins the chat's call if it has one, so two who call each other at once get one call. */
export const placeCall = defineSocketRequest({
  name: 'call.place',
  input: z.object({ chat: callChat, kind: callKind, leg: newLeg }),
  output: admission,
  rate: perMinute(10),
});

export const joinCall = defineSocketRequest({
  name: 'call.join',
  input: inCall.extend({ leg: newLeg }),
  output: admission,
  rate: perMinute(20),
});

export const declineCall = defineSocketRequest({
  name: 'call.decline',
  input: inCall,
  output: nothing,
  rate: perMinute(60),
});

export const leaveCall = defineSocketRequest({
  name: 'call.leave',
  input: inCall.extend({ legId: uuid, failure: callFailure.optional() }),
  output: nothing,
  rate: perMinute(60),
});

/** Keeps the device's place, and makes up for any notice that was lost. */
export const stayInCall = defineSocketRequest({
  name: 'call.stay',
  input: inCall,
  output: callView,
  rate: perMinute(120),
});

/** What someone outside a call may know of it. Its size is 0 once it has ended. */
export const peekAtCall = defineSocketRequest({
  name: 'call.peek',
  input: inCall,
  output: z.object({
    size: count,
    myLegId: uuid.optional(),
    /** Only while the call rings me: whom I would meet, so that accepting need not wait to hear. */
    invitation: admission.optional(),
  }),
  rate: perMinute(240),
});

/** What goes on in my groups, for a device that came to one after its call had begun. */
export const listGroupCalls = defineSocketRequest({
  name: 'call.list',
  input: nothing,
  output: z.object({ calls: z.array(loggedCall) }),
  rate: perMinute(120),
});

export const renewRelayAccess = defineSocketRequest({
  name: 'call.relay',
  input: inCall,
  output: relayAccess,
  rate: perMinute(60),
});

export const sealedSignal = inCall.extend({
  legId: uuid,
  ciphertext: base64UpTo(MAX_CALL_SIGNAL_BYTES),
});
export type SealedSignal = z.infer<typeof sealedSignal>;

/** `legId` is the addressee's. */
export const sendCallSignal = defineSocketRequest({
  name: 'call.signal',
  input: sealedSignal,
  output: nothing,
  rate: perMinute(600),
});
