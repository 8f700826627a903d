import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import type { PrekeyUpload } from '@waxwing/shared/direct/endpoints';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, wholeNumber } from './columns';

export const deviceLinks = pgTable('device_links', {
  deviceId: uuid('device_id').primaryKey(),
  sessionId: uuid('session_id').notNull(),
  offer: text('sealed_offer').notNull(),
  prekeys: jsonb('prekeys').$type<PrekeyUpload>().notNull(),
  grant: text('sealed_grant'),
  giverId: uuid('giver_id'),
  nextPosition: integer('next_position').notNull().default(0),
  movedAt: wholeNumber('moved_at').notNull(),
});

export const handoverPieces = pgTable('handover_pieces', {
  deviceId: uuid('device_id').notNull(),
  position: integer('position').notNull(),
  bytes: bytea('bytes').notNull(),
});

export const revocations = pgTable('revocations', {
  deviceId: uuid('device_id').primaryKey(),
  lists: jsonb('lists').$type<SignedDeviceList[]>().notNull(),
  expiresAt: wholeNumber('expires_at').notNull(),
});
