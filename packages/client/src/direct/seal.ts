import type { PublicDevice } from '@waxwing/crypto/devices/keys';
import { beginSession, canSend, sealMessage } from '@waxwing/crypto/direct/sessions';
import { CryptoError } from '@waxwing/crypto/errors';
import { sealLetter } from '@waxwing/crypto/letter';
import { toBase64 } from '@waxwing/shared/bytes';
import type { PrekeyBundle } from '@waxwing/shared/direct/endpoints';
import type { Outgoing } from '../messaging/channel';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import { routeContext } from './payload';
import { readSessions, sessionsOf } from './shelves';

/** Prekeys that were claimed and not yet used, by device. Null where the device had none. */
export type Bundles = Map<string, PrekeyBundle | null>;

interface Copy {
  item: Outgoing;
  device: PublicDevice;
  plaintext: Uint8Array;
}

export const goesAsLetter = ({ lasting, kind }: Outgoing) => lasting === true || kind === 'wipe';

const contextOf = ({ identity }: DirectContext, { item, device }: Copy) =>
  routeContext({ ...item, from: identity.userId, fromDevice: identity.deviceId, to: device.id });

async function sealAsLetter(direct: DirectContext, copy: Copy) {
  const sealing = {
    signingKeys: direct.identity.keys.signing,
    recipientKey: copy.device.agreementKey,
    context: contextOf(direct, copy),
  };
  const letter = await sealLetter(direct.parts.primitives, sealing, copy.plaintext);
  return { ciphertext: toBase64(letter), nonce: '' };
}

async function sealInSession(direct: DirectContext, tx: Transaction, bundles: Bundles, copy: Copy) {
  const { identity, parts } = direct;
  const { device, plaintext } = copy;
  let before = await readSessions(tx, identity, device.id);
  const bundle = bundles.get(device.id);
  if (bundle) bundles.delete(device.id);
  if (!canSend(before)) {
    if (!bundle) throw new CryptoError('no-session');
    const parties = { own: identity.keys, peer: device };
    before = await beginSession(parts.primitives, before, parties, bundle);
  }
  const context = contextOf(direct, copy);
  const { sessions, sealed } = await sealMessage(parts.primitives, before, context, plaintext);
  tx.put(sessionsOf(identity), { deviceId: device.id, sessions });
  return { ciphertext: toBase64(sealed.ciphertext), nonce: toBase64(sealed.nonce) };
}

/**
 * A device with missing or false prekeys gets an empty copy, and asks for it again. So it holds up
 * no other device, and a server cannot force a weaker seal by withholding prekeys.
 */
export async function sealCopy(
  direct: DirectContext,
  tx: Transaction,
  bundles: Bundles,
  copy: Copy,
) {
  const to = copy.device.id;
  try {
    if (goesAsLetter(copy.item)) return { to, ...(await sealAsLetter(direct, copy)) };
    return { to, ...(await sealInSession(direct, tx, bundles, copy)) };
  } catch (error) {
    if (!(error instanceof CryptoError)) throw error;
    return { to, ciphertext: '', nonce: '' };
  }
}
