import { sealedFormat } from '@waxwing/crypto/devices/link';
import { bytes } from '@waxwing/crypto/encoding';
import { fromBase64 } from '@waxwing/shared/bytes';
import { count, uuid } from '@waxwing/shared/fields';
import { SECOND_MS } from '@waxwing/shared/time';
import { z } from 'zod';

/**
 * The families of shelves that a linked device inherits, in the order in which they travel. Any
 * other stays behind. Seat keys go as letters instead, so that all my devices know who holds them.
 */
export const CARGO = {
  account: [
    'contacts',
    'pins',
    'stale-pins',
    'read-receipts',
    'groups',
    'group-seats',
    'group-names',
    'group-joins',
    'group-pace',
    'cursors',
    'conversations',
  ],
  history: [
    'messages',
    'deleted',
    'reactions',
    'search',
    'images',
    'one-use-keys',
    'countdowns',
    'unstarted-countdowns',
    'awaiting-update',
    'attachment-downloads',
    'unread',
    'conversations',
  ],
} as const;

export const RECORD_STAGES = ['account', 'history'] as const;
export type RecordStage = (typeof RECORD_STAGES)[number];

/** How much of a stage has been handed over, in records or in attachments. */
export interface HandoverProgress {
  stage: RecordStage | 'files';
  done: number;
  total: number;
}

export const NOT_BEGUN: HandoverProgress = { stage: 'account', done: 0, total: 0 };

const counted = z.object({ done: count, total: count });

const piece = z.discriminatedUnion('stage', [
  /** `records` is JSON, which phones parse natively. */
  counted.extend({ stage: z.enum(RECORD_STAGES), records: bytes }),
  counted.extend({
    stage: z.literal('files'),
    message: z.object({ conversationId: uuid, id: uuid }),
    position: count,
    part: bytes,
  }),
  z.object({ stage: z.literal('end') }),
]);
export type Piece = z.infer<typeof piece>;

export const handoverPiece = sealedFormat('handover piece', piece);

/** Each piece is bound to its place, so the server can neither drop nor reorder one unnoticed. */
export const pieceLock = (key: string, position: number) => ({
  secret: fromBase64(key),
  context: position,
});

/** Neither side has a socket to the other. They ask again soon, and then once a second. */
export const pollDelayMs = (emptyPolls: number) => Math.min(25 * 2 ** emptyPolls, SECOND_MS);
