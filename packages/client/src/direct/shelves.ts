import { EMPTY_VAULT, type PrekeyVault } from '@waxwing/crypto/direct/prekeys';
import type { Sessions } from '@waxwing/crypto/direct/sessions';
import type { Identity } from '../account/identity';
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

/** Starting over keeps the store, and with it the secrets of the device that this one was. */
export async function forgetFormerSecrets(store: Store, tx: Transaction, { deviceId }: Identity) {
  for (const name of await store.shelvesOf(SECRETS)) {
    if (!name.startsWith(deviceId)) tx.clear(slot(`${SECRETS}/${name}`));
  }
}
