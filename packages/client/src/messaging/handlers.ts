import { CryptoError } from '@waxwing/crypto/errors';
import { fromUtf8 } from '@waxwing/shared/bytes';
import type { StreamEvent } from '@waxwing/shared/contracts';
import { valuesUpTo } from '@waxwing/shared/fields';
import { MAX_CONTENT_VALUES } from '@waxwing/shared/messages/limits';
import type { EventFrame, GapFrame } from '@waxwing/shared/relay/frames';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Transaction } from '../store/transaction';
import type { Content, Opened, Origin } from './channel';

type Handler<Value, Source> = (
  tx: Transaction,
  value: Value,
  source: Source,
) => Promise<unknown> | undefined;

export type ContentSchema = z.ZodObject<{ type: z.ZodLiteral<string> }>;

/** Unknown content is stored whole, and one too deep to serialise would stop its stream for good. */
const anyContent = valuesUpTo(MAX_CONTENT_VALUES).pipe(z.looseObject({ type: z.string() }));

function parse<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new CryptoError('malformed', { cause: parsed.error });
  return parsed.data;
}

/** What each subject does with what arrives. Handlers run in the write that moves the cursor. */
export class Handlers {
  /** For content that only a newer app understands. */
  onUnknownContent: Handler<Content, Origin> | undefined;
  onGap: ((tx: Transaction, gap: GapFrame) => Promise<void>) | undefined;
  private readonly contents = new Map<string, Handler<Content, Origin>>();
  private readonly events = new Map<string, Handler<unknown, EventFrame>[]>();

  onContent<Schema extends ContentSchema>(
    schema: Schema,
    handle: (tx: Transaction, content: z.output<Schema>, origin: Origin) => unknown,
  ) {
    this.contents.set(schema.shape.type.value, async (tx, content, origin) => {
      await handle(tx, parse(schema, content), origin);
    });
  }

  onEvent<Data extends z.ZodType>(
    { event, data: schema }: StreamEvent<Data>,
    handle: (tx: Transaction, data: z.output<Data>, frame: EventFrame) => unknown,
  ) {
    const handler: Handler<unknown, EventFrame> = async (tx, data, frame) => {
      await handle(tx, parse(schema, data), frame);
    };
    this.events.set(event, [...(this.events.get(event) ?? []), handler]);
  }

  knows(contentType: string) {
    return this.contents.has(contentType);
  }

  async applyContent(tx: Transaction, { plaintext, declaredType, ...origin }: Opened) {
    const [, json] = attempt((): unknown => JSON.parse(fromUtf8(plaintext)));
    const content = parse(anyContent, json);
    if (declaredType && declaredType !== content.type) return;
    await (this.contents.get(content.type) ?? this.onUnknownContent)?.(tx, content, origin);
  }

  async applyEvent(tx: Transaction, frame: EventFrame) {
    for (const handle of this.events.get(frame.name) ?? []) await handle(tx, frame.data, frame);
  }
}
