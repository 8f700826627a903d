import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { uuid } from '../fields';
import { sealedSignal } from './requests';
import { callView, loggedCall } from './session';

/** To everyone in the chat, when a call starts and again when it ends. */
export const callLogged = defineEvent('call.logged', loggedCall);
export type LoggedCall = z.infer<typeof callLogged.data>;

/** To the devices in a call. */
export const callChanged = defineNotice('call.changed', callView);

/** To the devices of an account that has answered or declined. */
export const callTaken = defineNotice('call.taken', z.object({ callId: uuid }));

/** `legId` is the sender's. */
export const callSignalled = defineNotice('call.signal', sealedSignal);
