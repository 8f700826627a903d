import { contactChanged } from '@waxwing/shared/contacts/events';
import { cleanName } from '@waxwing/shared/text';
import mitt from 'mitt';
import { acquaintances } from '../contacts/shelf';
import { isIncoming, type Message } from '../conversations/message';
import { isMuted, messagesOf, readConversation } from '../conversations/shelves';
import type { Core } from '../core';
import { groupRecords, nicknamesOf } from '../groups/shelves';
import type { ConversationRef } from '../messaging/channel';
import { slot } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { Topic } from './topic';

export const PREVIEWS = ['message', 'name', 'nothing'] as const;

/** How much shows outside the app. */
export type Preview = (typeof PREVIEWS)[number];

/** What Android lists in an expanded notification. */
const MAX_LINES = 5;

const previewSlot = slot<Preview>('notification-preview');

export interface StoryLine {
  message: Message;
  /** In a group, unless the post is anonymous. */
  authorName?: string;
}

/** What there is to say on a topic. Whatever the owner keeps out of previews is absent. */
export type Story =
  | { kind: 'request'; name?: string }
  | { kind: 'chat'; name?: string; unread: number; lines: StoryLine[] };

type NewsEvents = { arrived: Topic; changed: Topic; previewChanged: undefined };

function watchHistory({ history, handlers }: Core) {
  const events = mitt<NewsEvents>();
  const tell = (tx: Transaction, event: 'arrived' | 'changed', topic: Topic) =>
    tx.afterCommit(() => events.emit(event, topic));

  history.changed.listen((tx, chat, { before, after }) => {
    const message = before ?? after;
    if (message && isIncoming(message)) tell(tx, before ? 'changed' : 'arrived', chat);
  });
  for (const hook of [history.cleared, history.seen, history.muted]) {
    hook.listen((tx, chat) => tell(tx, 'changed', chat));
  }
  handlers.onEvent(contactChanged, (tx, { userId: id, contact }) =>
    tell(tx, contact?.state === 'pending_in' ? 'arrived' : 'changed', { kind: 'request', id }),
  );
  return events;
}

export type News = ReturnType<typeof createNews>;

/** What is unread, as notifications need it. It is read afresh, so none outlives its message. */
export function createNews(core: Core) {
  const { store, now } = core;
  const events = watchHistory(core);
  const preview = async () => (await store.get(previewSlot)) ?? 'message';

  async function nameOf({ kind, id }: Topic) {
    if ((await preview()) === 'nothing') return undefined;
    if (kind !== 'group') return (await store.get(acquaintances, id))?.nickname;
    const group = await store.get(groupRecords, id);
    return group && cleanName(group.roster.settings.name);
  }

  async function linesSince(chat: ConversationRef, since: number): Promise<StoryLine[]> {
    if ((await preview()) !== 'message') return [];
    const range = { after: { rank: since - 1 }, descending: true, limit: MAX_LINES };
    const messages = (await store.list(messagesOf(chat.id), range)).filter(isIncoming).reverse();
    const seatIds = messages.flatMap(({ senderId }) => senderId ?? []);
    const seats = await store.getMany(nicknamesOf(chat.id), seatIds);
    return messages.map((message) => ({
      message,
      authorName: message.senderId && seats.get(message.senderId)?.nickname,
    }));
  }

  async function storyOf({ kind, id }: Topic): Promise<Story | undefined> {
    if (kind === 'request') {
      const isOpen = (await store.get(acquaintances, id))?.state === 'pending_in';
      return isOpen ? { kind, name: await nameOf({ kind, id }) } : undefined;
    }
    const chat = await readConversation(store, { kind, id });
    const { unread, unreadSince = 0 } = chat;
    if (unread === 0 || isMuted(chat, now())) return undefined;
    const [name, lines] = await Promise.all([nameOf(chat), linesSince(chat, unreadSince)]);
    return { kind: 'chat', name, unread, lines };
  }

  return {
    events,
    nameOf,
    storyOf,
    preview,
    setPreview: async (choice: Preview) => {
      await store.write((tx) => tx.put(previewSlot, choice));
      events.emit('previewChanged');
    },
  };
}
