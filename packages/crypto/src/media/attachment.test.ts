import * as nodeCrypto from 'node:crypto';
import { MAX_SEALED_PART_BYTES, PART_BYTES } from '@waxwing/shared/media/limits';
import { describe, expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { openAttachment, sealAttachment } from './attachment';

const primitives = createNodePrimitives(nodeCrypto);

async function seal(plaintext) {
  const parts = [];
  const key = await sealAttachment(primitives, 'id', plaintext, async (_, part) =>
    parts.push(part),
  );
  return { key, parts };
}

describe('an attachment', () => {
  it.each([0, 1, PART_BYTES - 1, PART_BYTES, 3 * PART_BYTES + 7])(
    'of %i bytes opens as it was',
    async (length) => {
      const plaintext = primitives.randomBytes(length);
      const { key, parts } = await seal(plaintext);
      expect(Buffer.compare(await openAttachment(primitives, key, parts), plaintext)).toBe(0);
    },
  );

  it('has the size of others near its own, in parts that the server accepts', async () => {
    const sizes = async (length) =>
      (await seal(new Uint8Array(length))).parts.map((part) => part.length);
    expect(await sizes(400_000)).toEqual(await sizes(420_000));
    expect((await sizes(400_000))[0]).toBe(MAX_SEALED_PART_BYTES);
  });

  it('does not open reordered, cut short, altered or as another message', async () => {
    const { key, parts } = await seal(new Uint8Array(2 * PART_BYTES - 1).fill(0x80));
    const [first, second] = parts;
    const attempts = [
      [key, [second, first]],
      [{ ...key, partCount: 1 }, [first]],
      [key, [first, second.map((byte, at) => (at === 9 ? byte ^ 1 : byte))]],
      [{ ...key, id: 'other' }, parts],
    ];
    for (const attempt of attempts) {
      await expect(openAttachment(primitives, ...attempt)).rejects.toMatchObject({
        reason: 'bad-ciphertext',
      });
    }
  });
});
