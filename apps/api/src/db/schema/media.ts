import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, wholeNumber } from './columns';

export const attachments = pgTable('attachments', {
  id: uuid('id').primaryKey(),
  ownerId: uuid('owner_id'),
  conversationId: uuid('conversation_id').notNull(),
  partCount: integer('part_count').notNull(),
  createdAt: wholeNumber('created_at').notNull(),
});

export const attachmentParts = pgTable('attachment_parts', {
  attachmentId: uuid('attachment_id').notNull(),
  position: integer('position').notNull(),
  bytes: bytea('bytes').notNull(),
});

export const avatars = pgTable('avatars', {
  id: uuid('id').primaryKey(),
  userId: uuid('user_id').notNull(),
  bytes: bytea('bytes').notNull(),
});
