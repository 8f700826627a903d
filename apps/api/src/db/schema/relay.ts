import type { Urgency } from '@waxwing/shared/push/message';
import type { EnvelopeKind } from '@waxwing/shared/relay/frames';
import { boolean, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const streams = pgTable('streams', {
  /** The id of its device or group. */
  id: uuid('id').primaryKey(),
  kind: text('kind').$type<'device' | 'group'>().notNull(),
  head: wholeNumber('head').notNull().default(0),
  /** The newest row that expired. */
  floor: wholeNumber('floor').notNull().default(0),
  /** The newest message that expired. Events can be had again, so only this is a loss. */
  messageFloor: wholeNumber('message_floor').notNull().default(0),
  lastSentAt: wholeNumber('last_sent_at').notNull().default(0),
  /** Rises when a device follows another stream, so that its socket notices without a wake-up. */
  revision: integer('revision').notNull().default(0),
});

export const envelopes = pgTable(
  'envelopes',
  {
    streamId: uuid('stream_id').notNull(),
    seq: wholeNumber('seq').notNull(),
    kind: text('kind').$type<EnvelopeKind | 'event'>().notNull(),
    sentAt: wholeNumber('sent_at').notNull(),
    lasting: boolean('lasting').notNull(),
    id: uuid('id'),
    /** The accounts of a direct chat. A group's row names at most its author's seat. */
    senderId: uuid('sender_id'),
    recipientId: uuid('recipient_id'),
    /** The devices whose reading ends with this row. */
    lastFor: uuid('last_for').array(),
    urgency: text('urgency').$type<Urgency>(),
    /** Ready for the socket, so that it is serialised once however many read it. */
    frame: text('frame').notNull(),
  },
  (table) => [primaryKey({ columns: [table.streamId, table.seq] })],
);

/** Rows of a group's stream that came between two seats of the reader's account. */
export type Absence = [after: number, upTo: number];

/** A row makes its device a reader of the stream. */
export const cursors = pgTable(
  'cursors',
  {
    deviceId: uuid('device_id').notNull(),
    streamId: uuid('stream_id').notNull(),
    seq: wholeNumber('seq').notNull(),
    until: wholeNumber('until'),
    absences: jsonb('absences').$type<Absence[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.streamId] })],
);

/** The first answer to each envelope, which a resend gets again. */
export const acks = pgTable(
  'acks',
  {
    senderId: uuid('sender_id').notNull(),
    id: uuid('id').notNull(),
    sentAt: wholeNumber('sent_at').notNull(),
    alias: integer('alias'),
  },
  (table) => [primaryKey({ columns: [table.senderId, table.id] })],
);
