import { cardHolds, makeCard } from '@waxwing/crypto/calls/signalling';
import type { DeviceChain } from '@waxwing/crypto/devices/chain';
import { fromBase64 } from '@waxwing/shared/bytes';
import { isFullySeated } from '@waxwing/shared/calls/seats';
import { conversationIdOf, type Leg } from '@waxwing/shared/calls/session';
import { Refusal } from '@waxwing/shared/errors';
import { acquaintances } from '../contacts/shelf';
import { readHolding } from '../groups/holding';
import { groupRecords } from '../groups/shelves';
import type { ConversationRef } from '../messaging/channel';
import type { CallContext } from './context';

// Who may be in a call is read from the signed roster and the pinned device lists, never taken on
// the server's word.

export interface Standing {
  mutedUntil?: number;
}

/** Nothing once I have blocked the other person, or am no longer a contact or a member. */
export async function myStanding(
  { store }: CallContext,
  { kind, id }: ConversationRef,
): Promise<Standing | undefined> {
  if (kind === 'group') return (await store.get(groupRecords, id))?.seat;
  return (await store.get(acquaintances, id))?.state === 'accepted' ? {} : undefined;
}

async function signerFor({ store, identity }: CallContext, { kind, id }: ConversationRef) {
  if (kind === 'direct') return { member: identity.userId, signing: identity.keys.signing };
  const { seat, signing } = await readHolding(store, id);
  if (!signing) throw new Refusal('MEMBER_NOT_READY');
  return { member: seat.id, signing };
}

export type OwnLeg = Awaited<ReturnType<typeof makeLeg>>;

export async function makeLeg(context: CallContext, chat: ConversationRef) {
  const { parts, identity, newId } = context;
  const { member, signing } = await signerFor(context, chat);
  const conversationId = conversationIdOf(identity.userId, chat);
  const id = newId();
  const bearer = { conversationId, member, legId: id };
  const { keys, card } = await makeCard(parts.primitives, signing, bearer);
  return { keys, leg: { id, card } };
}

/** Nothing unless the leg's card was signed by someone who belongs in the chat. */
export async function vet(
  { parts, identity, store, devices }: CallContext,
  chat: ConversationRef,
  { id: legId, member, card }: Leg,
): Promise<Standing | undefined> {
  const bearer = { conversationId: conversationIdOf(identity.userId, chat), member, legId };
  const isSignedBy = (key: Uint8Array) => cardHolds(parts.primitives, key, bearer, card);

  if (chat.kind === 'group') {
    const [seat] = await (await readHolding(store, chat.id)).seats.find([member]);
    const holds = seat && isFullySeated(seat) && (await isSignedBy(fromBase64(seat.signingKey)));
    return holds ? seat : undefined;
  }

  if (member !== chat.id) return undefined;
  const isFrom = async (chain: DeviceChain) =>
    (await Promise.all(chain.devices.map(({ signingKey }) => isSignedBy(signingKey)))).includes(
      true,
    );
  const holds =
    (await isFrom(await devices.known(member))) || (await isFrom(await devices.refresh(member)));
  return holds ? {} : undefined;
}
