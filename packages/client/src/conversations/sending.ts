import { Refusal } from '@waxwing/shared/errors';
import type { AckFrame } from '@waxwing/shared/relay/frames';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import { advanced, isBubble, type Message, type MessageContent } from './message';
import { messagesOf, readConversation } from './shelves';
import { parseWords, type Mention } from './words';

export interface SendOptions {
  anonymous?: boolean;
  /** The id of the message that this one answers. */
  replyTo?: string;
}

function settled(message: Message, outcome: AckFrame | Refusal): Message {
  if (!(outcome instanceof Refusal)) {
    return { ...advanced(message, 'sent'), sentAt: outcome.sentAt, anonymousAlias: outcome.alias };
  }
  if (message.status !== 'sending') return message;
  return { ...message, status: 'failed', failure: outcome.code };
}

/** Sending what shows as a bubble, alike in direct chats and groups. */
export function createSending({ store, outbox, history, newId }: Core) {
  outbox.onSettled((tx, { id, conversation }, outcome) =>
    history.update(tx, conversation, id, (message) => settled(message, outcome)),
  );

  /** Shows a message of mine as being sent, and leaves it to the caller to `enqueue` it. */
  async function compose(
    tx: Transaction,
    chat: ConversationRef,
    bare: MessageContent,
    { id = newId(), anonymous, replyTo }: SendOptions & { id?: string } = {},
  ) {
    const { lifetimeMs } = await readConversation(tx, chat);
    const message: Message = {
      id,
      conversationId: chat.id,
      content: { ...bare, ...(replyTo && { replyTo }), ...(lifetimeMs && { lifetimeMs }) },
      sentAt: await history.nextTime(tx, chat),
      status: 'sending',
      mine: true,
      ...(anonymous && { anonymous }),
    };
    await history.add(tx, chat, message);
    return message;
  }

  async function enqueue(tx: Transaction, conversation: ConversationRef, id: string) {
    const message = await tx.get(messagesOf(conversation.id), id);
    if (!message || !isBubble(message)) return;
    const { content, anonymous } = message;
    await outbox.add(tx, { id, conversation, content, anonymous, mayFail: true });
  }

  /** Answers with the message's id once it is saved, long before it may be sent. */
  const send = (
    chat: ConversationRef,
    content: MessageContent,
    options?: SendOptions & { id?: string },
  ) =>
    store.write(async (tx) => {
      const { id } = await compose(tx, chat, content, options);
      await enqueue(tx, chat, id);
      return id;
    });

  return {
    compose,
    enqueue,
    send,

    sendText: async (
      chat: ConversationRef,
      typed: string,
      { mentions, anonymous, replyTo }: SendOptions & { mentions?: Mention[] } = {},
    ) => send(chat, { type: 'text', ...parseWords(typed, mentions) }, { anonymous, replyTo }),

    /** It keeps its id, so the other side shows one copy even if the first did arrive. */
    retry: (chat: ConversationRef, id: string) =>
      store.write(async (tx) => {
        const message = await tx.get(messagesOf(chat.id), id);
        if (message?.status !== 'failed' || !isBubble(message)) return;
        await history.update(tx, chat, id, () => advanced(message, 'sending'));
        await enqueue(tx, chat, id);
      }),
  };
}
