import { createECDH, hkdfSync } from 'node:crypto';
import { memoize } from 'es-toolkit';

/** The VAPID pair is derived, so that every process has the same and Android needs no setting. */
export const serverKeysFrom = memoize((secret: string) => {
  const privateKey = Buffer.from(hkdfSync('sha256', secret, '', 'waxwing vapid key', 32));
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(privateKey);
  return {
    publicKey: pair.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
});
