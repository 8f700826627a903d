import { CryptoError } from '@waxwing/crypto/errors';
import { openLetter, sealLetter } from '@waxwing/crypto/letter';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { DirectContext } from './context';

// Letters that nobody stores, for what matters only now. They touch no session, so losing one
// costs nothing. The server can replay one: name what it belongs to, such as a call, in `topic`.

type SignalContext = Pick<DirectContext, 'parts' | 'identity' | 'devices'>;

/** One copy for each of the account's devices. */
export async function sealSignal(
  { parts, identity, devices }: SignalContext,
  userId: string,
  topic: string,
  content: Uint8Array,
) {
  const listed = (await devices.known(userId)).devices;
  const sealing = {
    signingKeys: identity.keys.signing,
    context: ['signal', identity.userId, topic],
  };
  return Promise.all(
    listed
      .filter(({ id }) => id !== identity.deviceId)
      .map(async ({ id, agreementKey: recipientKey }) => {
        const letter = await sealLetter(parts.primitives, { ...sealing, recipientKey }, content);
        return { to: id, ciphertext: toBase64(letter) };
      }),
  );
}

export async function openSignal(
  { parts, identity, devices }: SignalContext,
  topic: string,
  { from, fromDevice, ciphertext }: { from: string; fromDevice: string; ciphertext: string },
) {
  const sender = (await devices.known(from)).devices.find(({ id }) => id === fromDevice);
  if (!sender) throw new CryptoError('bad-signature');
  const opening = {
    agreementKeys: identity.keys.agreement,
    senderKey: sender.signingKey,
    context: ['signal', from, topic],
  };
  return openLetter(parts.primitives, opening, fromBase64(ciphertext));
}
