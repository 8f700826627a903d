import { z } from 'zod';
import { profile } from '../accounts/profile';
import { uuid } from '../fields';

const contactState = z.enum(['pending_out', 'pending_in', 'accepted', 'blocked']);
export type ContactState = z.infer<typeof contactState>;

export const contact = profile.extend({ state: contactState });
export type Contact = z.infer<typeof contact>;

/** One entry of my list after a change. `contact` is null once the person is off it. */
export const contactEntry = z.object({ userId: uuid, contact: contact.nullable() });
export type ContactEntry = z.infer<typeof contactEntry>;
