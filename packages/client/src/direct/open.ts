import type { PublicDevice } from '@waxwing/crypto/devices/keys';
import { openMessage } from '@waxwing/crypto/direct/sessions';
import { CryptoError } from '@waxwing/crypto/errors';
import { openLetter } from '@waxwing/crypto/letter';
import { fromBase64 } from '@waxwing/shared/bytes';
import type { IncomingEnvelope } from '@waxwing/shared/relay/frames';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import { routeContext, type Route } from './payload';
import { readSessions, readVault, sessionsOf, vaultOf } from './shelves';

export type DirectEnvelope = IncomingEnvelope & Route;

export const isLetter = ({ nonce }: DirectEnvelope) => nonce === '';

function bytesIn({ ciphertext, nonce }: DirectEnvelope) {
  try {
    return { ciphertext: fromBase64(ciphertext), nonce: fromBase64(nonce) };
  } catch (cause) {
    throw new CryptoError('malformed', { cause });
  }
}

/** Writes nothing unless the envelope opens. */
export async function openCopy(
  direct: DirectContext,
  tx: Transaction,
  peer: PublicDevice,
  envelope: DirectEnvelope,
): Promise<Uint8Array> {
  const { identity, parts } = direct;
  const context = routeContext(envelope);
  const sealed = bytesIn(envelope);
  if (isLetter(envelope)) {
    const opening = { agreementKeys: identity.keys.agreement, senderKey: peer.signingKey, context };
    return openLetter(parts.primitives, opening, sealed.ciphertext);
  }

  const before = {
    sessions: await readSessions(tx, identity, peer.id),
    vault: await readVault(tx, identity),
  };
  const parties = { own: identity.keys, peer };
  const after = await openMessage(parts.primitives, before, parties, context, sealed);
  tx.put(sessionsOf(identity), { deviceId: peer.id, sessions: after.sessions });
  if (after.vault !== before.vault) {
    tx.put(vaultOf(identity), after.vault);
    tx.afterCommit(() => direct.inBackground(direct.restockPrekeys()));
  }
  return after.plaintext;
}
