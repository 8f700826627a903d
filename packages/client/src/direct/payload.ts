import { bytes, bytesOf, HASH_BYTES } from '@waxwing/crypto/encoding';
import { uuid, valuesUpTo } from '@waxwing/shared/fields';
import type { EnvelopeKind } from '@waxwing/shared/relay/frames';
import { z } from 'zod';

export const MAX_UNOPENED_IDS = 200;

const body = z.union([
  /** `replaces` makes it a resend of the envelope with that id. */
  z.object({ content: bytes, replaces: uuid.optional() }),
  z.object({ unopened: z.array(uuid).max(MAX_UNOPENED_IDS) }),
  z.object({ givenUp: uuid }),
]);
export type Body = z.infer<typeof body>;

/** What one copy of an envelope holds. */
export const payload = z.object({
  /** The account written to, which a copy for the sender's own device could not tell otherwise. */
  to: uuid,
  /** The hash of each account's newest device list, as the sender knows it. */
  fromList: bytesOf(HASH_BYTES),
  toList: bytesOf(HASH_BYTES),
  body: valuesUpTo(2 * MAX_UNOPENED_IDS).pipe(body),
});
export type Payload = z.infer<typeof payload>;

/** The fields that the server reads. `from` is an account, and the last two are devices. */
export interface Route {
  id: string;
  kind: EnvelopeKind;
  from: string;
  fromDevice: string;
  to: string;
}

export const routeContext = ({ id, kind, from, fromDevice, to }: Route) => [
  'envelope',
  id,
  kind,
  from,
  fromDevice,
  to,
];
