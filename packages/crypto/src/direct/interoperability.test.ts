import * as nodeCrypto from 'node:crypto';
import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import { fromBase64, fromUtf8, toUtf8 } from '@waxwing/shared/bytes';
import { encode } from 'cborg';
import { expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { EMPTY_VAULT, restock } from './prekeys';
import { openMessage } from './sessions';

// A second sender, which follows docs/protocol/direct.md and shares no code with the first.

const labelled = (label, value) => encode(['waxwing', 1, label, value]);
const derive = (secret, label, context, length) =>
  hkdf(sha256, secret, undefined, labelled(label, context), length);
const dh = (own, theirs) => x25519.getSharedSecret(own.secretKey, theirs);

function shakeHands(sender, reader, signed, oneTime) {
  const [signedKey, oneTimeKey] = [fromBase64(signed.curveKey), fromBase64(oneTime.curveKey)];
  const kemKey = fromBase64(oneTime.kemKey);
  const [base, ratchet] = [x25519.keygen(), x25519.keygen()];
  const kem = ml_kem768.encapsulate(kemKey);
  const material = concatBytes(
    new Uint8Array(32).fill(0xff),
    dh(sender.agreement, signedKey),
    dh(base, reader.agreement.publicKey),
    dh(base, signedKey),
    dh(base, oneTimeKey),
    kem.sharedSecret,
  );
  const identity = ({ signing, agreement }) => [signing.publicKey, agreement.publicKey];
  const transcript = [identity(sender), identity(reader), base.publicKey, kemKey, kem.cipherText];
  const root = derive(material, 'pqxdh', sha256(labelled('pqxdh transcript', transcript)), 32);
  const stepped = hkdf(sha256, dh(ratchet, signedKey), root, labelled('ratchet root', null), 64);
  const handshake = { signedId: signed.id, oneTimeId: oneTime.id, kemCiphertext: kem.cipherText };
  return {
    chainKey: stepped.slice(32),
    header: {
      baseKey: base.publicKey,
      ratchetKey: ratchet.publicKey,
      previousLength: 0,
      handshake: encode(handshake),
    },
  };
}

function* sealEach({ chainKey, header: common }, context, texts) {
  let key = chainKey;
  for (const [index, text] of texts.entries()) {
    const stepped = derive(key, 'ratchet chain', null, 64);
    key = stepped.slice(0, 32);
    const nonce = randomBytes(16);
    const material = derive(stepped.slice(32), 'direct message', nonce, 44);
    const header = { ...common, index };
    const padded = new Uint8Array(256);
    padded.set([...toUtf8(text), 0x80]);
    const cipher = gcm(material.slice(0, 32), material.slice(32), encode([header, context]));
    yield { nonce, ciphertext: Uint8Array.of(1, ...encode([header, cipher.encrypt(padded)])) };
  }
}

it('opens the messages of a sender built on other libraries', async () => {
  const primitives = createNodePrimitives(nodeCrypto);
  const sender = { signing: ed25519.keygen(), agreement: x25519.keygen() };
  const peer = { signingKey: sender.signing.publicKey, agreementKey: sender.agreement.publicKey };
  const own = {
    signing: await primitives.generateSigningKeys(),
    agreement: await primitives.generateAgreementKeys(),
  };
  const { vault, upload } = await restock(primitives, EMPTY_VAULT, {
    signingKeys: own.signing,
    stock: { signedId: 0, highestId: 0, oneTimeCount: 0 },
    now: 0,
  });

  const session = shakeHands(sender, own, upload.signed, upload.oneTime[0]);
  const opened = [];
  let state = { sessions: [], vault };
  for (const sealed of sealEach(session, 'route', ['one', 'two'])) {
    state = await openMessage(primitives, state, { own, peer }, 'route', sealed);
    opened.push(fromUtf8(state.plaintext));
  }
  expect(opened).toEqual(['one', 'two']);
});
