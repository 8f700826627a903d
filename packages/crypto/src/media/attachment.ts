import { PART_BYTES } from '@waxwing/shared/media/limits';
import { concatBytes, KEY_BYTES } from '../encoding';
import { decrypt, encrypt, hash, type OneUseKey } from '../labelled';
import { pad, unpad } from '../padding';
import type { Primitives } from '../primitives';
import { withoutVersion, withVersion } from '../version';

/** What opens an attachment. Each part is bound to all of it, and to its own position. */
export interface AttachmentKey {
  id: string;
  key: Uint8Array;
  partCount: number;
}

const partKey = ({ id, key, partCount }: AttachmentKey, position: number): OneUseKey => ({
  secret: key,
  label: `attachment part ${position}`,
  context: [id, partCount],
});

/** Everyone in a group has the key, so only this stops one of them from swapping the file. */
export const digestOf = (primitives: Primitives, partHashes: readonly Uint8Array[]) =>
  hash(primitives, 'attachment digest', partHashes);

/** Hands over each part as it is sealed, so that the ciphertext is never whole in memory. */
export async function sealAttachment(
  primitives: Primitives,
  id: string,
  plaintext: Uint8Array,
  keep: (position: number, part: Uint8Array) => Promise<unknown>,
): Promise<AttachmentKey & { digest: Uint8Array }> {
  const padded = pad(plaintext);
  const partCount = Math.ceil(padded.length / PART_BYTES);
  const key = { id, key: primitives.randomBytes(KEY_BYTES), partCount };
  const partHashes = [];
  for (let position = 0; position < partCount; position++) {
    const slice = padded.subarray(position * PART_BYTES, (position + 1) * PART_BYTES);
    const part = withVersion(await encrypt(primitives, partKey(key, position), slice));
    partHashes.push(await primitives.sha256(part));
    await keep(position, part);
  }
  return { ...key, digest: await digestOf(primitives, partHashes) };
}

export async function openAttachment(
  primitives: Primitives,
  key: AttachmentKey,
  parts: readonly Uint8Array[],
): Promise<Uint8Array> {
  const slices = await Promise.all(
    parts.map(async (part, position) =>
      decrypt(primitives, partKey(key, position), withoutVersion(part)),
    ),
  );
  return unpad(concatBytes(...slices));
}
