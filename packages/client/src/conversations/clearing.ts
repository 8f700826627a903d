import { timestamp } from '@waxwing/shared/fields';
import { z } from 'zod';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import { queueOf } from '../messaging/queue';
import type { Transaction } from '../store/transaction';
import { drafts } from './drafts';
import { isBubble } from './message';
import { onceTimed } from './once-timed';
import { shareWithOwnDevices } from './own-devices';
import { messagesOf } from './shelves';

/** It holds no time: it reaches up to the one that the server gives it. */
const wipeContent = z.object({ type: z.literal('wipe') });

/** Deleting a whole history, for both sides of a direct chat or for me alone. */
export function createClearing(core: Core) {
  const { store, outbox, history, newId } = core;

  // In a group only the owner may wipe, and does so in its log.
  onceTimed(core, wipeContent, async (tx, _, { id, conversation, author, sentAt }) => {
    if (conversation.kind !== 'direct') return;
    await history.wipe(tx, conversation, { id, sentAt, by: author });
  });

  /** A group stays on the list, since nothing else leads back to it. */
  async function hideIfEmpty(tx: Transaction, chat: ConversationRef) {
    const [any] = await tx.list(messagesOf(chat.id), { limit: 1 });
    if (any || chat.kind === 'group') return;
    await history.changeConversation(tx, chat, () => ({ hidden: true, pinned: false }));
  }

  const shareClearing = shareWithOwnDevices(
    core,
    { type: 'chat-cleared', shape: { upTo: timestamp }, lasting: true },
    async (tx, chat, { upTo }, at) => {
      await history.clear(tx, chat, Math.min(upTo, at));
      await hideIfEmpty(tx, chat);
    },
  );

  /** Deletes all that this device holds or has yet to send. It trusts no clock, so it bars nothing. */
  async function empty(tx: Transaction, chat: ConversationRef) {
    for (const { id, amends, content } of await tx.list(queueOf(chat.id))) {
      const message = await tx.get(messagesOf(chat.id), amends ?? id);
      if (message && isBubble(message) && content.type !== 'unsend') outbox.cancel(tx, chat.id, id);
    }
    const [last] = await tx.list(messagesOf(chat.id), { descending: true, limit: 1 });
    const upTo = last?.sentAt ?? 0;
    await history.discard(tx, chat, upTo);
    return upTo;
  }

  return {
    wipeDirect: (conversation: ConversationRef) =>
      store.write(async (tx) => {
        const id = newId();
        await empty(tx, conversation);
        const line = { kind: 'wiped', by: { mine: true } } as const;
        await history.addLine(tx, conversation, line, { id, status: 'sending' });
        await outbox.add(tx, { id, conversation, kind: 'wipe', content: { type: 'wipe' } });
      }),

    deleteForMe: (chat: ConversationRef) =>
      store.write(async (tx) => {
        await shareClearing(tx, chat, { upTo: await empty(tx, chat) });
        await hideIfEmpty(tx, chat);
        tx.delete(drafts, chat.id);
      }),
  };
}
