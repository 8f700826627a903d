import { z } from 'zod';
import { profile } from '../accounts/profile';
import { typedText } from '../accounts/typed';
import { defineEndpoint, type Endpoint } from '../contracts';
import { nothing, uuid } from '../fields';
import { MINUTE_MS } from '../time';
import { contact, contactEntry } from './contact';
import { CONTACT_CHANGE_RATE, ID_LOOKUP_RATE } from './limits';

const byPublicId = z.object({ publicId: typedText });

export const listContacts = defineEndpoint({
  method: 'GET',
  path: '/contacts',
  input: nothing,
  output: z.object({ contacts: z.array(contact) }),
  rate: { count: 120, perMs: MINUTE_MS },
});

/** A POST, so that no proxy logs who was looked for. */
export const findUser = defineEndpoint({
  method: 'POST',
  path: '/contacts/search',
  input: byPublicId,
  output: profile,
  rate: ID_LOOKUP_RATE,
});

export const requestContact = defineEndpoint({
  method: 'POST',
  path: '/contacts/requests',
  input: byPublicId,
  output: contactEntry,
  rate: ID_LOOKUP_RATE,
});

const defineChange = (method: Endpoint['method'], path: string) =>
  defineEndpoint({
    method,
    path,
    input: z.object({ userId: uuid }),
    output: contactEntry,
    rate: CONTACT_CHANGE_RATE,
  });

export const acceptContact = defineChange('POST', '/contacts/:userId/accept');

/** Also declines their request, or withdraws mine. */
export const removeContact = defineChange('DELETE', '/contacts/:userId');

export const blockContact = defineChange('PUT', '/contacts/:userId/block');

export const unblockContact = defineChange('DELETE', '/contacts/:userId/block');
