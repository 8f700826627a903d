import { groupBy, sortBy } from 'es-toolkit';
import { queueOf } from '../messaging/queue';
import type { Reader } from '../store/shelf';
import { foreseen, isAmending } from './amendment';
import { isBubble, type Message } from './message';
import { readReactions } from './reactions';
import { messagesOf } from './shelves';

export interface ShownMessage extends Message {
  /** What `content.replyTo` names, while it stands. */
  quote?: Message;
}

export type MessagePlace = Pick<Message, 'sentAt'> & Partial<Pick<Message, 'id'>>;

/** With `after`, the messages next after that place. Otherwise the last ones. */
interface PageOptions {
  before?: MessagePlace;
  after?: MessagePlace;
  limit?: number;
}

const toPlace = (place?: MessagePlace) => place && { rank: place.sentAt, key: place.id };

/** Lays over stored messages the amendments of mine that wait in the outbox. */
export async function withWaitingChanges(reader: Reader, conversationId: string) {
  const waiting = (await reader.list(queueOf(conversationId))).filter(isAmending);
  const byTarget = groupBy(
    waiting.map(({ content }) => content),
    ({ target }) => target,
  );
  return (message: Message) => (byTarget[message.id] ?? []).reduce(foreseen, message);
}

/** Reading messages. Quotes are looked up each time, so none outlives what it quotes. */
export function createTimeline(reader: Reader) {
  async function show(conversationId: string, stored: Message[]): Promise<ShownMessage[]> {
    const quotedIds = stored.flatMap(({ content }) => content.replyTo ?? []);
    const [asShown, quoted] = await Promise.all([
      withWaitingChanges(reader, conversationId),
      reader.getMany(messagesOf(conversationId), quotedIds),
    ]);
    return stored.map(asShown).map((message) => {
      const original = quoted.get(message.content.replyTo ?? '');
      const quote = original && asShown(original);
      return quote && isBubble(quote) ? { ...message, quote } : message;
    });
  }

  return {
    /** Newest first. */
    async page(conversationId: string, { before, after, limit }: PageOptions = {}) {
      const range = { before: toPlace(before), after: toPlace(after), descending: !after, limit };
      const stored = await reader.list(messagesOf(conversationId), range);
      return show(conversationId, after ? stored.reverse() : stored);
    },

    async get(conversationId: string, id: string) {
      const stored = await reader.get(messagesOf(conversationId), id);
      return stored && (await show(conversationId, [stored]))[0];
    },

    /** Who reacted to a message and how, the latest first. */
    async reactions(conversationId: string, id: string) {
      const message = await reader.get(messagesOf(conversationId), id);
      const all = message ? await readReactions(reader, message) : [];
      return sortBy(
        all.filter(({ emoji }) => emoji),
        [({ at }) => -at],
      );
    },
  };
}
