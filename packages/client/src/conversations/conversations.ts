import { Refusal } from '@waxwing/shared/errors';
import { foldForSearch, holdsAll, searchTerms } from '@waxwing/shared/messages/search-text';
import { acquaintances } from '../contacts/shelf';
import type { Core } from '../core';
import { groupChat, groupRecords } from '../groups/shelves';
import type { ConversationRef } from '../messaging/channel';
import { queueOf } from '../messaging/queue';
import { createChoices } from './choices';
import { createClearing } from './clearing';
import { createDrafts, drafts } from './drafts';
import type { Message } from './message';
import { createReading } from './reading';
import type { Receipts } from './receipts';
import {
  conversations,
  HIDDEN_RANK,
  messagesOf,
  readConversation,
  unreadConversations,
  type Conversation,
} from './shelves';
import { withWaitingChanges } from './timeline';

export interface ConversationSummary extends Conversation {
  lastMessage: Message | undefined;
  draftText: string;
}

/** What is done to a whole group goes in its log, where every member checks the right to do it. */
export interface GroupLog {
  wipe: (groupId: string) => Promise<unknown>;
  changeSettings: (groupId: string, settings: { lifetimeMs: number }) => Promise<unknown>;
}

/** The list of chats, and what I do to a chat as a whole. */
export function createConversations(core: Core, receipts: Receipts, groups: GroupLog) {
  const { store } = core;
  const { setDirectLifetime, ...choices } = createChoices(core);
  const { wipeDirect, deleteForMe } = createClearing(core);

  // Read afresh and never copied, so that a preview cannot outlive its message.
  async function lastMessageOf({ id }: Conversation) {
    const [last] = await store.list(messagesOf(id), { descending: true, limit: 1 });
    if (!last?.mine) return last;
    const [queued] = await store.list(queueOf(id), { descending: true, limit: 1 });
    const unsent = queued && (await store.get(messagesOf(id), queued.id));
    return (await withWaitingChanges(store, id))(unsent ?? last);
  }

  async function requireContact({ id }: ConversationRef) {
    const contact = await store.get(acquaintances, id);
    if (contact?.state !== 'accepted') throw new Refusal('NOT_A_CONTACT');
  }

  return {
    ...choices,
    ...createDrafts(core),
    deleteForMe,
    markRead: createReading(core, receipts),

    /** Pinned chats first, and otherwise by last activity. */
    async list({ limit }: { limit?: number } = {}): Promise<ConversationSummary[]> {
      const range = { after: { rank: HIDDEN_RANK }, descending: true, limit };
      const listed = await store.list(conversations, range);
      const typed = await store.getMany(
        drafts,
        listed.map(({ id }) => id),
      );
      return Promise.all(
        listed.map(async (conversation) => ({
          ...conversation,
          lastMessage: await lastMessageOf(conversation),
          draftText: typed.get(conversation.id)?.draft.text.trim() ?? '',
        })),
      );
    },

    get: (chat: ConversationRef) => readConversation(store, chat),

    /** Contacts and groups, whether or not anything has been said in their chats. */
    async findByName(typed: string, limit: number): Promise<ConversationRef[]> {
      const terms = searchTerms(typed);
      if (terms.length === 0) return [];
      const matches = (name: string) => holdsAll(foldForSearch(name), terms);
      const people = (await store.list(acquaintances))
        .filter(
          ({ state, nickname, publicId }) =>
            state === 'accepted' && matches(`${nickname} @${publicId}`),
        )
        .map(({ id }) => ({ kind: 'direct', id }) as const);
      const named = (await store.list(groupRecords))
        .filter(({ roster }) => matches(roster.settings.name))
        .map(({ roster }) => groupChat(roster.groupId));
      return [...people, ...named].slice(0, limit);
    },

    /** How many chats have something unread. A muted one counts only if that mentions me. */
    countUnread: () => store.count(unreadConversations),

    /** Deletes the history for everyone in the chat. */
    async wipe(chat: ConversationRef) {
      if (chat.kind === 'group') await groups.wipe(chat.id);
      else await requireContact(chat).then(() => wipeDirect(chat));
    },

    /** Makes everyone's new messages disappear after a while or, with zero, stay. */
    async setLifetime(chat: ConversationRef, lifetimeMs: number) {
      if (chat.kind === 'group') await groups.changeSettings(chat.id, { lifetimeMs });
      else await requireContact(chat).then(() => setDirectLifetime(chat, lifetimeMs));
    },
  };
}
