import { EMPTY_VAULT, type PrekeyVault } from '@waxwing/crypto/direct/prekeys';
import type { Sessions } from '@waxwing/crypto/direct/sessions';
import { ENVELOPE_LIFETIME_MS } from '@waxwing/shared/relay/limits';
import type { Identity } from '../account/identity';
import { departures } from '../devices/pins';
import { slot, type Reader, type Shelf } from '../store/shelf';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

const SECRETS = 'direct-secrets';

export const vaultOf = ({ deviceId }: Identity) =>
  slot<PrekeyVault>(`${SECRETS}/${deviceId}/prekeys`);

export const sessionsOf = (own: Identity): Shelf<{ deviceId: string; sessions: Sessions }> => ({
  name: `${SECRETS}/${own.deviceId}/sessions`,
  keyOf: ({ deviceId }) => deviceId,
});

export const readVault = async (reader: Reader, own: Identity) =>
  (await reader.get(vaultOf(own))) ?? EMPTY_VAULT;

export const readSessions = async (reader: Reader, own: Identity, deviceId: string) =>
  (await reader.get(sessionsOf(own), deviceId))?.sessions ?? [];

/** A session outlasts its peer only while the relay may still hold what that device sent. */
export async function forgetDepartedPeers(tx: Transaction, own: Identity, now: number) {
  const longGone = await tx.list(departures, { before: { rank: now - ENVELOPE_LIFETIME_MS } });
  for (const { deviceId } of longGone) {
    tx.delete(sessionsOf(own), deviceId);
    tx.delete(departures, deviceId);
  }
}

/** Starting over keeps the store, and with it the secrets of the device that this one was. */
export async function forgetFormerSecrets(store: Store, tx: Transaction, { deviceId }: Identity) {
  for (const name of await store.shelvesOf(SECRETS)) {
    if (!name.startsWith(deviceId)) tx.clear(slot(`${SECRETS}/${name}`));
  }
}
