import { parsePublicId } from '@waxwing/shared/accounts/typed';
import type { Contact } from '@waxwing/shared/contacts/contact';
import {
  acceptContact,
  blockContact,
  findUser,
  removeContact,
  requestContact,
  unblockContact,
} from '@waxwing/shared/contacts/endpoints';
import type { Core } from '../core';
import { ContactMirror } from './mirror';
import { acquaintances, incomingRequests, type Acquaintance } from './shelf';

const isListed = (person: Acquaintance): person is Contact => person.state !== undefined;

/** Reads come from the store and work offline. Changes are the server's to make. */
export function createContacts(core: Core) {
  const { api, store } = core;
  const mirror = new ContactMirror(core);

  const changeBy = (endpoint: typeof acceptContact) => (userId: string) =>
    mirror.take(async () => [await api.call(endpoint, { userId })]);

  return {
    list: async () => (await store.list(acquaintances)).filter(isListed),
    countRequests: () => store.count(incomingRequests),
    get: (userId: string) => store.get(acquaintances, userId),
    getMany: (userIds: readonly string[]) => store.getMany(acquaintances, userIds),

    find: async (typedId: string) => api.call(findUser, { publicId: parsePublicId(typedId) }),
    request: (publicId: string) =>
      mirror.take(async () => [await api.call(requestContact, { publicId })]),
    accept: changeBy(acceptContact),
    /** Also declines their request, or withdraws mine. */
    remove: changeBy(removeContact),
    block: changeBy(blockContact),
    unblock: changeBy(unblockContact),
  };
}
