import { uuid } from '@waxwing/shared/fields';
import { graphemes } from '@waxwing/shared/text';
import { pickBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Author } from '../messaging/channel';
import type { Reader, Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { History } from './history';
import { isBubble, type Message } from './message';
import { messagesOf } from './shelves';

const emoji = graphemes(1, 1).regex(/\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u);

/** A person has one reaction to a message. With no emoji, they take it back. */
export const reactionContent = z.object({
  type: z.literal('reaction'),
  target: uuid,
  emoji: emoji.optional(),
});

export interface Reaction {
  target: string;
  emoji?: string;
  by: Author;
  at: number;
}

const keyOf = ({ target, by }: Reaction) => `${target}/${by.mine ? 'me' : (by.senderId ?? '')}`;

/** Apart from their message, so that the ten-thousandth costs no more than the first. */
export const reactionsOf = (conversationId: string): Shelf<Reaction & { since: number }> => ({
  name: `reactions/${conversationId}`,
  keyOf,
  rankOf: ({ since }) => since,
});

export function tallied(message: Message, reaction: Reaction, replaced?: string): Message {
  if (!isBubble(message)) return message;
  const { emoji, by, at } = reaction;
  const { counts: before = {}, mine, since = at } = message.reactions ?? {};
  const counts = { ...before };
  if (replaced) counts[replaced] = (counts[replaced] ?? 0) - 1;
  if (emoji) counts[emoji] = (counts[emoji] ?? 0) + 1;
  const standing = pickBy(counts, (count) => count > 0) as typeof counts;
  return { ...message, reactions: { counts: standing, mine: by.mine ? emoji : mine, since } };
}

/** Shelves a reaction, and answers with its message as it now stands. */
export async function shelveReaction(tx: Transaction, message: Message, reaction: Reaction) {
  const shelf = reactionsOf(message.conversationId);
  const earlier = await tx.get(shelf, keyOf(reaction));
  const isNamed = reaction.by.mine || reaction.by.senderId !== undefined;
  if (!isNamed || reaction.at <= (earlier?.at ?? 0)) return message;
  const counted = tallied(message, reaction, earlier?.emoji);
  if (counted.reactions) tx.put(shelf, { ...reaction, since: counted.reactions.since });
  return counted;
}

export async function readReactions(reader: Reader, { id, conversationId, reactions }: Message) {
  if (!reactions) return [];
  return reader.list(reactionsOf(conversationId), {
    after: { rank: reactions.since, key: `${id}/` },
    before: { rank: reactions.since, key: `${id}/~` },
  });
}

export function dropReactionsWithMessages(history: History) {
  history.cleared.listen(async (tx, chat, upTo) => {
    const shelf = reactionsOf(chat.id);
    tx.clear(shelf, upTo);
    // A reaction can be newer than everything that was cleared, its message included.
    const newer = await tx.list(shelf);
    const standing = await tx.getMany(messagesOf(chat.id), uniq(newer.map(({ target }) => target)));
    for (const reaction of newer) {
      if (!standing.has(reaction.target)) tx.delete(shelf, keyOf(reaction));
    }
  });
  history.removed.listen(async (tx, chat, { message }) => {
    for (const reaction of await readReactions(tx, message)) {
      tx.delete(reactionsOf(chat.id), keyOf(reaction));
    }
  });
}
