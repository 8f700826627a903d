import { z } from 'zod';
import { profile } from '../accounts/profile';
import { count, timestamp, uuid } from '../fields';
import { statementEntry, userBalances } from '../wallet/ledger';
import { reportReason } from './report';

// All that an operator can see. The server sends no field that is not declared here.

const person = profile.omit({ avatarId: true });
export type Person = z.infer<typeof person>;

/** Feedback and reports are both tickets: something that a user wrote, until it is handled. */
export const queue = z.enum(['feedback', 'reports']);
export type Queue = z.infer<typeof queue>;

export const ticketState = z.enum(['open', 'handled']);
export type TicketState = z.infer<typeof ticketState>;

const ticket = z.object({
  number: count,
  author: person,
  text: z.string(),
  createdAt: timestamp,
  handledAt: timestamp.nullable(),
  handledBy: z.string().nullable(),
});
export type Ticket = z.infer<typeof ticket>;

export const feedbackTicket = ticket.extend({ appVersion: z.string(), hasScreenshot: z.boolean() });

export const reportTicket = ticket.extend({
  reason: reportReason,
  kind: z.enum(['contact', 'member', 'alias', 'group']),
  /** Null for an alias and a group, and once the account is deleted. */
  accused: person.nullable(),
  alias: count.nullable(),
  groupName: z.string().nullable(),
  /** Null once the group is dissolved. */
  groupOwner: person.nullable(),
});
export type ReportTicket = z.infer<typeof reportTicket>;

export const accountRecord = person.extend({
  createdAt: timestamp,
  suspendedSince: timestamp.nullable(),
  timesReported: count,
  balances: userBalances,
});
export type AccountRecord = z.infer<typeof accountRecord>;

export const ledgerLine = statementEntry.extend({
  reason: z.string().nullable(),
  reversed: z.boolean(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const auditAction = z.enum([
  'signed_in',
  'feedback_handled',
  'feedback_reopened',
  'report_handled',
  'report_reopened',
  'account_viewed',
  'account_suspended',
  'account_restored',
  'entry_reversed',
]);
export type AuditAction = z.infer<typeof auditAction>;

export const auditEntry = z.object({
  number: count,
  at: timestamp,
  operator: z.string(),
  action: auditAction,
  userId: uuid.nullable(),
  /** Null with a `userId` once that account is deleted. */
  account: person.nullable(),
  reference: count.nullable(),
  reason: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntry>;
