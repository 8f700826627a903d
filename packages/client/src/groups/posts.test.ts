import * as nodeCrypto from 'node:crypto';
import { generateGroupKey } from '@waxwing/crypto/groups/group-key';
import { sealPost } from '@waxwing/crypto/groups/post';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { toBase64, toUtf8 } from '@waxwing/shared/bytes';
import { expect, it } from 'vitest';
import { readPost } from './posts';

const primitives = createNodePrimitives(nodeCrypto);
const groupKey = generateGroupKey(primitives);
const place = { groupId: 'group', keyId: 'key', postId: 'post', groupKey };
const voice = { keys: await primitives.generateSigningKeys() };
const sealed = await sealPost(primitives, place, voice, toUtf8('psst'));

/** A genuine anonymous post, as a server that checks nothing would deliver it. */
const read = ({ roster, frame, ownKeys = [] } = {}) =>
  readPost(primitives, new Map(ownKeys), {
    frame: { id: 'post', sentAt: 1, alias: 7, post: { keyId: 'key' }, ...sealed, ...frame },
    roster: {
      groupId: 'group',
      key: { id: 'key' },
      settings: { anonymousAllowed: true },
      ...roster,
    },
    key: async () => ({ secret: toBase64(groupKey) }),
  });

it('reads an anonymous post as mine only if I hold its very key', async () => {
  const holding = (publicKey) => read({ ownKeys: [['post', { publicKey }]] });
  expect((await read()).author).toMatchObject({ mine: false, anonymousAlias: 7 });
  expect((await holding(toBase64(groupKey))).author.mine).toBe(false);
  expect((await holding(toBase64(voice.keys.publicKey))).author.mine).toBe(true);
});

it.each([
  ['under a key that a removed member still has', { roster: { rekeyDue: true } }],
  ['with anonymous chat off', { roster: { settings: {} } }],
  [
    'where only admins post',
    { roster: { settings: { anonymousAllowed: true, onlyAdminsPost: true } } },
  ],
  ['with no alias for an admin to mute', { frame: { alias: undefined } }],
  ['from a seat that is not in the group', { frame: { from: 'stranger' } }],
])('drops one that the server let through %s', async (_, circumstances) => {
  expect(await read(circumstances)).toBeUndefined();
});
