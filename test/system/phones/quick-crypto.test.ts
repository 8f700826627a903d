import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { nodePrimitives as onNode } from '@waxwing/dev/stand-ins/node-parts';
import { afterAll, expect, test } from 'vitest';
import { befriend, createPeople } from '../../support/people';
import { makeGroup, post, textsIn } from '../../support/groups';
import { startTestServer } from '../../support/server';
import { fakeNitro } from './fake-openssl';
import { loadPhoneLibrary } from './phone-library';

const onPhone = createNodePrimitives(
  loadPhoneLibrary('react-native-quick-crypto', {
    'react-native': { Platform: { constants: { reactNativeVersion: { major: 0, minor: 89 } } } },
    'react-native-nitro-modules': { NitroModules: fakeNitro },
    'react-native-quick-base64': {},
  }),
);

const server = await startTestServer();
const people = createPeople(server);
afterAll(async () => {
  await people.close();
  await server.close();
});

/** From the middle of a larger buffer, as the protocol's slices are. */
const slice = (length) => onNode.randomBytes(length + 16).subarray(7, 7 + length);

test.each([0, 300])('it hashes, derives and seals %i bytes as Node does', async (length) => {
  const [data, secret] = [slice(length), slice(32)];
  const input = { key: secret, nonce: slice(12), associatedData: slice(length) };
  expect(await onPhone.sha256(data)).toStrictEqual(await onNode.sha256(data));
  expect(await onPhone.hkdf(secret, data, data, 44)).toStrictEqual(
    await onNode.hkdf(secret, data, data, 44),
  );
  const sealed = await onPhone.encrypt(input, data);
  expect(sealed).toStrictEqual(await onNode.encrypt(input, data));
  expect(await onPhone.decrypt(input, sealed)).toEqual(data);
  await expect(onPhone.decrypt({ ...input, nonce: slice(12) }, sealed)).rejects.toThrow();
});

test('its keys sign and agree with Node’s, also once they have been stored', async () => {
  const message = slice(100);
  const signing = structuredClone(await onPhone.generateSigningKeys());
  const signature = await onPhone.sign(signing, message);
  expect(await onNode.verify(signing.publicKey, message, signature)).toBe(true);
  expect(await onPhone.verify(signing.publicKey, message, signature)).toBe(true);
  expect(await onPhone.verify(signing.publicKey, slice(100), signature)).toBe(false);

  const mine = structuredClone(await onPhone.generateAgreementKeys());
  const theirs = await onNode.generateAgreementKeys();
  expect(await onPhone.agree(mine, theirs.publicKey)).toStrictEqual(
    await onNode.agree(theirs, mine.publicKey),
  );
  await expect(onPhone.agree(mine, new Uint8Array(32))).rejects.toThrow();
});

test('a client on it signs up, founds a group, and is read there by one on Node', async () => {
  const ana = await people.signUp('Ana', { primitives: onPhone });
  const ben = await people.signUp('Ben');
  await befriend(ana, ben);
  const id = await makeGroup(ana, [ben]);
  await post(ben, id, 'From Node');
  await post(ana, id, 'From a phone');
  for (const reader of [ana, ben]) {
    await expect.poll(() => textsIn(reader, id)).toEqual(['From Node', 'From a phone']);
  }
});
