import type { Message } from '../conversations/message';
import { messagesOf } from '../conversations/shelves';
import type { Core } from '../core';
import { celebrations } from './shelves';

type Celebrated = Pick<Message, 'conversationId' | 'id'>;

/** The effect that plays once for a present. */
export const createCelebrations = ({ store }: Core) => ({
  async due(conversationId: string) {
    const due = await store.get(celebrations, conversationId);
    return due && store.get(messagesOf(conversationId), due.id);
  },

  repeat: ({ conversationId, id }: Celebrated) =>
    store.write((tx) => tx.put(celebrations, { conversationId, id })),

  finish: ({ conversationId, id }: Celebrated) =>
    store.write(async (tx) => {
      const due = await tx.get(celebrations, conversationId);
      if (due?.id === id) tx.delete(celebrations, conversationId);
    }),
});
