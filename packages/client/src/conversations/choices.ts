import { Refusal } from '@waxwing/shared/errors';
import { count, timestamp } from '@waxwing/shared/fields';
import { MAX_MESSAGE_LIFETIME_MS } from '@waxwing/shared/messages/limits';
import { z } from 'zod';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { onceTimed } from './once-timed';
import { conversationRef, toOwnDevices } from './own-devices';
import type { Choice, Conversation } from './shelves';

const muteContent = z.object({
  type: z.literal('chat-muted'),
  chat: conversationRef,
  mutedUntil: timestamp.optional(),
});

const pinContent = z.object({
  type: z.literal('chat-pinned'),
  chat: conversationRef,
  pinned: z.boolean(),
});

const lifetimeContent = z.object({
  type: z.literal('lifetime'),
  lifetimeMs: count.max(MAX_MESSAGE_LIFETIME_MS),
});

/** A chat's switches. Each holds here at once; where devices differ, the server's order decides. */
export function createChoices(core: Core) {
  const { store, outbox, history, newId } = core;

  const settle = <Name extends Choice>(
    tx: Transaction,
    chat: ConversationRef,
    [name, value]: [Name, Conversation[Name]],
    at: number,
  ) =>
    history.changeConversation(tx, chat, ({ chosenAt }) =>
      at > (chosenAt?.[name] ?? 0) ? { [name]: value, chosenAt: { ...chosenAt, [name]: at } } : {},
    );

  onceTimed(core, muteContent, async (tx, { chat, mutedUntil }, { author, sentAt }) => {
    if (author.mine) await settle(tx, chat, ['mutedUntil', mutedUntil], sentAt);
  });

  onceTimed(core, pinContent, async (tx, { chat, pinned }, { author, sentAt }) => {
    if (author.mine) await settle(tx, chat, ['pinned', pinned], sentAt);
  });

  onceTimed(core, lifetimeContent, async (tx, { lifetimeMs }, origin) => {
    const { id, conversation, author, sentAt } = origin;
    if (conversation.kind !== 'direct') return;
    await settle(tx, conversation, ['lifetimeMs', lifetimeMs], sentAt);
    // Their line takes an id of ours, or they could hide it behind one that is in use.
    const place = { id: author.mine ? id : undefined, sentAt };
    await history.addLine(tx, conversation, { kind: 'lifetime', by: author, lifetimeMs }, place);
  });

  const chooseForMe = (
    { kind, id }: ConversationRef,
    type: string,
    choice: Pick<Conversation, Choice>,
  ) =>
    store.write(async (tx) => {
      const chat = { kind, id };
      await history.changeConversation(tx, chat, () => choice);
      await outbox.add(tx, {
        ...toOwnDevices(core),
        lasting: true,
        content: { type, chat, ...choice },
      });
    });

  return {
    /** With no time, unmutes. */
    mute: (chat: ConversationRef, mutedUntil: number | undefined) =>
      chooseForMe(chat, 'chat-muted', { mutedUntil }),

    pin: (chat: ConversationRef, pinned: boolean) => chooseForMe(chat, 'chat-pinned', { pinned }),

    setDirectLifetime: (conversation: ConversationRef, lifetimeMs: number) =>
      store.write(async (tx) => {
        const { data: content } = lifetimeContent.safeParse({ type: 'lifetime', lifetimeMs });
        if (!content)
          throw new Refusal('BAD_REQUEST', { message: 'No message may last that long.' });
        const id = newId();
        await history.setLifetime(tx, conversation, lifetimeMs, {
          id,
          by: { mine: true },
          status: 'sending',
        });
        await outbox.add(tx, { id, conversation, content, lasting: true });
      }),
  };
}
