import type { Clock } from '@waxwing/shared/time';
import type { ConversationRef } from '../messaging/channel';
import { queueOf } from '../messaging/queue';
import type { Transaction } from '../store/transaction';
import { isIncoming, type Message, type SystemLine } from './message';
import {
  conversations,
  deletedOf,
  messagesOf,
  readConversation,
  unreadConversations,
  type Conversation,
} from './shelves';

export const ALL_READ = { unread: 0, unreadSince: undefined };

const isWiped = async (tx: Transaction, chat: ConversationRef, { sentAt }: Message) =>
  sentAt <= ((await readConversation(tx, chat)).wipedUpTo ?? 0);

/** The one writer of messages and conversations, which keeps the two in step. */
export class History {
  constructor(
    private readonly now: Clock,
    private readonly newId: () => string,
  ) {}

  /** Says whether the message was new: one that is known, or was deleted, changes nothing. */
  async add(tx: Transaction, chat: ConversationRef, fields: Omit<Message, 'conversationId'>) {
    const message = { conversationId: chat.id, ...fields };
    const known =
      (await tx.get(messagesOf(chat.id), message.id)) ??
      (await tx.get(deletedOf(chat.id), message.id));
    if (known || (await isWiped(tx, chat, message))) return false;
    tx.put(messagesOf(chat.id), message);
    await this.changeConversation(
      tx,
      chat,
      ({ lastMessageAt, unread, unreadSince = Infinity }) => ({
        lastMessageAt: Math.max(lastMessageAt, message.sentAt),
        ...(isIncoming(message) && {
          unread: unread + 1,
          unreadSince: Math.min(unreadSince, message.sentAt),
        }),
      }),
    );
    return true;
  }

  /** With no `sentAt`, the line goes last. */
  async addLine(
    tx: Transaction,
    chat: ConversationRef,
    line: SystemLine,
    place: { id?: string; sentAt?: number } = {},
  ) {
    const { id = this.newId(), sentAt = await this.nextTime(tx, chat) } = place;
    await this.add(tx, chat, {
      id,
      sentAt,
      mine: false,
      status: 'sent',
      content: { type: 'system', line },
    });
  }

  /** Changes a message if it is still there. */
  async update(
    tx: Transaction,
    chat: ConversationRef,
    id: string,
    change: (message: Message) => Message,
  ) {
    const before = await tx.get(messagesOf(chat.id), id);
    const after = before && change(before);
    if (!after || after === before) return;
    tx.put(messagesOf(chat.id), after);
    if (after.sentAt === before.sentAt) return;
    if (await isWiped(tx, chat, after)) tx.delete(messagesOf(chat.id), id);
    await this.changeConversation(tx, chat, ({ lastMessageAt }) => ({
      lastMessageAt:
        lastMessageAt === before.sentAt ? after.sentAt : Math.max(lastMessageAt, after.sentAt),
    }));
  }

  async remove(tx: Transaction, chat: ConversationRef, id: string) {
    const message = await tx.get(messagesOf(chat.id), id);
    if (!message) return;
    tx.delete(messagesOf(chat.id), id);
    tx.put(deletedOf(chat.id), { id, sentAt: message.sentAt });
    await this.changeConversation(tx, chat, ({ unread, unreadSince = Infinity }) => {
      if (!isIncoming(message) || message.sentAt < unreadSince) return {};
      return unread > 1 ? { unread: unread - 1 } : ALL_READ;
    });
  }

  /** Deletes everything up to a time, for good. What is still in the outbox goes out after it. */
  async clear(tx: Transaction, chat: ConversationRef, upTo: number) {
    const shelf = messagesOf(chat.id);
    const queuedIds = (await tx.list(queueOf(chat.id))).map(({ id }) => id);
    const unsent = [...(await tx.getMany(shelf, queuedIds)).values()];
    tx.clear(shelf, upTo);
    tx.clear(deletedOf(chat.id), upTo);
    unsent.forEach((message, index) =>
      tx.put(shelf, { ...message, sentAt: Math.max(message.sentAt, upTo + index + 1) }),
    );

    const { unreadSince, wipedUpTo = 0 } = await readConversation(tx, chat);
    const unseen = unreadSince ? await tx.list(shelf, { after: { rank: unreadSince - 1 } }) : [];
    const unread = unseen.filter(isIncoming);
    await this.changeConversation(tx, chat, () => ({
      wipedUpTo: Math.max(wipedUpTo, upTo),
      unread: unread.length,
      unreadSince: unread[0]?.sentAt,
    }));
  }

  async changeConversation(
    tx: Transaction,
    chat: ConversationRef,
    change: (conversation: Conversation) => Partial<Conversation>,
  ) {
    const before = await readConversation(tx, chat);
    const conversation = { ...before, ...change(before) };
    tx.put(conversations, conversation);
    const isMuted = (conversation.mutedUntil ?? 0) > this.now();
    if (conversation.unread > 0 && !isMuted) tx.put(unreadConversations, chat.id);
    else tx.delete(unreadConversations, chat.id);
  }

  /** A time that sorts after everything in the chat. */
  async nextTime(tx: Transaction, chat: ConversationRef) {
    const { lastMessageAt, wipedUpTo = 0 } = await readConversation(tx, chat);
    return Math.max(this.now(), lastMessageAt + 1, wipedUpTo + 1);
  }
}
