import { Refusal } from '@waxwing/shared/errors';
import { timestamp, uuid } from '@waxwing/shared/fields';
import type { Core } from '../core';
import type { ConversationRef, Origin } from '../messaging/channel';
import { queueOf } from '../messaging/queue';
import type { Transaction } from '../store/transaction';
import {
  editContent,
  edited,
  isAmending,
  isEditable,
  isShared,
  unsendContent,
  type Amendment,
} from './amendment';
import { isAuthor } from './message';
import { shareWithOwnDevices } from './own-devices';
import { dropReactionsWithMessages, reactionContent, shelveReaction } from './reactions';
import { deletedOf, messagesOf } from './shelves';
import { parseWords, type Mention } from './words';

/** The one rule for everyone's amendments. Mine take effect at the server's ack, with its time. */
function applyAmendments({ handlers, outbox, history }: Core) {
  async function apply(tx: Transaction, amendment: Amendment, origin: Omit<Origin, 'id'>) {
    const { conversation: chat, author, sentAt: at } = origin;
    const { target } = amendment;
    const message = await tx.get(messagesOf(chat.id), target);
    if (!message) return;
    if (amendment.type === 'reaction') {
      const reaction = { target, emoji: amendment.emoji, by: author, at };
      const counted = await shelveReaction(tx, message, reaction);
      return history.update(tx, chat, target, () => counted);
    }
    if (!isAuthor(author, message)) return;
    if (amendment.type === 'unsend') return history.retract(tx, chat, target, 'author');
    return history.update(tx, chat, target, () => edited(message, amendment, at));
  }

  handlers.onContent(editContent, apply);
  handlers.onContent(unsendContent, apply);
  handlers.onContent(reactionContent, apply);
  outbox.onSettled(async (tx, item, outcome) => {
    if (!isAmending(item)) return;
    const { conversation, content } = item;
    if (outcome instanceof Refusal) return history.touch(tx, conversation);
    await apply(tx, content, { conversation, author: { mine: true }, sentAt: outcome.sentAt });
  });
  dropReactionsWithMessages(history);
}

function deletingForMe(core: Core) {
  const { outbox, history } = core;
  const share = shareWithOwnDevices(
    core,
    { type: 'message-deleted', shape: { id: uuid, sentAt: timestamp }, lasting: true },
    async (tx, chat, deleted) => {
      await history.remove(tx, chat, deleted.id);
      tx.put(deletedOf(chat.id), deleted);
    },
  );
  return async (tx: Transaction, chat: ConversationRef, id: string) => {
    const message = await tx.get(messagesOf(chat.id), id);
    if (!message) return;
    for (const item of await tx.list(queueOf(chat.id))) {
      const isItsEdit = item.amends === id && item.content.type === 'edit';
      if (item.id === id || (isItsEdit && message.status === 'sending')) {
        outbox.cancel(tx, chat.id, item.id);
      }
    }
    await history.remove(tx, chat, id);
    await share(tx, chat, { id, sentAt: message.sentAt });
  };
}

/**
 * An edit, unsend or reaction shows here at once, and its promise waits for the server. If that
 * refuses it, the message is as it was.
 */
export function createAmending(core: Core) {
  const { store, outbox, history, now } = core;
  const deleteForMe = deletingForMe(core);
  applyAmendments(core);

  async function amend(conversation: ConversationRef, content: Amendment) {
    const { type, target } = content;
    const message = await store.get(messagesOf(conversation.id), target);
    if (!message || !isShared(message)) throw new Refusal('MESSAGE_GONE');
    if (type !== 'reaction' && !message.mine) throw new Refusal('FORBIDDEN');
    if (type === 'edit' && !isEditable(message, now())) throw new Refusal('TOO_LATE_TO_EDIT');
    const anonymous = type !== 'reaction' && message.anonymous;
    const lasting = type === 'unsend' && conversation.kind === 'direct';
    await Promise.all([
      outbox.deliver({ conversation, content, amends: target, anonymous, lasting }),
      store.write((tx) => history.touch(tx, conversation)),
    ]);
  }

  /** What never left this device needs no word to anyone, and leaves no mark. */
  const withdraw = (chat: ConversationRef, id: string) =>
    store.write(async (tx) => {
      const isWaiting = (await tx.get(messagesOf(chat.id), id))?.status === 'sending';
      if (!isWaiting || (await tx.get(queueOf(chat.id), id))?.sealed) return false;
      await deleteForMe(tx, chat, id);
      return true;
    });

  return {
    edit: async (chat: ConversationRef, target: string, typed: string, mentions?: Mention[]) =>
      amend(chat, { type: 'edit', target, ...parseWords(typed, mentions) }),

    async unsend(chat: ConversationRef, target: string) {
      if (!(await withdraw(chat, target))) await amend(chat, { type: 'unsend', target });
    },

    /** Always under my name. With no emoji, it takes my reaction back. */
    async react(chat: ConversationRef, target: string, emoji?: string) {
      const { data } = reactionContent.safeParse({ type: 'reaction', target, emoji });
      if (!data) throw new Refusal('BAD_REQUEST', { message: 'A reaction is one emoji.' });
      await amend(chat, data);
    },

    deleteForMe: (chat: ConversationRef, id: string) =>
      store.write((tx) => deleteForMe(tx, chat, id)),
  };
}
