import { z } from 'zod';
import { defineEndpoint } from '../contracts';
import { base64Of, count, nothing, uuid } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time';
import { ONE_TIME_PREKEY_STOCK } from './limits';

export const prekeyId = z.int32().positive();

/** An X25519 key and an ML-KEM-768 key, signed together by their device. */
const prekey = z.object({
  id: prekeyId,
  curveKey: base64Of(32),
  kemKey: base64Of(1184),
  signature: base64Of(64),
});
export type Prekey = z.infer<typeof prekey>;

const prekeyBundle = z.object({ signed: prekey, oneTime: prekey.optional() });
export type PrekeyBundle = z.infer<typeof prekeyBundle>;

const prekeyUpload = z.object({
  signed: prekey,
  oneTime: z.array(prekey).max(ONE_TIME_PREKEY_STOCK),
});
export type PrekeyUpload = z.infer<typeof prekeyUpload>;

/** Both ids are 0 until the first upload. */
const prekeyStock = z.object({ signedId: count, highestId: count, oneTimeCount: count });
export type PrekeyStock = z.infer<typeof prekeyStock>;

export const getPrekeyStock = defineEndpoint({
  method: 'GET',
  path: '/prekeys',
  input: nothing,
  output: prekeyStock,
  rate: { count: 300, perMs: MINUTE_MS },
});

export const uploadPrekeys = defineEndpoint({
  method: 'PUT',
  path: '/prekeys',
  input: prekeyUpload,
  output: nothing,
  rate: { count: 120, perMs: HOUR_MS },
  maxBodyBytes: 48 * 1024,
});

/** The rate lets a new device write to a few hundred contacts at once. */
export const claimPrekeys = defineEndpoint({
  method: 'POST',
  path: '/prekeys/:deviceId/claim',
  input: z.object({ deviceId: uuid }),
  output: z.object({ bundle: prekeyBundle.nullable() }),
  // Inviting hundreds of contacts from a new phone starts a session with each of their devices.
  rate: { count: 1200, perMs: MINUTE_MS },
});
