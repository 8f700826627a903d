import type { ErrorCode } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { MAX_MESSAGE_LIFETIME_MS } from '@waxwing/shared/messages/limits';
import { z } from 'zod';
import type { CallLine } from '../calls/line';
import type { GroupLine } from '../groups/lines';
import type { MediaContent } from '../media/content';
import type { Author, Content } from '../messaging/channel';
import { isPresent, type PresentContent } from '../wallet/content';
import { words, type Words } from './words';

export const textContent = words.extend({ type: z.literal('text') });

/** What a bubble of any type may carry. A reply names its message, and copies nothing of it. */
export const framing = z.object({
  replyTo: uuid.optional(),
  lifetimeMs: z.int().positive().max(MAX_MESSAGE_LIFETIME_MS).optional(),
});

/** Written by this device alone: nobody can send one. */
export type SystemLine =
  | { kind: 'keyChanged' }
  | { kind: 'expired' }
  | { kind: 'unopened' }
  | { kind: 'wiped'; by: Author }
  | { kind: 'lifetime'; by: Author; lifetimeMs: number }
  | CallLine
  | GroupLine;

export type Retractor = 'author' | 'admin';

export type MessageContent = BareContent & z.infer<typeof framing>;

type BareContent =
  | z.infer<typeof textContent>
  | MediaContent
  | PresentContent
  | { type: 'system'; line: SystemLine }
  | { type: 'retracted'; by: Retractor }
  /** From a newer app, and kept whole until this one can show it. */
  | { type: 'unknown'; original: Content };

export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

export interface ReactionTally {
  /** By emoji. */
  counts: Record<string, number>;
  mine?: string;
  /** The time of the first reaction, under which all of them are shelved. */
  since: number;
}

export interface Message extends Author {
  id: string;
  conversationId: string;
  content: MessageContent;
  /** The server's time, or our guess at it until the server has acked. */
  sentAt: number;
  status: MessageStatus;
  failure?: ErrorCode;
  /** Mine, and never to go out under my name. */
  anonymous?: boolean;
  editedAt?: number;
  reactions?: ReactionTally;
  /** In a group: it names me, or answers a message of mine. */
  mentionsMe?: boolean;
}

const PROGRESS: readonly MessageStatus[] = ['failed', 'sending', 'sent', 'delivered', 'read'];

/** Acks and receipts may come in any order, so news only ever moves a message forward. */
export const advanced = (message: Message, status: MessageStatus): Message =>
  PROGRESS.indexOf(status) > PROGRESS.indexOf(message.status)
    ? { ...message, status, failure: undefined }
    : message;

/** Something that a person said, and that still stands. */
export const isBubble = ({ content: { type } }: Message) =>
  type !== 'system' && type !== 'retracted';

const isMissedCall = ({ content }: Message) =>
  content.type === 'system' && content.line.kind === 'call' && content.line.missed;

/** What counts as unread until I have seen it. */
export const isIncoming = (message: Message) =>
  isMissedCall(message) || (!message.mine && isBubble(message));

/** An anonymous post answers only to its one-use key, never to an alias. */
export const isAuthor = (author: Author, message: Message) =>
  (author.mine && message.mine) ||
  (author.senderId !== undefined && author.senderId === message.senderId) ||
  (author.authorKey !== undefined && author.authorKey === message.authorKey);

/** A text, or the caption of anything else. */
export function wordsOf(content: MessageContent): Words | undefined {
  const { body, mentions }: Content & Partial<Words> = content;
  return body ? { body, mentions } : undefined;
}

export function retracted(message: Message, by: Retractor): Message {
  if (!isBubble(message)) return message;
  const { content, editedAt, reactions, mentionsMe, ...rest } = message;
  // What was paid for stays, and only its note goes.
  if (isPresent(content)) return { ...rest, content: { ...content, body: '' } };
  return { ...rest, content: { type: 'retracted', by, lifetimeMs: content.lifetimeMs } };
}
