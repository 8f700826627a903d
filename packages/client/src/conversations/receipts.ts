import { uuid } from '@waxwing/shared/fields';
import { chunk, groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Core } from '../core';
import type { ConversationRef, Origin } from '../messaging/channel';
import { slot, type Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { advanced, isIncoming } from './message';
import { messagesOf } from './shelves';

const MAX_RECEIPT_IDS = 500;

const receipt = z.object({
  type: z.literal('receipt'),
  status: z.enum(['delivered', 'read']),
  ids: z.array(uuid).max(MAX_RECEIPT_IDS),
});

const readReceiptsSetting = slot<boolean>('read-receipts');

const sharesReading = async (reader: Reader) => (await reader.get(readReceiptsSetting)) ?? true;

export type Receipts = ReturnType<typeof createReceipts>;

/** Delivered and read, in direct chats only. Who hides their reading does not see others'. */
export function createReceipts({ store, outbox, handlers, history }: Core) {
  async function send(
    tx: Transaction,
    userId: string,
    status: 'delivered' | 'read',
    allIds: string[],
  ) {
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
    for (const [userId, fromUser] of Object.entries(
      groupBy(arrivals, ({ conversation }) => conversation.id),
    )) {
      await send(
        tx,
        userId,
        'delivered',
        fromUser.map(({ id }) => id),
      );
    }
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
    shareReading: (shared: boolean) => store.write((tx) => tx.put(readReceiptsSetting, shared)),

    noteArrival(tx: Transaction, origin: Origin) {
      if (origin.conversation.kind === 'direct' && !origin.author.mine)
        tx.gather(confirmArrivals, origin);
    },

    async noteReading(tx: Transaction, chat: ConversationRef, since: number) {
      if (chat.kind !== 'direct' || !(await sharesReading(tx))) return;
      const seen = await tx.list(messagesOf(chat.id), { after: { rank: since - 1 } });
      await send(
        tx,
        chat.id,
        'read',
        seen.filter(isIncoming).map(({ id }) => id),
      );
    },
  };
}
