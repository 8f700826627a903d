import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { readBy } from '../read-by';

const appleId = z.string().regex(/^[A-Z0-9]{10}$/);

function readApnsKey(text: string) {
  const [teamId, keyId, pem = ''] = text.split(',').map((part) => part.trim());
  const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
  z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
  return { teamId: appleId.parse(teamId), keyId: appleId.parse(keyId), key };
}

export type ApnsKey = ReturnType<typeof readApnsKey>;

export const pushSettings = {
  /** Without it, iPhones are told that they ring only while the app is open. */
  APNS_KEY: readBy(
    readApnsKey,
    "must be the team's id, the key's id and the contents of its .p8 file, with commas between",
  ).optional(),
};
