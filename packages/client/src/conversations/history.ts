import type { Clock } from '@waxwing/shared/time';
import type { Author, ConversationRef } from '../messaging/channel';
import { queueOf } from '../messaging/queue';
import type { Transaction } from '../store/transaction';
import { Hook } from './hook';
import { isIncoming, retracted, type Message, type Retractor, type SystemLine } from './message';
import {
  conversations,
  deletedOf,
  isMuted,
  messagesOf,
  readConversation,
  unreadConversations,
  type Conversation,
} from './shelves';
import { ALL_READ, minusUnread, plusUnread } from './unread';

type LinePlace = Partial<Pick<Message, 'id' | 'sentAt' | 'status'>>;

/** Something that a person did to a whole chat, which leaves a line. */
type Act = LinePlace & { by: Author };

const isWiped = ({ wipedUpTo = 0 }: Conversation, { sentAt }: Message) => sentAt <= wipedUpTo;

/** The one writer of messages and conversations, which keeps the two in step. */
export class History {
  /** One message came, changed or went. */
  readonly changed = new Hook<{ before?: Message; after?: Message }>();
  /** One message, or what it said, is gone. Listeners get it as it was. */
  readonly removed = new Hook<{ message: Message; retractedBy?: Retractor }>();
  /** The messages up to this time are gone, unread, except any that wait in the outbox. */
  readonly cleared = new Hook<number>();
  /** I have seen the messages `upTo` a time, here or on another device. */
  readonly seen = new Hook<{ upTo: number; at: number }>();
  /** The chat is now muted until this time, or no longer. */
  readonly muted = new Hook<number | undefined>();

  constructor(
    private readonly now: Clock,
    private readonly newId: () => string,
  ) {}

  /** Says whether the message was new: one that is known, or was deleted, changes nothing. */
  async add(tx: Transaction, chat: ConversationRef, fields: Omit<Message, 'conversationId'>) {
    const message = { conversationId: chat.id, ...fields };
    const conversation = await readConversation(tx, chat);
    const known =
      (await tx.get(messagesOf(chat.id), message.id)) ??
      (await tx.get(deletedOf(chat.id), message.id));
    if (known || isWiped(conversation, message)) return false;
    const isNews = isIncoming(message) && message.sentAt > (conversation.seenElsewhereUpTo ?? 0);
    this.putConversation(tx, {
      ...conversation,
      ...(isNews && plusUnread(conversation, message)),
      lastMessageAt: Math.max(conversation.lastMessageAt, message.sentAt),
      hidden: undefined,
    });
    await this.putMessage(tx, chat, undefined, message);
    return true;
  }

  /** With no `sentAt`, the line goes last. */
  async addLine(tx: Transaction, chat: ConversationRef, line: SystemLine, place: LinePlace = {}) {
    const { id = this.newId(), sentAt = await this.nextTime(tx, chat), status = 'sent' } = place;
    const content = { type: 'system', line } as const;
    await this.add(tx, chat, { id, sentAt, status, content, mine: false });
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
    await this.putMessage(tx, chat, before, after);
    if (after.content !== before.content || after.status === 'failed') await this.touch(tx, chat);
    if (after.sentAt === before.sentAt) return;
    if (isWiped(await readConversation(tx, chat), after)) await this.remove(tx, chat, id);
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
    await this.changed.run(tx, chat, { before: message });
    await this.noteRemoval(tx, chat, message);
  }

  /** Deletes what a message said, and leaves a mark in its place. */
  async retract(tx: Transaction, chat: ConversationRef, id: string, by: Retractor) {
    const message = await tx.get(messagesOf(chat.id), id);
    const mark = message && retracted(message, by);
    if (!mark || mark === message) return;
    await this.putMessage(tx, chat, message, mark);
    await this.noteRemoval(tx, chat, message, by);
  }

  /** Leaves only "History deleted by" someone, and what came after it. */
  async wipe(tx: Transaction, chat: ConversationRef, { by, ...place }: Act & { sentAt: number }) {
    await this.clear(tx, chat, place.sentAt - 1);
    await this.addLine(tx, chat, { kind: 'wiped', by }, place);
  }

  /** Deletes everything up to one of the server's times, and whatever of it comes later. */
  async clear(tx: Transaction, chat: ConversationRef, upTo: number) {
    tx.clear(deletedOf(chat.id), upTo);
    await this.changeConversation(tx, chat, ({ wipedUpTo = 0 }) => ({
      wipedUpTo: Math.max(wipedUpTo, upTo),
    }));
    await this.discard(tx, chat, upTo);
  }

  /** Deletes what is here up to a time. What is still in the outbox moves to after it. */
  async discard(tx: Transaction, chat: ConversationRef, upTo: number) {
    const shelf = messagesOf(chat.id);
    const queuedIds = (await tx.list(queueOf(chat.id))).map(({ id }) => id);
    const unsent = [...(await tx.getMany(shelf, queuedIds)).values()];
    tx.clear(shelf, upTo);
    for (const [index, message] of unsent.entries()) {
      const sentAt = Math.max(message.sentAt, upTo + index + 2);
      await this.putMessage(tx, chat, message, { ...message, sentAt });
    }
    await this.recountUnread(tx, chat, upTo);
    await this.cleared.run(tx, chat, upTo);
  }

  async markSeen(tx: Transaction, chat: ConversationRef, upTo: number, at = this.now()) {
    await this.recountUnread(tx, chat, upTo);
    await this.seen.run(tx, chat, { upTo, at });
  }

  /** How long the chat's new messages last. Zero is for ever. */
  async setLifetime(tx: Transaction, chat: ConversationRef, lifetimeMs: number, act?: Act) {
    await this.changeConversation(tx, chat, () => ({ lifetimeMs }));
    if (act) await this.addLine(tx, chat, { kind: 'lifetime', by: act.by, lifetimeMs }, act);
  }

  async changeConversation(
    tx: Transaction,
    chat: ConversationRef,
    change: (conversation: Conversation) => Partial<Conversation>,
  ) {
    const before = await readConversation(tx, chat);
    const after = { ...before, ...change(before) };
    this.putConversation(tx, after);
    if (after.mutedUntil !== before.mutedUntil) await this.muted.run(tx, chat, after.mutedUntil);
  }

  /** Tells whoever watches the list of chats that this one's preview may have changed. */
  touch(tx: Transaction, chat: ConversationRef) {
    return this.changeConversation(tx, chat, () => ({}));
  }

  /** A time that sorts after everything in the chat. */
  async nextTime(tx: Transaction, chat: ConversationRef) {
    const { lastMessageAt, wipedUpTo = 0 } = await readConversation(tx, chat);
    return Math.max(this.now(), lastMessageAt + 1, wipedUpTo + 1);
  }

  private putConversation(tx: Transaction, conversation: Conversation) {
    const { id, unread, unreadMentions = 0 } = conversation;
    tx.put(conversations, conversation);
    const callsForMe = isMuted(conversation, this.now()) ? unreadMentions > 0 : unread > 0;
    if (callsForMe) tx.put(unreadConversations, id);
    else tx.delete(unreadConversations, id);
  }

  private async putMessage(
    tx: Transaction,
    chat: ConversationRef,
    before: Message | undefined,
    after: Message,
  ) {
    tx.put(messagesOf(chat.id), after);
    await this.changed.run(tx, chat, { before, after });
  }

  private async noteRemoval(
    tx: Transaction,
    chat: ConversationRef,
    message: Message,
    retractedBy?: Retractor,
  ) {
    await this.changeConversation(tx, chat, (conversation) => minusUnread(conversation, message));
    await this.removed.run(tx, chat, { message, retractedBy });
  }

  private async recountUnread(tx: Transaction, chat: ConversationRef, after: number) {
    const { unreadSince = Infinity, unreadUntil = 0 } = await readConversation(tx, chat);
    if (after < unreadSince) return;
    const later =
      after < unreadUntil ? await tx.list(messagesOf(chat.id), { after: { rank: after } }) : [];
    const unread = later.filter(isIncoming).reduce(plusUnread, ALL_READ);
    await this.changeConversation(tx, chat, () => unread);
  }
}
