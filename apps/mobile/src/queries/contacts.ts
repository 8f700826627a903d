import { acquaintances, incomingRequests } from '@waxwing/client/contacts/shelf';
import { pins } from '@waxwing/client/devices/pins';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import { useMessenger } from '../hooks/services';
import { useAction } from '../hooks/use-action';
import { useLocalQuery } from '../hooks/use-local-query';

const alphabet = new Intl.Collator();

/** Those on my list who are in one of these states, by nickname. */
export const useContacts = (states: ContactState[]) =>
  useLocalQuery({
    key: ['contacts', states],
    shelves: [acquaintances],
    read: async ({ contacts }) =>
      (await contacts.list())
        .filter(({ state }) => states.includes(state))
        .sort((a, b) => alphabet.compare(a.nickname, b.nickname)),
  });

export const useRequestCount = () =>
  useLocalQuery({
    key: ['contact-requests'],
    shelves: [incomingRequests],
    read: ({ contacts }) => contacts.countRequests(),
  });

/** Also answers for someone who is no longer on my list, but with no state. */
export const useContact = (userId: string) =>
  useLocalQuery({
    key: ['contact', userId],
    shelves: [acquaintances],
    read: async ({ contacts }) => (await contacts.get(userId)) ?? null,
  });

export const useSafetyCode = (userId: string) =>
  useLocalQuery({
    key: ['safety-code', userId],
    shelves: [pins],
    read: ({ devices }) => devices.safetyCode(userId),
  });

export function useContactChange(
  change: 'accept' | 'remove' | 'block' | 'unblock',
  userId: string,
) {
  const { contacts } = useMessenger();
  return useAction(() => contacts[change](userId));
}
