import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { SendOptions } from './sending';
import { conversations } from './shelves';
import type { Mention } from './words';

/** It remembers `anonymous`, or words typed behind the mask could go out under my name. */
export interface Draft extends SendOptions {
  text: string;
  mentions?: Mention[];
}

export const drafts: Shelf<{ conversationId: string; draft: Draft }> = {
  name: 'drafts',
  keyOf: ({ conversationId }) => conversationId,
};

/** What I have typed and not sent. It never leaves this device. */
export function createDrafts({ store, history, now }: Core) {
  return {
    readDraft: async (chat: ConversationRef): Promise<Draft> =>
      (await store.get(drafts, chat.id))?.draft ?? { text: '' },

    saveDraft: (chat: ConversationRef, draft: Draft) =>
      store.write(async (tx) => {
        tx.put(drafts, { conversationId: chat.id, draft });
        const listed = await tx.get(conversations, chat.id);
        if (!draft.text.trim() || (listed && !listed.hidden)) return;
        await history.changeConversation(tx, chat, () => ({
          hidden: undefined,
          lastMessageAt: now(),
        }));
      }),
  };
}
