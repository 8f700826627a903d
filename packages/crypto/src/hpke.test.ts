import * as nodeCrypto from 'node:crypto';
import { AEAD_AES_256_GCM, CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from 'hpke';
import { describe, expect, it } from 'vitest';
import { concatBytes, encode } from './encoding';
import { hpkeOpen, hpkeSeal } from './hpke';
import { labelled } from './labelled';
import { createNodePrimitives } from './node-primitives';

const primitives = createNodePrimitives(nodeCrypto);
const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);
const options = { info: labelled('label', null), aad: encode('context') };

const theirKeys = await suite.GenerateKeyPair(true);
const keys = {
  publicKey: await suite.SerializePublicKey(theirKeys.publicKey),
  privateKey: await suite.SerializePrivateKey(theirKeys.privateKey),
};
const secret = primitives.randomBytes(32);
const sealed = await hpkeSeal(primitives, keys.publicKey, 'label', 'context', secret);

describe('HPKE', () => {
  it('seals a key into 80 bytes that the hpke package opens', async () => {
    expect(sealed).toHaveLength(80);
    const opened = await suite.Open(theirKeys, sealed.slice(0, 32), sealed.slice(32), options);
    expect(opened).toEqual(secret);
  });

  it('opens what the hpke package seals', async () => {
    const theirs = await suite.Seal(theirKeys.publicKey, secret, options);
    const joined = concatBytes(theirs.encapsulatedSecret, theirs.ciphertext);
    expect(await hpkeOpen(primitives, keys, 'label', 'context', joined)).toEqual(secret);
  });

  it.each([
    ['another label', 'other', 'context', sealed, 'bad-ciphertext'],
    ['another context', 'label', 'other', sealed, 'bad-ciphertext'],
    ['too few bytes', 'label', 'context', sealed.slice(0, 47), 'malformed'],
    ['a key of small order', 'label', 'context', new Uint8Array(80), 'bad-key'],
  ])('refuses %s', async (_, label, context, bytes, reason) => {
    await expect(hpkeOpen(primitives, keys, label, context, bytes)).rejects.toMatchObject({
      reason,
    });
  });
});
