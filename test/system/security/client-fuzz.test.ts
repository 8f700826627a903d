import { randomUUID } from 'node:crypto';
import { routeContext } from '@waxwing/client/direct/payload';
import { groupChat } from '@waxwing/client/groups/shelves';
import { encode } from '@waxwing/crypto/encoding';
import { sealPost } from '@waxwing/crypto/groups/post';
import { sealLetter } from '@waxwing/crypto/letter';
import { nodePrimitives } from '@waxwing/dev/stand-ins/node-parts';
import { fromBase64, toBase64, toUtf8 } from '@waxwing/shared/bytes';
import { MAX_NESTING } from '@waxwing/shared/fields';
import { MAX_CONTENT_VALUES } from '@waxwing/shared/messages/limits';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeGroup } from '../../support/groups';
import { chatWith } from '../../support/people';
import { sideOf } from '../conversations/setup';
import { modifiedApp, startGroupTests } from '../groups/setup';
import { mutationsOf } from './mutations';
import { junk } from './world';

const { cast } = await startGroupTests('Ana', 'Ben');
const [ana, ben] = cast;
const groupId = await makeGroup(ana, [ben]);
const { roster, seat, signing, groupKey } = await modifiedApp(ana, groupId);
const headOf = async ({ userId }) => fromBase64((await ana.messenger.devices.known(userId)).head);
const heads = { fromList: await headOf(ana), toList: await headOf(ben) };

const asBytes = (content) => toUtf8(JSON.stringify(content));
const nested = (depth) => toUtf8(`{"type":"poll","in":${'['.repeat(depth)}${']'.repeat(depth)}}`);
const noise = fc.sample(fc.uint8Array({ maxLength: 200, size: 'max' }), { seed: 1, numRuns: 20 });

async function letterOf(plaintext) {
  const route = { id: randomUUID(), kind: 'msg', to: ben.deviceId };
  const sealing = {
    signingKeys: ana.identity.keys.signing,
    recipientKey: ben.identity.keys.agreement.publicKey,
    context: routeContext({ ...route, from: ana.userId, fromDevice: ana.deviceId }),
  };
  const ciphertext = toBase64(await sealLetter(nodePrimitives, sealing, plaintext));
  return { type: 'envelope', ...route, ciphertext, nonce: '' };
}

async function postOf(content) {
  const place = { groupId, keyId: roster.key.id, postId: randomUUID(), groupKey };
  const sealed = await sealPost(nodePrimitives, place, { seatId: seat.id, keys: signing }, content);
  const post = { keyId: place.keyId };
  return { type: 'envelope', kind: 'msg', id: place.postId, to: groupId, post, ...sealed };
}

const CHATS = {
  direct: {
    atAna: sideOf(ana, chatWith(ben)),
    atBen: sideOf(ben, chatWith(ana)),
    seal: (content) => letterOf(encode({ to: ben.userId, ...heads, body: { content } })),
  },
  group: {
    atAna: sideOf(ana, groupChat(groupId)),
    atBen: sideOf(ben, groupChat(groupId)),
    seal: postOf,
  },
};

/** Sends the envelopes, and then an honest message that must get through behind them. */
async function outlasts({ atAna, atBen }, envelopes) {
  for (const some of chunk(envelopes, 100)) ana.tap.sendAsPhone(some);
  await atBen.has(await atAna.say('Still here'));
  const delivered = ben.tap.frames.map(({ id }) => id);
  expect(delivered).toEqual(expect.arrayContaining(envelopes.map(({ id }) => id)));
}

/** Content of every type but a wipe, aimed at a message of Ben's and at his copy of the chat. */
function contentsAbout(chat, target) {
  const attachment = { key: junk(32), digest: junk(32), partCount: 1 };
  const keys = { publicKey: junk(32), privateKey: junk(32) };
  const mentions = [{ seatId: target, name: 'Ben' }];
  const upTo = 2 * Date.now();
  return [
    { type: 'text', body: '@Ben', mentions, replyTo: target, lifetimeMs: 1 },
    { type: 'image', attachment, width: 1, height: 1, placeholder: '' },
    { type: 'voice', attachment, durationMs: 1, waveform: Array(40).fill(1) },
    { type: 'edit', target, body: 'Forged' },
    { type: 'unsend', target },
    { type: 'reaction', target, emoji: '👍' },
    { type: 'receipt', status: 'read', ids: [target] },
    { type: 'lifetime', lifetimeMs: 0 },
    { type: 'gift', giftItemId: 'crown' },
    { type: 'groupInvitation', groupId, signing: keys, sealing: keys },
    { type: 'seatKeys', groupId, keys: { signing: [], sealing: [], links: [] } },
    { type: 'device-names', names: [{ id: ben.deviceId, name: 'Forged' }] },
    { type: 'chat-muted', chat, mutedUntil: upTo },
    { type: 'chat-pinned', chat, pinned: true },
    { type: 'chat-read', chat, news: { upTo } },
    { type: 'chat-cleared', chat, news: { upTo } },
    { type: 'message-deleted', chat, news: { id: target, sentAt: 1 } },
    { type: 'bag-won', chat, news: { bagId: target, state: 'open', remainingShares: 1 } },
  ];
}

test.each(['direct', 'group'])(
  'in a %s chat, no content blocks the inbox or does what only its reader may',
  async (kind) => {
    const { atBen, seal } = CHATS[kind];
    const target = await atBen.say('Mine');
    const contents = contentsAbout(atBen.chat, target);
    const plaintexts = [...contents, ...contents.flatMap(mutationsOf)].map(asBytes);
    await outlasts(
      CHATS[kind],
      await Promise.all([...plaintexts, ...noise, nested(100_000)].map(seal)),
    );

    await atBen.has(target, { content: { body: 'Mine' } });
    const { mutedUntil, pinned, seenElsewhereUpTo } = await atBen.conversations.get(atBen.chat);
    expect({ mutedUntil, pinned, seenElsewhereUpTo }).toEqual({});
    expect(await ben.messenger.ownDevices.list()).toMatchObject([{ name: undefined }]);
  },
);

test('content is kept up to its limits of size and depth, and dropped past them', async () => {
  const wide = (values) => asBytes({ type: 'poll', in: Array(values - 3).fill(0) });
  const under = [nested(MAX_NESTING - 1), wide(MAX_CONTENT_VALUES)];
  const over = [nested(MAX_NESTING), wide(MAX_CONTENT_VALUES + 1)];
  const posts = await Promise.all([...under, ...over].map(postOf));
  await outlasts(CHATS.group, posts);

  const kept = await Promise.all(posts.map(({ id }) => CHATS.group.atBen.get(id)));
  expect(kept.map(Boolean)).toEqual([true, true, false, false]);
});

test('no payload of a letter blocks the inbox', async () => {
  const id = randomUUID();
  const bodies = [{ unopened: [id] }, { givenUp: id }, { content: asBytes({}), replaces: id }];
  const payloads = bodies.map((body) => ({ to: ben.userId, ...heads, body })).flatMap(mutationsOf);
  const endlessLists = new Uint8Array(50_000).fill(0x81);
  const plaintexts = [...payloads.map(encode), ...noise, endlessLists];
  await outlasts(CHATS.direct, await Promise.all(plaintexts.map(letterOf)));
});

test.each(['direct', 'group'])('in a %s chat, no ciphertext blocks the inbox', async (kind) => {
  const honest = await CHATS[kind].seal(asBytes({}));
  const garbled = noise.map((bytes, index) => ({
    ...honest,
    id: randomUUID(),
    ciphertext: toBase64(Uint8Array.of(1, ...bytes)),
    nonce: index % 2 ? toBase64(bytes.subarray(0, 12)) : honest.nonce,
  }));
  await outlasts(CHATS[kind], garbled);
});

test('no frame, event or notice from the server stops a phone', async () => {
  const id = randomUUID();
  const row = { stream: randomUUID(), seq: 1, sentAt: Date.now() };
  const notice = (name, data) => ({ type: 'notice', name, data });
  const frames = [
    { ...(await postOf(asBytes({}))), ...row, from: seat.id },
    { ...row, type: 'event', name: 'devices.changed', data: { userId: id } },
    { ...row, type: 'gap', expired: true, lostMessages: true },
    { type: 'error', id, code: 'MUTED', until: 1 },
    { type: 'reply', id, data: {} },
    notice('signal', { from: ana.userId, fromDevice: ana.deviceId, ciphertext: junk(99) }),
    notice('group.chore', { groupId, chore: 'admit', index: 1 }),
    notice('call.signal', { callId: id, legId: id, ciphertext: junk(99) }),
    notice('call.changed', { id, revision: 1, legs: [] }),
  ];
  ben.tap.sendAsServer([...frames, ...frames.flatMap(mutationsOf)]);
  await outlasts(CHATS.direct, []);
  await outlasts(CHATS.group, []);
});
