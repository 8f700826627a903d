import { Refusal } from '@waxwing/shared/errors';
import { refusePost, slowModeFor } from '@waxwing/shared/groups/posting';
import { presentPaid, type Present } from '@waxwing/shared/wallet/events';
import type { Context } from '../context';
import { groupMembers } from '../db/schema/groups';
import type { Transaction } from '../db/transaction';
import { seatProfiles } from '../groups/members';
import { requireMember } from '../groups/membership';
import { notePosts } from '../groups/senders';
import { StreamWriter } from '../relay/stream-writer';
import { deviceIdsOf } from '../users/queries';
import type { Sale } from './orders';

/** A giver or a recipient, with their seat if the chat is a group. */
export interface Party {
  userId: string;
  seatId?: string;
}

interface Delivery {
  orderId: string;
  groupId?: string;
  present: Present;
  giver: Party;
  recipient?: Party;
}

const nameInChat = ({ userId, seatId }: Party) => seatId ?? userId;

/** A present counts as a named post, so that paying gets nobody around a mute or slow mode. */
export async function admitGiver(
  { clock }: Context,
  tx: Transaction,
  groupId: string,
  userId: string,
) {
  const { member, roster } = await requireMember(tx, groupId, { userId });
  const now = clock();
  const refusal = refusePost(roster, member.seat, {}, now);
  if (refusal) throw refusal;

  const waitMs = slowModeFor(roster.settings, member.seat, false);
  if (waitMs > 0) {
    const until = member.lastPostAt + waitMs;
    if (now < until) throw new Refusal('SLOW_MODE', { until });
    await notePosts(tx, groupMembers, [{ groupId, userId }], now);
  }
  return { giver: member, memberCount: roster.size };
}

/**
 * Puts a present in its chat, and answers with its time there. A group hears of it as of any post.
 * The giver's and recipient's devices get a copy each, which waits for them however long it must.
 */
export async function deliver(context: Context, { tx, id }: Sale, delivery: Delivery) {
  const { relay, clock } = context;
  const { orderId, groupId, present, giver, recipient } = delivery;
  const parties = recipient ? [giver, recipient] : [giver];
  const news = { id, groupId, present, from: nameInChat(giver) };

  async function tellGroup(streamId: string) {
    const profiles = await seatProfiles(context, tx, streamId, parties.map(nameInChat));
    const alert = { urgency: 'alert', senderId: news.from } as const;
    return relay.append(tx, [streamId], presentPaid, { ...news, profiles }, alert);
  }

  const allDevices = await deviceIdsOf(
    tx,
    parties.map(({ userId }) => userId),
  );
  const theirStreams = await StreamWriter.lock(tx, allDevices);
  const at = groupId ? await tellGroup(groupId) : theirStreams.timeAfter(allDevices, clock());
  for (const party of parties) {
    const copy = { ...news, at, you: nameInChat(party), ...(party === giver && { orderId }) };
    const devices = await deviceIdsOf(tx, [party.userId]);
    await relay.append(tx, devices, presentPaid, copy, {
      lasting: true,
      urgency: groupId ? undefined : 'alert',
      senderId: giver.userId,
    });
  }
  return at;
}
