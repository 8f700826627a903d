import { Refusal } from '@waxwing/shared/errors';
import { fitsGraphemes } from '@waxwing/shared/text';
import type { BagSize } from '@waxwing/shared/wallet/bag';
import { sendBag, sendGift } from '@waxwing/shared/wallet/endpoints';
import type { GiftItem } from '@waxwing/shared/wallet/gift-items';
import { MAX_NOTE_GRAPHEMES } from '@waxwing/shared/wallet/limits';
import { isEqual } from 'es-toolkit';
import mitt from 'mitt';
import type { Core } from '../core';
import { isPassing } from '../faults';
import type { ConversationRef, Origin } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { celebrations, ordersOf, type OpenOrder } from './shelves';

export type Orders = ReturnType<typeof createOrders>;

function parseNote(typed = '') {
  const note = typed.trim();
  if (!fitsGraphemes(note, MAX_NOTE_GRAPHEMES)) throw new Refusal('NOTE_TOO_LONG');
  return note || undefined;
}

interface GiftChoice {
  item: GiftItem;
  /** In a group: whom it is for. */
  seatId?: string;
  note?: string;
}

/** Spending coins. Nothing is queued: an order goes out now, while someone watches, or not at all. */
export function createOrders({ store, api, outbox, history, identity, newId, now }: Core) {
  const filled = mitt<Record<string, undefined>>();
  history.cleared.listen((tx, chat, upTo) => tx.clear(ordersOf(chat.id), upTo));

  /** Asking again for what got no answer reuses its id, so that it cannot be paid for twice. */
  const open = (conversationId: string, asked: Pick<OpenOrder, 'terms' | 'note'>) =>
    store.write(async (tx) => {
      const shelf = ordersOf(conversationId);
      const unanswered = (await tx.list(shelf)).find(
        ({ paid, terms }) => !paid && isEqual(terms, asked.terms),
      );
      const orderId = unanswered?.orderId ?? newId();
      tx.put(shelf, { ...asked, orderId, placedAt: now() });
      return orderId;
    });

  async function place(
    conversationId: string,
    { terms, note }: Pick<OpenOrder, 'terms' | 'note'>,
    send: (orderId: string) => Promise<unknown>,
  ) {
    const shelf = ordersOf(conversationId);
    const { deviceId } = identity;
    const orderId = await open(conversationId, {
      terms: { ...terms, deviceId },
      note: parseNote(note),
    });
    try {
      await send(orderId);
    } catch (error) {
      const hasShown = !(await store.get(shelf, orderId));
      if (!isPassing(error)) await store.write((tx) => tx.delete(shelf, orderId));
      else if (hasShown) return;
      throw error;
    }
    await store.write(async (tx) => {
      const order = await tx.get(shelf, orderId);
      if (order) tx.put(shelf, { ...order, paid: true });
    });
  }

  return {
    /** Only now does the note go out, so that it follows its present in every stream. */
    close: async (tx: Transaction, orderId: string, { id, conversation }: Origin) => {
      const order = await tx.get(ordersOf(conversation.id), orderId);
      if (!order) return;
      tx.delete(ordersOf(conversation.id), orderId);
      tx.put(celebrations, { conversationId: conversation.id, id });
      tx.afterCommit(() => filled.emit(conversation.id));
      const content = { type: 'edit', target: id, body: order.note };
      if (order.note) await outbox.add(tx, { conversation, content, amends: id });
    },

    /** Calls back when a present that this device ordered shows in a chat. */
    onFilled(conversationId: string, listener: () => void) {
      filled.on(conversationId, listener);
      return () => filled.off(conversationId, listener);
    },

    sendGift(chat: ConversationRef, { item, seatId, note }: GiftChoice) {
      const groupId = chat.kind === 'group' ? chat.id : undefined;
      const terms = { to: seatId ?? chat.id, giftItemId: item.id, coins: item.coinCost };
      return place(chat.id, { terms, note }, (orderId) =>
        api.call(sendGift, { ...terms, groupId, orderId }),
      );
    },

    sendBag(groupId: string, { totalCoins, shares, note }: BagSize & { note?: string }) {
      const terms = { totalCoins, shares };
      return place(groupId, { terms, note }, (orderId) =>
        api.call(sendBag, { ...terms, groupId, orderId }),
      );
    },
  };
}
