import * as nodeCrypto from 'node:crypto';
import { generateDeviceKeys, publicKeysOf } from '@waxwing/crypto/devices/keys';
import { CryptoError } from '@waxwing/crypto/errors';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { toUtf8 } from '@waxwing/shared/bytes';
import { describe, expect, it } from 'vitest';
import { identityOf } from '../account/identity';
import { openSignal, sealSignal } from './signals';

const primitives = createNodePrimitives(nodeCrypto);
const listed = { ana: [], ben: [] };

async function deviceOf(userId) {
  const identity = await identityOf(primitives, userId, await generateDeviceKeys(primitives));
  listed[userId].push({ id: identity.deviceId, ...publicKeysOf(identity.keys) });
  const known = async (id) => ({ devices: listed[id] });
  return { identity, parts: { primitives }, devices: { known } };
}

const [ana, phone, tablet] = [await deviceOf('ana'), await deviceOf('ben'), await deviceOf('ben')];
const content = toUtf8('offer');
const copies = await sealSignal(ana, 'ben', 'call 1', content);
const [toPhone, toTablet] = copies.map((copy) => ({
  ...copy,
  from: 'ana',
  fromDevice: ana.identity.deviceId,
}));

describe('a signal', () => {
  it('opens on each device of its recipient', async () => {
    expect(await openSignal(phone, 'call 1', toPhone)).toEqual(content);
    expect(await openSignal(tablet, 'call 1', toTablet)).toEqual(content);
  });

  it.each([
    ['under another topic', 'call 2', toPhone],
    ['on another device', 'call 1', toTablet],
    ['from an unlisted device', 'call 1', { ...toPhone, fromDevice: 'unlisted' }],
  ])('does not open %s', async (_, topic, signal) => {
    await expect(openSignal(phone, topic, signal)).rejects.toThrow(CryptoError);
  });
});
