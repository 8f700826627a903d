import { decode, encode } from '@waxwing/crypto/encoding';
import { CryptoError } from '@waxwing/crypto/errors';
import { decrypt, encrypt } from '@waxwing/crypto/labelled';
import { withoutVersion, withVersion } from '@waxwing/crypto/version';
import { account } from '@waxwing/shared/accounts/profile';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { z } from 'zod';
import { credentials } from '../api/api';
import type { ClientParts } from '../parts';
import type { Installation } from './installation';

const NAME = 'session';
const SALT_BYTES = 16;

/** All that a start without a network needs. The settings store is plain, so it goes in sealed. */
const savedSession = z.object({ credentials, account });
export type SavedSession = z.infer<typeof savedSession>;

const keyFor = ({ storageKey, identity }: Installation, salt: Uint8Array) => ({
  secret: storageKey,
  label: 'saved session',
  salt,
  context: identity.deviceId,
});

export async function saveSession(
  { primitives, settingsStore }: ClientParts,
  installation: Installation,
  session: SavedSession,
) {
  const salt = primitives.randomBytes(SALT_BYTES);
  const sealed = await encrypt(primitives, keyFor(installation, salt), encode(session));
  await settingsStore.set(NAME, toBase64(withVersion(salt, sealed)));
}

export async function loadSession(
  { primitives, settingsStore }: ClientParts,
  installation: Installation,
): Promise<SavedSession | undefined> {
  const text = await settingsStore.get(NAME);
  if (text === null || !z.base64().safeParse(text).success) return undefined;
  try {
    const bytes = withoutVersion(fromBase64(text));
    const key = keyFor(installation, bytes.subarray(0, SALT_BYTES));
    return decode(savedSession, await decrypt(primitives, key, bytes.subarray(SALT_BYTES)));
  } catch (error) {
    // Damaged, or left by other keys. Signing in again replaces it and loses nothing.
    if (error instanceof CryptoError) return undefined;
    throw error;
  }
}

export const forgetSession = ({ settingsStore }: ClientParts) => settingsStore.remove(NAME);
