import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { count, uuid } from '../fields';
import { loggedEntry } from './entries';
import { seatProfile } from './post-header';

const inGroup = z.object({ groupId: uuid });

/** In the group's stream, with the people whom its line names: no reader has to look them up. */
export const entryLogged = defineEvent(
  'group.entry',
  loggedEntry.extend({ profiles: z.record(uuid, seatProfile) }),
);

/** To the devices of an account whose request to join was declined or has lapsed. */
export const requestDeclined = defineEvent('group.declined', inGroup);

/**
 * To a member who is online: work on the group key, as of the entry at `index`. `rekeyInTurn` goes
 * to several, of whom the first to take the turn does it.
 */
export const choreOffered = defineNotice(
  'group.chore',
  inGroup.extend({ chore: z.enum(['admit', 'rekey', 'rekeyInTurn']), index: count }),
);

/** To admins who are online. */
export const requestsChanged = defineNotice('group.requests', inGroup);
