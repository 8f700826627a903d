import { pgTable, text } from 'drizzle-orm/pg-core';
import { wholeNumber } from './columns';

export const jobs = pgTable('jobs', {
  name: text('name').primaryKey(),
  dueAt: wholeNumber('due_at').notNull(),
});
