import { uuid } from '@waxwing/shared/fields';
import { chunk, groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Core } from '../core';
import type { ConversationRef, Origin } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { advanced, isIncoming } from './message';
import { createReceiptSetting, sharesReading } from './receipt-setting';
import { messagesOf } from './shelves';

const MAX_RECEIPT_IDS = 500;

const receipt = z.object({
  type: z.literal('receipt'),
  status: z.enum(['delivered', 'read']),
  ids: z.array(uuid).max(MAX_RECEIPT_IDS),
});

export type Receipts = ReturnType<typeof createReceipts>;

/** Delivered and read, in direct chats only. Who hides their reading does not see others'. */
export function createReceipts(core: Core) {
  const { store, outbox, handlers, history } = core;

  async function send(
    tx: Transaction,
    userId: string,
    status: 'delivered' | 'read',
    messages: { id: string }[],
  ) {
    const allIds = messages.map(({ id }) => id);
    const conversation: ConversationRef = { kind: 'direct', id: userId };
    for (const ids of chunk(allIds, MAX_RECEIPT_IDS)) {
      await outbox.add(tx, {
        conversation,
        kind: 'receipt',
        content: { type: 'receipt', status, ids },
      });
    }
  }

  async function confirmArrivals(tx: Transaction, arrivals: Origin[]) {
    const bySender = Object.entries(groupBy(arrivals, ({ conversation }) => conversation.id));
    for (const [userId, theirs] of bySender) await send(tx, userId, 'delivered', theirs);
  }

  handlers.onContent(receipt, async (tx, { status, ids }, { conversation, author }) => {
    if (author.mine || conversation.kind !== 'direct') return;
    const shown = (await sharesReading(tx)) ? status : 'delivered';
    for (const { id, mine } of (await tx.getMany(messagesOf(conversation.id), ids)).values()) {
      if (mine) await history.update(tx, conversation, id, (message) => advanced(message, shown));
    }
  });

  return {
    sharesReading: () => sharesReading(store),
    shareReading: createReceiptSetting(core),

    noteArrival(tx: Transaction, origin: Origin) {
      if (origin.conversation.kind === 'direct' && !origin.author.mine)
        tx.gather(confirmArrivals, origin);
    },

    async noteReading(tx: Transaction, chat: ConversationRef, since: number) {
      if (chat.kind !== 'direct' || !(await sharesReading(tx))) return;
      const seen = await tx.list(messagesOf(chat.id), { after: { rank: since - 1 } });
      await send(tx, chat.id, 'read', seen.filter(isIncoming));
    },
  };
}
