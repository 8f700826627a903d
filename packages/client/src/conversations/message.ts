import type { ErrorCode } from '@waxwing/shared/errors';
import { MAX_TEXT_GRAPHEMES } from '@waxwing/shared/messages/limits';
import { graphemes } from '@waxwing/shared/text';
import { z } from 'zod';
import type { GroupLine } from '../groups/lines';
import type { Author, Content } from '../messaging/channel';

export const textContent = z.object({
  type: z.literal('text'),
  body: graphemes(1, MAX_TEXT_GRAPHEMES),
});

/** Written by this device alone: nobody can send one. */
export type SystemLine = { kind: 'keyChanged' } | { kind: 'expired' } | GroupLine;

export type MessageContent =
  | z.infer<typeof textContent>
  | { type: 'system'; line: SystemLine }
  /** From a newer app, and kept whole until this one can show it. */
  | { type: 'unknown'; original: Content };

export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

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
}

const PROGRESS: readonly MessageStatus[] = ['failed', 'sending', 'sent', 'delivered', 'read'];

/** Acks and receipts may come in any order, so news only ever moves a message forward. */
export const advanced = (message: Message, status: MessageStatus): Message =>
  PROGRESS.indexOf(status) > PROGRESS.indexOf(message.status)
    ? { ...message, status, failure: undefined }
    : message;

export const isIncoming = ({ mine, content }: Message) => !mine && content.type !== 'system';
