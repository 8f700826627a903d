import { z } from 'zod';
import { defineEvent, defineNotice } from '../contracts';
import { count, uuid } from '../fields';
import { loggedEntry } from './entries';

const inGroup = z.object({ groupId: uuid });

/** In the group's stream, with the nicknames that its line shows: no reader has to look them up. */
export const entryLogged = defineEvent(
  'group.entry',
  loggedEntry.extend({ names: z.record(uuid, z.string()) }),
);

/** To the devices of an account whose request to join was declined or has lapsed. */
export const requestDeclined = defineEvent('group.declined', inGroup);

/** To one member who is online: work on the group key, as of the entry at `index`. */
export const choreOffered = defineNotice(
  'group.chore',
  inGroup.extend({ chore: z.enum(['admit', 'rekey']), index: count }),
);

/** To admins who are online. */
export const requestsChanged = defineNotice('group.requests', inGroup);
