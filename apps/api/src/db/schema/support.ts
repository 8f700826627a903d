import type { AuditAction } from '@waxwing/shared/support/records';
import type { ReportReason, ReportTarget } from '@waxwing/shared/support/report';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, wholeNumber } from './columns';

const ticketColumns = () => ({
  id: uuid('id').primaryKey(),
  number: wholeNumber('number').notNull().generatedAlwaysAsIdentity(),
  userId: uuid('user_id').notNull(),
  text: text('text').notNull(),
  createdAt: wholeNumber('created_at').notNull(),
  handledAt: wholeNumber('handled_at'),
  handledBy: text('handled_by'),
});

export const feedback = pgTable('feedback', {
  ...ticketColumns(),
  screenshot: bytea('screenshot'),
  appVersion: text('app_version').notNull(),
});

export const reports = pgTable('reports', {
  ...ticketColumns(),
  reason: text('reason').$type<ReportReason>().notNull(),
  kind: text('kind').$type<ReportTarget['kind']>().notNull(),
  accusedId: uuid('accused_id'),
  groupId: uuid('group_id'),
  groupName: text('group_name'),
  alias: integer('alias'),
});

export const suspensions = pgTable('suspensions', {
  userId: uuid('user_id').primaryKey(),
  since: wholeNumber('since').notNull(),
});

export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text('token_hash').primaryKey(),
  email: text('email').notNull(),
  expiresAt: wholeNumber('expires_at').notNull(),
});

export const auditTrail = pgTable('audit_trail', {
  number: wholeNumber('number').primaryKey().generatedAlwaysAsIdentity(),
  operator: text('operator').notNull(),
  action: text('action').$type<AuditAction>().notNull(),
  userId: uuid('user_id'),
  reference: wholeNumber('reference'),
  reason: text('reason'),
  at: wholeNumber('at').notNull(),
});
