import { z } from 'zod';
import { requestCode, verifyCode } from '../accounts/endpoints';
import { typedText } from '../accounts/typed';
import { defineEndpoint, type Rate } from '../contracts';
import { count, nothing, uuid } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time';
import { userAccount } from '../wallet/ledger';
import { enteredCode, WORDS_BODY_BYTES } from './endpoints';
import {
  accountRecord,
  auditEntry,
  feedbackTicket,
  ledgerLine,
  queue,
  reportTicket,
  ticketState,
} from './records';

const ROUTINE: Rate = { count: 600, perMs: MINUTE_MS };

/** More than a person does by hand, and a brake on a stolen session. */
const WEIGHTY: Rate = { count: 200, perMs: HOUR_MS };

const numberInUrl = z.coerce.number<number>().pipe(count);
const ofUser = z.object({ userId: uuid });
const reasoned = ofUser.extend({ reason: z.string() });

/** Lists are newest first. `next` is the `before` of the following page. */
const paged = z.object({ before: numberInUrl.optional() });
const pageOf = <Entry extends z.ZodType>(entry: Entry) =>
  z.object({ entries: z.array(entry), next: count.optional() });

export const requestOperatorCode = defineEndpoint({
  ...requestCode,
  path: '/operator/request-code',
});

export const startOperatorSession = defineEndpoint({
  method: 'POST',
  path: '/operator/session',
  input: enteredCode,
  output: z.object({ token: z.string(), email: z.string() }),
  rate: verifyCode.rate,
});
export type OperatorSession = z.infer<typeof startOperatorSession.output>;

export const endOperatorSession = defineEndpoint({
  method: 'DELETE',
  path: '/operator/session',
  input: nothing,
  output: nothing,
  rate: ROUTINE,
});

export const getOpenCounts = defineEndpoint({
  method: 'GET',
  path: '/operator/open',
  input: nothing,
  output: z.record(queue, count),
  rate: ROUTINE,
});

const ticketQuery = paged.extend({ state: ticketState });
export type TicketQuery = z.infer<typeof ticketQuery>;

export const listFeedback = defineEndpoint({
  method: 'GET',
  path: '/operator/feedback',
  input: ticketQuery,
  output: pageOf(feedbackTicket),
  rate: ROUTINE,
});

export const getScreenshot = defineEndpoint({
  method: 'GET',
  path: '/operator/feedback/:number/screenshot',
  input: z.object({ number: numberInUrl }),
  output: z.object({ jpeg: z.string() }),
  rate: ROUTINE,
});

export const listReports = defineEndpoint({
  method: 'GET',
  path: '/operator/reports',
  input: ticketQuery,
  output: pageOf(reportTicket),
  rate: ROUTINE,
});

export const setTicketState = defineEndpoint({
  method: 'PUT',
  path: '/operator/tickets/:queue/:number',
  input: z.object({ queue, number: numberInUrl, state: ticketState }),
  output: nothing,
  rate: ROUTINE,
});
export type TicketChange = z.infer<typeof setTicketState.input>;

/** By exact user ID, phone number or e-mail address. A POST keeps those out of proxies' logs. */
export const lookUpAccount = defineEndpoint({
  method: 'POST',
  path: '/operator/look-up',
  input: z.object({ name: typedText }),
  output: ofUser,
  rate: WEIGHTY,
});

export const getAccountRecord = defineEndpoint({
  method: 'GET',
  path: '/operator/accounts/:userId',
  input: ofUser,
  output: accountRecord,
  rate: ROUTINE,
});

export const listLedger = defineEndpoint({
  method: 'GET',
  path: '/operator/accounts/:userId/ledger/:account',
  input: paged.extend({ userId: uuid, account: userAccount }),
  output: pageOf(ledgerLine),
  rate: ROUTINE,
});
export type LedgerQuery = z.infer<typeof listLedger.input>;

export const reverseEntry = defineEndpoint({
  method: 'PUT',
  path: '/operator/accounts/:userId/reversals/:entryId',
  input: reasoned.extend({ entryId: numberInUrl }),
  output: nothing,
  rate: WEIGHTY,
  maxBodyBytes: WORDS_BODY_BYTES,
});
export type Dispute = z.infer<typeof reverseEntry.input>;

export const setSuspension = defineEndpoint({
  method: 'PUT',
  path: '/operator/accounts/:userId/suspension',
  input: reasoned.extend({ suspended: z.boolean() }),
  output: nothing,
  rate: WEIGHTY,
  maxBodyBytes: WORDS_BODY_BYTES,
});
export type SuspensionChange = z.infer<typeof setSuspension.input>;

export const listAuditTrail = defineEndpoint({
  method: 'GET',
  path: '/operator/audit-trail',
  input: paged.extend({ userId: uuid.optional() }),
  output: pageOf(auditEntry),
  rate: ROUTINE,
});
export type AuditQuery = z.infer<typeof listAuditTrail.input>;
