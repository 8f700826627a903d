import * as nodeCrypto from 'node:crypto';
import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromHex, toHex } from '@waxwing/shared/bytes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createNodePrimitives } from './node-primitives';

const primitives = createNodePrimitives(nodeCrypto);
const seeded = { seed: 1, numRuns: 15 };
const exactly = (length) => fc.uint8Array({ minLength: length, maxLength: length });
const anyBytes = fc.uint8Array({ maxLength: 300 });

describe('the node:crypto primitives', () => {
  it('reach the shared secret of RFC 7748, section 6.1', async () => {
    const alice = {
      privateKey: fromHex('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a'),
      publicKey: fromHex('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a'),
    };
    const bob = fromHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');
    expect(toHex(await primitives.agree(alice, bob))).toBe(
      '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    );
  });

  it('generate raw key pairs whose halves belong together', async () => {
    const signing = await primitives.generateSigningKeys();
    const agreement = await primitives.generateAgreementKeys();
    expect(signing.publicKey).toEqual(ed25519.getPublicKey(signing.privateKey));
    expect(agreement.publicKey).toEqual(x25519.getPublicKey(agreement.privateKey));
  });

  it('sign and verify as @noble/curves does', () =>
    fc.assert(
      fc.asyncProperty(exactly(32), anyBytes, async (privateKey, message) => {
        const publicKey = ed25519.getPublicKey(privateKey);
        const signature = await primitives.sign({ privateKey, publicKey }, message);
        expect(signature).toEqual(ed25519.sign(message, privateKey));
        expect(await primitives.verify(publicKey, message, signature)).toBe(true);
        const longer = Uint8Array.of(...message, 0);
        expect(await primitives.verify(publicKey, longer, signature)).toBe(false);
      }),
      seeded,
    ));

  it('hash and derive as @noble/hashes does', () =>
    fc.assert(
      fc.asyncProperty(exactly(32), anyBytes, anyBytes, async (secret, salt, info) => {
        expect(await primitives.sha256(info)).toEqual(sha256(info));
        expect(await primitives.hkdf(secret, salt, info, 44)).toEqual(
          hkdf(sha256, secret, salt, info, 44),
        );
      }),
      seeded,
    ));

  it('encrypt and decrypt as @noble/ciphers does', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({ key: exactly(32), nonce: exactly(12), associatedData: anyBytes }),
        anyBytes,
        async (input, plaintext) => {
          const expected = gcm(input.key, input.nonce, input.associatedData).encrypt(plaintext);
          expect(await primitives.encrypt(input, plaintext)).toEqual(expected);
          expect(await primitives.decrypt(input, expected)).toEqual(plaintext);
        },
      ),
      seeded,
    ));

  it('refuse a shortened tag', async () => {
    const nothing = new Uint8Array(0);
    const input = { key: new Uint8Array(32), nonce: new Uint8Array(12), associatedData: nothing };
    const tag = await primitives.encrypt(input, nothing);
    await expect(primitives.decrypt(input, tag.subarray(0, 4))).rejects.toThrow();
  });

  it('refuse to agree with a point of small order', async () => {
    const keys = await primitives.generateAgreementKeys();
    await expect(primitives.agree(keys, new Uint8Array(32))).rejects.toThrow();
  });
});
