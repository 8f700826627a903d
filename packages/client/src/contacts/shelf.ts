import type { Profile } from '@waxwing/shared/accounts/profile';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import type { Shelf } from '../store/shelf';

/** Someone on my list or, with no state, someone who was: our old chat still needs their name. */
export interface Acquaintance extends Profile {
  state?: ContactState;
}

export const acquaintances: Shelf<Acquaintance> = {
  name: 'contacts',
  keyOf: ({ id }) => id,
  warm: true,
};

/** Ids, so that the tab's badge is a count and opens no record. */
export const incomingRequests: Shelf<string> = { name: 'contact-requests', keyOf: (id) => id };
