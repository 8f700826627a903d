import { profileChanged } from '@waxwing/shared/accounts/events';
import type { ContactEntry } from '@waxwing/shared/contacts/contact';
import { listContacts } from '@waxwing/shared/contacts/endpoints';
import { contactChanged } from '@waxwing/shared/contacts/events';
import { DAY_MS } from '@waxwing/shared/time';
import { differenceBy, isEqual, omit } from 'es-toolkit';
import type { Core } from '../core';
import { slot } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { acquaintances, incomingRequests } from './shelf';

/** Events keep the list current. They expire unread only in an absence longer than this. */
const SYNC_EVERY_MS = DAY_MS;

const lastSync = slot<{ deviceId: string; at: number }>('contacts-synced');

/** Keeps the local copy of my contact list in step with the server's. */
export class ContactMirror {
  private revision = 0;
  private readonly revisionOf = new Map<string, number>();

  constructor(private readonly core: Core) {
    core.handlers.onEvent(contactChanged, (tx, entry) => this.save(tx, entry));
    core.handlers.onEvent(profileChanged, async (tx, profile) => {
      const known = await tx.get(acquaintances, profile.id);
      if (known) tx.put(acquaintances, { ...known, ...profile });
    });
    core.inbox.events.on('caughtUp', () => core.inBackground(this.syncIfDue()));
  }

  /** Saves an answer, except where an event overtook it: the stream's word is the last. */
  async take(ask: () => Promise<ContactEntry[]>) {
    const askedAt = this.revision;
    const entries = await ask();
    await this.core.store.write(async (tx) => {
      const current = entries.filter(({ userId }) => (this.revisionOf.get(userId) ?? 0) <= askedAt);
      await tx.getMany(
        acquaintances,
        current.map(({ userId }) => userId),
      );
      for (const entry of current) await this.save(tx, entry);
    });
  }

  async sync() {
    const { api, store, identity, now } = this.core;
    await this.take(async () => {
      const { contacts } = await api.call(listContacts, {});
      const gone = differenceBy(await store.list(acquaintances), contacts, ({ id }) => id);
      return [
        ...contacts.map((contact) => ({ userId: contact.id, contact })),
        ...gone.map(({ id }) => ({ userId: id, contact: null })),
      ];
    });
    await store.write(async (tx) => {
      // A handover brings contacts without passing through `save`.
      tx.clear(incomingRequests);
      for (const { id, state } of await tx.list(acquaintances)) {
        if (state === 'pending_in') tx.put(incomingRequests, id);
      }
      tx.put(lastSync, { deviceId: identity.deviceId, at: now() });
    });
  }

  private async syncIfDue() {
    const { store, identity, now } = this.core;
    const last = await store.get(lastSync);
    if (last?.deviceId !== identity.deviceId || now() - last.at > SYNC_EVERY_MS) await this.sync();
  }

  private async save(tx: Transaction, { userId, contact }: ContactEntry) {
    this.revisionOf.set(userId, ++this.revision);
    const before = await tx.get(acquaintances, userId);
    const after = contact ?? (before && omit(before, ['state']));
    if (!after || isEqual(before, after)) return;
    tx.put(acquaintances, after);
    if (contact?.state === 'pending_in') tx.put(incomingRequests, userId);
    else if (before?.state === 'pending_in') tx.delete(incomingRequests, userId);
  }
}
