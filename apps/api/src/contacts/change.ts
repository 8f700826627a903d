import type { ContactEntry, ContactState } from '@waxwing/shared/contacts/contact';
import { contactChanged } from '@waxwing/shared/contacts/events';
import { MAX_CONTACTS, MAX_INCOMING_REQUESTS } from '@waxwing/shared/contacts/limits';
import { Refusal } from '@waxwing/shared/errors';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller, Context } from '../context';
import { contacts } from '../db/schema/accounts';
import type { Transaction } from '../db/transaction';
import { deviceIdsOf, lockUser, profileOf, type User } from '../users/queries';
import { request, type Move } from './pair';
import { contactStateOf, findByPublicId, isEntry } from './queries';

/** One person's entry for the other, as a move changes it. */
interface Side {
  owner: User;
  other: User;
  before?: ContactState;
  after?: ContactState;
}

/** In the order of their ids, so that two who add each other at once do not deadlock. */
async function lockBoth(tx: Transaction, myId: string, theirId: string) {
  if (myId < theirId) return { me: await lockUser(tx, myId), them: await lockUser(tx, theirId) };
  return { them: await lockUser(tx, theirId), me: await lockUser(tx, myId) };
}

async function checkMayAsk(tx: Transaction, { owner, other }: Side) {
  if (!owner.nickname) throw new Refusal('FORBIDDEN', { message: 'Choose a nickname first.' });
  const isWaiting = and(eq(contacts.ownerId, other.id), eq(contacts.state, 'pending_in'));
  const isSwamped = (await tx.$count(contacts, isWaiting)) >= MAX_INCOMING_REQUESTS;
  if (other.whoCanAddMe === 'nobody' || isSwamped) throw new Refusal('NO_SUCH_USER');
}

async function checkRoom(tx: Transaction, { owner }: Side) {
  const isChosen = and(eq(contacts.ownerId, owner.id), ne(contacts.state, 'pending_in'));
  if ((await tx.$count(contacts, isChosen)) >= MAX_CONTACTS) throw new Refusal('TOO_MANY_CONTACTS');
}

const takesRoom = (state?: ContactState) => state !== undefined && state !== 'pending_in';

const entryOf = ({ other, after }: Side): ContactEntry => ({
  userId: other.id,
  contact: after ? { ...profileOf(other), state: after } : null,
});

async function saveSide({ relay, clock }: Context, tx: Transaction, side: Side) {
  const { owner, other, before, after: state } = side;
  if (state === before) return;
  if (state) {
    await tx
      .insert(contacts)
      .values({ ownerId: owner.id, contactId: other.id, state, createdAt: clock() })
      .onConflictDoUpdate({ target: [contacts.ownerId, contacts.contactId], set: { state } });
  } else {
    await tx.delete(contacts).where(isEntry(owner.id, other.id));
  }
  await relay.append(tx, await deviceIdsOf(tx, [owner.id]), contactChanged, entryOf(side), {
    urgency: state === 'pending_in' ? 'alert' : undefined,
  });
}

export async function changeContact(
  context: Context,
  { userId: myId }: Caller,
  theirId: string,
  move: Move,
): Promise<ContactEntry> {
  if (theirId === myId) throw new Refusal('OWN_ID');
  return context.transact(async (tx) => {
    const { me, them } = await lockBoth(tx, myId, theirId);
    // No envelope between the two commits until this does, so a block holds from its answer on.
    await context.relay.lock(tx, await deviceIdsOf(tx, [myId, theirId]));

    const mine = await contactStateOf(tx, myId, theirId);
    const theirs = await contactStateOf(tx, theirId, myId);
    const moved = move({ mine, theirs });
    const mySide = { owner: me, other: them, before: mine, after: moved.mine };
    if (!mine && moved.mine === 'pending_out') await checkMayAsk(tx, mySide);
    if (!takesRoom(mine) && takesRoom(moved.mine)) await checkRoom(tx, mySide);

    await saveSide(context, tx, mySide);
    await saveSide(context, tx, { owner: them, other: me, before: theirs, after: moved.theirs });
    return entryOf(mySide);
  });
}

export async function requestByPublicId(context: Context, caller: Caller, typedId: string) {
  const { id } = await findByPublicId(context, caller, typedId);
  return changeContact(context, caller, id, request);
}
