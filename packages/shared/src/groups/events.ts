import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { uuid } from '../fields';
import { loggedEntry } from './entries';

/** In the group's stream. It names the seats that its line shows, to spare a look-up by each reader. */
export const entryLogged = defineEvent(
  'group.entry',
  loggedEntry.extend({ names: z.record(uuid, z.string()) }),
);

export const seatEnding = z.enum(['left', 'removed', 'declined', 'dissolved']);
export type SeatEnding = z.infer<typeof seatEnding>;

/** To the devices of an account that has lost its seat, or its request for one. */
export const seatEnded = defineEvent(
  'group.ended',
  z.object({ groupId: uuid, seatId: uuid, reason: seatEnding }),
);

/** To one member who is online: work on the group key, which the server cannot do. */
export const choreOffered = defineNotice(
  'group.chore',
  z.object({ groupId: uuid, chore: z.enum(['admit', 'rekey']) }),
);

/** To admins who are online. */
export const joinRequestsChanged = defineNotice('group.requests', z.object({ groupId: uuid }));
