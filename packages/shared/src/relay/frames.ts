import { z } from 'zod';
import { base64UpTo, count, timestamp, uuid, valuesUpTo } from '../fields';
import { postHeader } from '../groups/post-header';
import { MAX_CIPHERTEXT_BYTES, MAX_ENVELOPE_COPIES, MAX_FRAME_VALUES } from './limits';

// A socket message is one of these frames as JSON, or an array of them.

const envelopeKind = z.enum(['msg', 'wipe', 'receipt']);
export type EnvelopeKind = z.infer<typeof envelopeKind>;

const sealed = { to: uuid, ciphertext: base64UpTo(MAX_CIPHERTEXT_BYTES), nonce: base64UpTo(32) };

/** Strict, so that a frame which names its own sender is refused and not quietly corrected. */
const outgoingEnvelope = z.strictObject({
  type: z.literal('envelope'),
  id: uuid,
  kind: envelopeKind,
  ...sealed,
  /** Present when `to` is a group. Otherwise `to` is a device. */
  post: postHeader.optional(),
  /** The same message sealed to the other devices of both accounts. All commit together. */
  copies: z.array(z.strictObject(sealed)).max(MAX_ENVELOPE_COPIES).optional(),
  /** For some devices only, such as a resend to one that could not open the first. */
  partial: z.literal(true).optional(),
  /** Key material, which like a wipe waits until its device takes it. */
  lasting: z.literal(true).optional(),
  /** The envelope that must be accepted first, so that a refusal cannot reorder a sender. */
  after: uuid.optional(),
});
export type OutgoingEnvelope = z.infer<typeof outgoingEnvelope>;

const knownFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(2048) }),
  outgoingEnvelope,
  z.object({ type: z.literal('ack'), stream: uuid, seq: count }),
  z.object({ type: z.literal('request'), id: uuid, name: z.string().max(64), data: z.unknown() }),
  z.object({ type: z.literal('ping') }),
]);

export const clientFrame = valuesUpTo(MAX_FRAME_VALUES).pipe(knownFrame);
export type ClientFrame = z.infer<typeof clientFrame>;

const position = { stream: uuid, seq: count };

const incomingEnvelope = z.object({
  type: z.literal('envelope'),
  ...position,
  id: uuid,
  kind: envelopeKind,
  ...sealed,
  sentAt: timestamp,
  /** The sender's account in a direct chat, their seat in a group, and absent under an alias. */
  from: uuid.optional(),
  fromDevice: uuid.optional(),
  alias: count.optional(),
  post: postHeader.optional(),
});
export type IncomingEnvelope = z.infer<typeof incomingEnvelope>;

const eventFrame = z.object({
  type: z.literal('event'),
  ...position,
  name: z.string(),
  data: z.unknown(),
  sentAt: timestamp,
});
export type EventFrame = z.infer<typeof eventFrame>;

/** Rows up to `seq` are gone: through age if `expired`, otherwise because a wipe took them. */
const gapFrame = z.object({
  type: z.literal('gap'),
  ...position,
  expired: z.boolean(),
  /** What expired included messages, and not only events. */
  lostMessages: z.boolean(),
  sentAt: timestamp,
});
export type GapFrame = z.infer<typeof gapFrame>;

export type StreamFrame = IncomingEnvelope | EventFrame | GapFrame;

/** The envelope is committed in PostgreSQL. A resend gets the same answer. */
const ackFrame = z.object({
  type: z.literal('ack'),
  id: uuid,
  sentAt: timestamp,
  alias: count.optional(),
});
export type AckFrame = z.infer<typeof ackFrame>;

export const refusalBody = z.object({
  code: z.string(),
  message: z.string().optional(),
  until: timestamp.optional(),
  retryAfterMs: count.optional(),
});

export const serverFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ready'),
    now: timestamp,
    /** The head of each stream that moved while the device was away. */
    backlog: z.array(z.object(position)),
  }),
  incomingEnvelope,
  eventFrame,
  gapFrame,
  ackFrame,
  z.object({ type: z.literal('reply'), id: uuid, data: z.unknown() }),
  z.object({ type: z.literal('notice'), name: z.string(), data: z.unknown() }),
  z.object({ type: z.literal('error'), id: uuid.optional(), ...refusalBody.shape }),
  z.object({ type: z.literal('pong'), now: timestamp }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
