import type { CallChat, CallKind, CallOutcome, NewLeg } from '@waxwing/shared/calls/session';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const callSessions = pgTable('call_sessions', {
  id: uuid('id').primaryKey(),
  conversationId: text('conversation_id').notNull(),
  /** As whoever started the call names it. */
  chat: jsonb('chat').$type<CallChat>().notNull(),
  /** A secret, from which the call's names at the TURN relay are made. */
  mediaMeetingId: uuid('media_meeting_id').notNull(),
  startedBy: uuid('started_by').notNull(),
  /** That account's seat, if the chat is a group. */
  startedAs: uuid('started_as').notNull(),
  kind: text('kind').$type<CallKind>().notNull(),
  rings: boolean('rings').notNull(),
  state: text('state').$type<'ringing' | 'active' | 'ended' | 'missed' | 'declined'>().notNull(),
  outcome: text('outcome').$type<CallOutcome>(),
  revision: integer('revision').notNull(),
  startedAt: wholeNumber('started_at').notNull(),
  answeredAt: wholeNumber('answered_at'),
  endedAt: wholeNumber('ended_at'),
});

export const callParties = pgTable('call_parties', {
  callId: uuid('call_id').notNull(),
  userId: uuid('user_id').notNull(),
  member: uuid('member').notNull(),
  state: text('state').$type<'ringing' | 'busy' | 'declined' | 'joined'>().notNull(),
  // The rest is set on joining.
  deviceId: uuid('device_id'),
  leg: jsonb('leg').$type<NewLeg>(),
  position: integer('position'),
  seenAt: wholeNumber('seen_at'),
});
