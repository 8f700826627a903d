import { uuid } from '@waxwing/shared/fields';
import { EDIT_WINDOW_MS } from '@waxwing/shared/messages/limits';
import { z } from 'zod';
import type { Outgoing } from '../messaging/channel';
import { isFirstNote } from '../wallet/content';
import { isBubble, retracted, wordsOf, type Message } from './message';
import { tallied, type reactionContent } from './reactions';
import { words, type Words } from './words';

export const editContent = words.extend({ type: z.literal('edit'), target: uuid });

export const unsendContent = z.object({ type: z.literal('unsend'), target: uuid });

/** A change to an earlier message. */
export type Amendment = z.infer<typeof editContent | typeof unsendContent | typeof reactionContent>;

export const isAmending = <Item extends Outgoing>(item: Item): item is Item & Outgoing<Amendment> =>
  item.amends !== undefined;

/** Whether others have the message or soon will, so that a reply or a change would make sense. */
export const isShared = (message: Message) => isBubble(message) && message.status !== 'failed';

export const isEditable = ({ content, sentAt }: Message, at: number) =>
  wordsOf(content) !== undefined && at - sentAt <= EDIT_WINDOW_MS;

export function edited(message: Message, { body, mentions }: Words, at: number): Message {
  const change = { body, mentions };
  const reworded = { ...message, content: { ...message.content, ...change } };
  if (isFirstNote(message.content, body)) return reworded;
  const isInTime = isEditable(message, at) && at > (message.editedAt ?? 0);
  return isInTime ? { ...reworded, editedAt: at } : message;
}

/** The message as it will be once the server has taken an amendment of mine. */
export function foreseen(message: Message, amendment: Amendment): Message {
  const at = (message.editedAt ?? message.sentAt) + 1;
  switch (amendment.type) {
    case 'edit':
      return edited(message, amendment, at);
    case 'unsend':
      return retracted(message, 'author');
    case 'reaction':
      return tallied(message, { ...amendment, by: { mine: true }, at }, message.reactions?.mine);
  }
}
