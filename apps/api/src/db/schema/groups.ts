import type { Newcomer, RosterEntry, SealingKey } from '@waxwing/shared/groups/entries';
import type { Role, Roster, Seat } from '@waxwing/shared/groups/roster';
import { sql } from 'drizzle-orm';
import { boolean, integer, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const groups = pgTable('groups', {
  id: uuid('id').primaryKey(),
  roster: jsonb('roster').$type<Roster>().notNull(),
  ownerId: uuid('owner_id'),
  /** Whether anyone has posted since the last rekey. */
  keyUsed: boolean('key_used').notNull().default(false),
  keyPeriodEndsAt: wholeNumber('key_period_ends_at').notNull(),
  /** From when the server asks members for a rekey. */
  rekeyAt: wholeNumber('rekey_at'),
  rekeyTurnEndsAt: wholeNumber('rekey_turn_ends_at').notNull().default(0),
  stepAskedAt: wholeNumber('step_asked_at').notNull().default(0),
  createdAt: wholeNumber('created_at').notNull(),
  dissolvedAt: wholeNumber('dissolved_at'),
});

export const groupMembers = pgTable('group_members', {
  groupId: uuid('group_id').notNull(),
  userId: uuid('user_id').notNull(),
  state: text('state').$type<'requested' | 'active' | 'removed'>().notNull(),
  seatId: uuid('seat_id').notNull(),
  seat: jsonb('seat').$type<Seat>().notNull(),
  role: text('role')
    .$type<Role>()
    .notNull()
    .generatedAlwaysAs(sql`seat ->> 'role'`),
  newcomer: jsonb('newcomer').$type<Newcomer>(),
  sealingKey: jsonb('sealing_key').$type<SealingKey>().notNull(),
  sealingKeyAt: wholeNumber('sealing_key_at').notNull(),
  banned: boolean('banned').notNull().default(false),
  /** The longest mute on any alias of this member. It outlasts the alias. */
  aliasMutedUntil: wholeNumber('alias_muted_until'),
  /** Kept up only in slow mode. */
  lastPostAt: wholeNumber('last_post_at').notNull().default(0),
  joinedAt: wholeNumber('joined_at').notNull(),
  leftAt: wholeNumber('left_at'),
});

export const groupEntries = pgTable('group_entries', {
  groupId: uuid('group_id').notNull(),
  index: integer('index').notNull(),
  at: wholeNumber('at').notNull(),
  entry: jsonb('entry').$type<RosterEntry>().notNull(),
  inLineage: boolean('in_lineage').notNull(),
  stepSalt: text('step_salt'),
});

export const groupSeals = pgTable('group_seals', {
  groupId: uuid('group_id').notNull(),
  shelf: text('shelf').notNull(),
  index: integer('index').notNull(),
  /** By seat id. */
  seals: jsonb('seals').$type<Record<string, string>>().notNull(),
  supersededAt: wholeNumber('superseded_at'),
});

export const groupSnapshots = pgTable('group_snapshots', {
  groupId: uuid('group_id').notNull(),
  index: integer('index').notNull(),
  snapshot: json('snapshot').$type<{ roster: Roster; seats: Seat[] }>().notNull(),
  supersededAt: wholeNumber('superseded_at'),
});

export const groupAliases = pgTable('group_aliases', {
  groupId: uuid('group_id').notNull(),
  userId: uuid('user_id').notNull(),
  day: integer('day').notNull(),
  alias: integer('alias').notNull(),
  mutedUntil: wholeNumber('muted_until'),
  lastPostAt: wholeNumber('last_post_at').notNull().default(0),
});
