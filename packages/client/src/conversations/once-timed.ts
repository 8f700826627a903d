import { Refusal } from '@waxwing/shared/errors';
import type { z } from 'zod';
import type { Core } from '../core';
import type { Origin } from '../messaging/channel';
import type { ContentSchema } from '../messaging/handlers';
import type { Transaction } from '../store/transaction';

/** Handles content at the server's time for it: when it arrives or, if sent from here, at its ack. */
export function onceTimed<Schema extends ContentSchema>(
  { handlers, outbox }: Core,
  schema: Schema,
  handle: (tx: Transaction, content: z.output<Schema>, origin: Origin) => Promise<void>,
) {
  handlers.onContent(schema, handle);
  outbox.onSettled(async (tx, { id, conversation, content }, outcome) => {
    if (outcome instanceof Refusal || content.type !== schema.shape.type.value) return;
    const origin = { id, conversation, author: { mine: true }, sentAt: outcome.sentAt };
    await handle(tx, schema.parse(content), origin);
  });
}
