import { z } from 'zod';
import { base64Of, uuid } from '../fields';
import { MAX_DEVICES } from './limits';

/** One link of an account's chain. A device's id is derived from its keys, so it is not sent. */
export const signedDeviceList = z.object({
  version: z.literal(1),
  devices: z
    .array(z.object({ signingKey: base64Of(32), agreementKey: base64Of(32) }))
    .min(1)
    .max(MAX_DEVICES),
  /** A device on the list before this one. The first list is signed by its only device. */
  signer: uuid,
  signature: base64Of(64),
});
export type SignedDeviceList = z.infer<typeof signedDeviceList>;
