import { z } from 'zod';
import { uuid } from '../fields';

export const reportReason = z.enum([
  'spam',
  'scam',
  'harassment',
  'child_safety',
  'illegal',
  'other',
]);
export type ReportReason = z.infer<typeof reportReason>;

/** A member is named by seat, which protection allows. No target can name a message. */
export const reportTarget = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('contact'), userId: uuid }),
  z.strictObject({ kind: z.literal('member'), groupId: uuid, seatId: uuid }),
  z.strictObject({ kind: z.literal('alias'), groupId: uuid, alias: z.int32().positive() }),
  z.strictObject({ kind: z.literal('group'), groupId: uuid }),
]);
export type ReportTarget = z.infer<typeof reportTarget>;
