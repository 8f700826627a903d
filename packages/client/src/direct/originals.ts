import type { History } from '../conversations/history';
import { messagesOf } from '../conversations/shelves';
import type { Content, Outgoing } from '../messaging/channel';
import type { Shelf } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import { goesAsLetter } from './seal';

/** Enough to send something again, without a copy of words that could outlive their message. */
export interface Original extends Pick<
  Outgoing,
  'id' | 'conversation' | 'kind' | 'lasting' | 'amends'
> {
  type: string;
  /** Absent for a message and for an amendment, which are looked up when they are needed. */
  content?: Content;
}

/** My last amendment of each type to one message. It goes when the message goes. */
interface Amendments {
  target: string;
  targetSentAt: number;
  byType: Partial<Record<string, { id: string; content: Content }>>;
}

const amendmentsIn = (conversationId: string): Shelf<Amendments> => ({
  name: `direct-amendments/${conversationId}`,
  keyOf: ({ target }) => target,
  rankOf: ({ targetSentAt }) => targetSentAt,
});

async function keepAmendment(
  tx: Transaction,
  { id, conversation, content }: Outgoing,
  target: string,
) {
  const message = await tx.get(messagesOf(conversation.id), target);
  if (!message || message.content.type === 'retracted') return;
  const shelf = amendmentsIn(conversation.id);
  const byType = { ...(await tx.get(shelf, target))?.byType, [content.type]: { id, content } };
  tx.put(shelf, { target, targetSentAt: message.sentAt, byType });
}

export async function keepOriginal(tx: Transaction, item: Outgoing): Promise<Original> {
  const { id, conversation, kind, amends, content, mayFail: isMessage } = item;
  const original = {
    id,
    conversation,
    kind,
    amends,
    lasting: goesAsLetter(item),
    type: content.type,
  };
  if (amends) await keepAmendment(tx, item, amends);
  return amends || isMessage ? original : { ...original, content };
}

/** Gives nothing for what has since been deleted, wiped, unsent or amended again. */
export async function recallContent(
  tx: Transaction,
  { id, conversation, amends, type, content }: Original,
): Promise<Content | undefined> {
  if (content) return content;
  const found = amends
    ? (await tx.get(amendmentsIn(conversation.id), amends))?.byType[type]
    : await tx.get(messagesOf(conversation.id), id);
  return found?.id === id && found.content.type === type ? found.content : undefined;
}

export function dropAmendmentsWithMessages(history: History) {
  history.removed.listen((tx, chat, { message }) => tx.delete(amendmentsIn(chat.id), message.id));
  history.cleared.listen((tx, chat, upTo) => tx.clear(amendmentsIn(chat.id), upTo));
}
