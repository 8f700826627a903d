import type { Prekey } from '@waxwing/shared/direct/endpoints';
import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

export const signedPrekeys = pgTable('signed_prekeys', {
  deviceId: uuid('device_id').primaryKey(),
  prekey: jsonb('prekey').$type<Prekey>().notNull(),
  highestId: integer('highest_id').notNull(),
});

export const oneTimePrekeys = pgTable('one_time_prekeys', {
  deviceId: uuid('device_id').notNull(),
  id: integer('id').notNull(),
  prekey: jsonb('prekey').$type<Prekey>().notNull(),
});
