import { z } from 'zod';
import { base64Of, count, timestamp, uuid } from '../fields';

// A member is an account in a direct chat, and only ever a seat in a group.

export const callKind = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKind>;

export const callChat = z.object({ kind: z.enum(['direct', 'group']), id: uuid });
export type CallChat = z.infer<typeof callChat>;

/** The same for everyone in the chat, where a direct chat's own id is the other person's. */
export const conversationIdOf = (userId: string, { kind, id }: CallChat) =>
  kind === 'group' ? id : [userId, id].sort().join('+');

export const callFailure = z.enum(['lost', 'noRelay']);
export type CallFailure = z.infer<typeof callFailure>;

const callOutcome = z.enum(['completed', 'missed', 'declined', 'busy', ...callFailure.options]);
export type CallOutcome = z.infer<typeof callOutcome>;

/** A key made for one call, signed by the device or the seat. */
const callCard = z.object({ key: base64Of(32), signature: base64Of(64) });
export type CallCard = z.infer<typeof callCard>;

export const newLeg = z.object({ id: uuid, card: callCard });
export type NewLeg = z.infer<typeof newLeg>;

/** One device's stay in a call, under a random id. */
const leg = newLeg.extend({
  member: uuid,
  /** By the account that this view is for. */
  blocked: z.boolean().optional(),
});
export type Leg = z.infer<typeof leg>;

/** A call as those in it see it. Views can overtake each other, and the higher revision counts. */
export const callView = z.object({
  id: uuid,
  revision: count,
  /** In the order in which they joined. */
  legs: z.array(leg),
  outcome: callOutcome.optional(),
});
export type CallView = z.infer<typeof callView>;

/** A call as everyone in its chat knows it. */
export const loggedCall = z.object({
  id: uuid,
  chat: callChat,
  kind: callKind,
  from: uuid,
  startedAt: timestamp,
  /** False in a group too large for everyone to join. */
  rings: z.boolean(),
  ending: z.object({ outcome: callOutcome, durationMs: count, missedBy: z.array(uuid) }).optional(),
});

export const relayAccess = z.object({
  servers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  expiresAt: timestamp,
});
export type RelayAccess = z.infer<typeof relayAccess>;

export const admission = z.object({ view: callView, relay: relayAccess });
export type Admission = z.infer<typeof admission>;
