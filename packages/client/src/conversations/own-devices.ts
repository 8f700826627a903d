import { uuid } from '@waxwing/shared/fields';
import { z } from 'zod';
import type { Core } from '../core';
import type { ConversationRef } from '../messaging/channel';
import type { Transaction } from '../store/transaction';

export const conversationRef = z.object({ kind: z.enum(['direct', 'group']), id: uuid });

/** As receipts, since nobody need be woken for them or told that one expired. */
export const toOwnDevices = ({ identity }: Core) =>
  ({ conversation: { kind: 'direct', id: identity.userId }, kind: 'receipt' }) as const;

/**
 * Declares news about a chat that only my devices hear, and answers with the way to tell it.
 * `lasting` news also reaches a device that is away for longer than a message waits.
 */
export function shareWithOwnDevices<Shape extends z.ZodRawShape>(
  core: Core,
  { type, shape, lasting }: { type: string; shape: Shape; lasting?: boolean },
  hear: (
    tx: Transaction,
    chat: ConversationRef,
    news: z.output<z.ZodObject<Shape>>,
    at: number,
  ) => unknown,
) {
  const news: z.ZodType<z.output<z.ZodObject<Shape>>> = z.object(shape);
  const content = z.object({ type: z.literal(type), chat: conversationRef, news });
  core.handlers.onContent(content, async (tx, { chat, news }, { author, sentAt }) => {
    if (author.mine) await hear(tx, chat, news, sentAt);
  });
  return (tx: Transaction, { kind, id }: ConversationRef, news: z.input<z.ZodObject<Shape>>) =>
    core.outbox.add(tx, {
      ...toOwnDevices(core),
      lasting,
      content: { type, chat: { kind, id }, news },
    });
}
