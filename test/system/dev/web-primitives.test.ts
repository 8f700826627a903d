import * as nodeCrypto from 'node:crypto';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { webPrimitives as browser } from '@waxwing/dev/browser/parts/web-primitives';
import { toHex, toUtf8 } from '@waxwing/shared/bytes';
import { expect, test } from 'vitest';

const phone = createNodePrimitives(nodeCrypto);
const message = toUtf8('See you at the gate');

test('a browser and a phone hash and derive alike', async () => {
  expect(toHex(await browser.sha256(message))).toBe(toHex(await phone.sha256(message)));
  const input = [phone.randomBytes(32), new Uint8Array(), message, 44] as const;
  expect(toHex(await browser.hkdf(...input))).toBe(toHex(await phone.hkdf(...input)));
});

test('a browser opens what a phone encrypted, unless it was altered', async () => {
  const input = {
    key: phone.randomBytes(32),
    nonce: phone.randomBytes(12),
    associatedData: message,
  };
  const sealed = await phone.encrypt(input, message);
  expect(toHex(await browser.encrypt(input, message))).toBe(toHex(sealed));
  expect(await browser.decrypt(input, sealed)).toEqual(message);
  await expect(browser.decrypt(input, sealed.with(0, sealed[0] ^ 1))).rejects.toThrow();
});

test.each([
  ['phone', browser, phone],
  ['browser', phone, browser],
])('a %s checks the signatures of the other', async (_, signer, checker) => {
  const keys = await checker.generateSigningKeys();
  const signature = await signer.sign(keys, message);
  expect(await checker.verify(keys.publicKey, message, signature)).toBe(true);
  expect(await checker.verify(keys.publicKey, message.slice(1), signature)).toBe(false);
});

test('a browser and a phone agree on a secret, but never with a key of small order', async () => {
  const [ours, theirs] = [
    await browser.generateAgreementKeys(),
    await phone.generateAgreementKeys(),
  ];
  expect(toHex(await browser.agree(ours, theirs.publicKey))).toBe(
    toHex(await phone.agree(theirs, ours.publicKey)),
  );
  await expect(browser.agree(ours, new Uint8Array(32))).rejects.toThrow();
});
