import { createPrivateKey } from 'node:crypto';
import { parseAddress } from '@waxwing/shared/accounts/address';
import { z } from 'zod';
import { readBy } from '../read-by';

/** The app's id in both stores. */
export const BUNDLE_ID = 'app.waxwing';

const keyFile = z.object({ client_email: z.string(), private_key: z.string() });

function readServiceAccount(json: string) {
  const { client_email, private_key } = keyFile.parse(JSON.parse(json));
  return { email: client_email, key: createPrivateKey(private_key) };
}

export const billingSettings = {
  /** The app's Apple ID in App Store Connect. Without it, App Store purchases are refused. */
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  /** Without it, Play purchases are refused. */
  PLAY_SERVICE_ACCOUNT: readBy(
    readServiceAccount,
    "must be the contents of a service account's JSON key",
  ).optional(),
  /** Whose sandbox purchases count, such as the reviewers'. For anyone else they would be free. */
  STORE_TESTERS: readBy(
    (list) => list.split(',').map((typed) => parseAddress(typed).value),
    'must be e-mail addresses or phone numbers, with commas between',
  ).default([]),
};

export type BillingSettings = z.infer<z.ZodObject<typeof billingSettings>>;
