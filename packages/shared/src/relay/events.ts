import { z } from 'zod';
import { defineEvent } from '../contracts';
import { timestamp, uuid } from '../fields';

/** To a sender: these direct envelopes were discarded before a device of `to` took them. */
export const envelopesUndelivered = defineEvent(
  'envelopes.undelivered',
  z.object({ to: uuid, ids: z.array(uuid) }),
);

/** To a reader: envelopes from this account expired, the last of them sent at `sentAt`. */
export const envelopesMissed = defineEvent(
  'envelopes.missed',
  z.object({ from: uuid, sentAt: timestamp }),
);
