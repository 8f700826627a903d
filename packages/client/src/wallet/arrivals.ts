import { presentPaid, type Present, type PresentPaid } from '@waxwing/shared/wallet/events';
import { noop } from 'es-toolkit';
import { z } from 'zod';

import { readConversation } from '../conversations/shelves';
import type { Core } from '../core';
import { notePace } from '../groups/pace';
import { keepProfiles } from '../groups/profiles';
import { groupChat, groupRecords } from '../groups/shelves';
import type { ConversationRef, Origin } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { PRESENT_TYPES, type PresentContent } from './content';
import type { Orders } from './orders';
import { celebrations } from './shelves';

function chatOf({ groupId, from, present, you }: PresentPaid): ConversationRef {
  if (groupId) return groupChat(groupId);
  return { kind: 'direct', id: from === you && present.type === 'gift' ? present.to : from };
}

const asNew = (present: Present): PresentContent =>
  present.type === 'gift'
    ? present
    : { ...present, state: 'open', remainingShares: present.shares };

/** A present shows on the server's word that it is paid for, and on nobody else's. */
export function showPresents({ handlers, history }: Core, closeOrder: Orders['close']) {
  for (const type of PRESENT_TYPES) handlers.onContent(z.object({ type: z.literal(type) }), noop);

  async function show(tx: Transaction, present: Present, origin: Origin, isForMe: boolean) {
    const { id, conversation: chat, author, sentAt } = origin;
    const { lifetimeMs } = await readConversation(tx, chat);
    const isNew = await history.add(tx, chat, {
      ...author,
      id,
      sentAt,
      status: 'sent',
      content: { ...asNew(present), ...(lifetimeMs && { lifetimeMs }) },
      ...(isForMe && chat.kind === 'group' && { mentionsMe: true }),
    });
    if (isNew && isForMe) tx.put(celebrations, { conversationId: chat.id, id });
  }

  handlers.onEvent(presentPaid, async (tx, paid, frame) => {
    const { id, from, present, profiles, orderId, at: sentAt = frame.sentAt } = paid;
    const conversation = chatOf(paid);
    const me = paid.you ?? (await tx.get(groupRecords, conversation.id))?.seatId;
    const origin = { id, conversation, sentAt, author: { mine: from === me, senderId: from } };
    if (profiles) await keepProfiles(tx, conversation.id, new Map(Object.entries(profiles)));
    await show(tx, present, origin, present.type === 'gift' && present.to === me);
    if (paid.groupId && from === me) await notePace(tx, paid.groupId, sentAt);
    if (orderId) await closeOrder(tx, orderId, origin);
  });
}
