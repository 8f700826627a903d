import type { Urgency } from '@waxwing/shared/push/message';
import type { PushToken } from '@waxwing/shared/push/token';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const pushTokens = pgTable('push_tokens', {
  deviceId: uuid('device_id').primaryKey(),
  address: text('address').notNull().unique(),
  token: jsonb('token').$type<PushToken>().notNull(),
  /** By chat. */
  mutedUntil: jsonb('muted_until').$type<Record<string, number>>().notNull(),
});

/** The last push that a device got for a stream. */
export const pushes = pgTable(
  'pushes',
  {
    deviceId: uuid('device_id').notNull(),
    streamId: uuid('stream_id').notNull(),
    urgency: text('urgency').$type<Urgency>().notNull(),
    /** The newest row that it stood for. */
    seq: wholeNumber('seq').notNull().default(0),
    /** No other goes before this time: one is under way, has just gone, or was told to wait. */
    restsUntil: wholeNumber('rests_until').notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.streamId, table.urgency] })],
);
