import { primitives } from '@waxwing/api/primitives';
import { oneUseKeysOf } from '@waxwing/client/groups/shelves';
import { queueOf } from '@waxwing/client/messaging/queue';
import { followKeyPath, sealGroupKey, stepKey, stepSalt } from '@waxwing/crypto/groups/group-key';
import { openPost } from '@waxwing/crypto/groups/post';
import { generateSeatKeys, signSealingKey, sponsorSeat } from '@waxwing/crypto/groups/seat';
import { loadKeys } from '@waxwing/crypto/stored-keys';
import { toBase64 } from '@waxwing/shared/bytes';
import { readLog, writeEntry } from '@waxwing/shared/groups/endpoints';
import { MEMBER_ENTRY_RATE } from '@waxwing/shared/groups/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { allSee, makeGroup, post, seatOf, settled, textsIn } from '../../support/groups';
import { codeOf, modifiedApp, startGroupTests, storeOf } from './setup';

const { cast, logOf } = await startGroupTests('Ana', 'Ben', 'Mallory', 'Nina');
const [ana, ben, mallory, nina] = cast;
const { groups } = ana.messenger;
let groupId, app;

beforeEach(async () => {
  groupId = await makeGroup(ana, [ben, mallory]);
  const { id } = await post(ana, groupId, 'first');
  for (const person of [ben, mallory]) await settled(person, groupId, id);
  app = await modifiedApp(mallory, groupId);
});

const random = (bytes) => toBase64(primitives.randomBytes(bytes));
const write = (entry, more) => codeOf(mallory.api.call(writeEntry, { groupId, entry, ...more }));
const offersBy = ({ tap }) => tap.asked.map(({ body }) => body).filter((body) => body?.seals);

/** Which of these keys open the post that Ben was sent with this id. */
async function keysThatOpen(id, groupKeys) {
  await settled(ben, groupId, id);
  const frame = ben.tap.frames.find((heard) => heard.id === id);
  const [author] = await (await modifiedApp(ben, groupId)).seats.find([frame.from]);
  const place = { groupId, keyId: frame.post.keyId, postId: id };
  const tries = groupKeys.map((groupKey) =>
    openPost(primitives, { ...place, groupKey }, author, frame),
  );
  return (await Promise.allSettled(tries)).map(({ status }) => status === 'fulfilled');
}

/** Whether any of these seals gives Mallory the key that is now in force. */
async function anySealServesMallory(seals) {
  const { roster } = await modifiedApp(ana, groupId);
  const tries = seals.flatMap(([seatId, seal]) =>
    app.keys.sealing.map((held) =>
      followKeyPath(primitives, roster, { seatId, sealing: loadKeys(held) }, { seal, salts: [] }),
    ),
  );
  return (await Promise.all(tries)).some(Boolean);
}

/** Has the server hand Ben each forgery, in place of a real row of the group's stream. */
async function slipToBen(...forgeries) {
  ben.tap.alter = (frame) => {
    const { type, stream, seq, sentAt } = frame;
    const forged = type === 'envelope' && stream === groupId && forgeries.shift();
    return forged ? { ...forged, stream, seq, sentAt } : frame;
  };
  for (let carriers = forgeries.length; carriers > 0; carriers--)
    await post(ana, groupId, 'carrier');
  await settled(ben, groupId, (await post(ana, groupId, 'last')).id);
}

describe('a modified app', () => {
  it('cannot open later posts once removed, given their ciphertexts and every seal', async () => {
    await groups.remove(groupId, [app.seat.id]);
    const { id } = await post(ana, groupId, 'later');
    const { groupKey } = await modifiedApp(ana, groupId);
    const [{ entry, seals }] = offersBy(ana).slice(-1);
    const guess = await stepKey(
      primitives,
      app.groupKey,
      await stepSalt(primitives, entry.previous, []),
    );

    expect(await keysThatOpen(id, [app.groupKey, guess, groupKey])).toEqual([false, false, true]);
    expect(await anySealServesMallory(seals)).toBe(false);
  });

  it('cannot open earlier posts as a newcomer, nor fetch their key', async () => {
    const { id } = await post(ana, groupId, 'earlier');
    await groups.add(groupId, [nina.userId]);
    await allSee([nina], groupId, { state: 'active' });
    const { groupKey } = await modifiedApp(nina, groupId);
    expect(await keysThatOpen(id, [groupKey, app.groupKey])).toEqual([false, true]);

    const data = { groupId, index: app.roster.key.index };
    nina.tap.sendAsPhone({ type: 'request', id, name: 'group.key', data });
    await expect.poll(() => nina.tap.frames).toContainEqual({ type: 'reply', id, data: {} });
  });

  it('cannot read the log past its own removal', async () => {
    await groups.remove(groupId, [app.seat.id]);
    await groups.changeSettings(groupId, { name: 'Without Mallory' });
    const { entries } = await mallory.api.call(readLog, { groupId, from: 0 });
    expect(entries.at(-1).entry.change.type).toBe('remove');
  });

  it("cannot pass off keys to a contact as those of the contact's own devices", async () => {
    const keys = { ...app.keys, links: app.keys.signing };
    const postKeys = { ...app.keys.signing[0], postId: randomUUID(), madeAt: 0 };
    const conversation = { kind: 'direct', id: ana.userId };
    const planted = [
      { type: 'seatKeys', groupId, keys },
      { type: 'oneUseKeys', groupId, keys: postKeys },
    ];
    const store = await storeOf(mallory);
    await mallory.restart(() =>
      store.write((tx) => {
        for (const [position, content] of planted.entries()) {
          const item = { id: randomUUID(), kind: 'msg', conversation, content };
          tx.put(queueOf(ana.userId), { ...item, position, failures: 0 });
        }
      }),
    );
    await mallory.messenger.messages.sendText(conversation, 'behind them');
    await expect.poll(() => textsIn(ana, mallory.userId)).toEqual(['behind them']);

    expect((await modifiedApp(ana, groupId)).keys.links).toEqual([]);
    expect(await (await storeOf(ana)).list(oneUseKeysOf(groupId))).toEqual([]);
  });

  it('cannot post as another member', async () => {
    const seatId = await seatOf(ana, groupId);
    const frame = await app.sealText('I, Ana, resign', { seatId, keys: app.signing });
    expect(await app.send({ ...frame, from: seatId })).toMatchObject({ code: 'BAD_FRAME' });
    expect(await app.send(frame)).toMatchObject({ type: 'ack' });
    await app.send(await app.sealText('as myself'));
    await expect.poll(() => textsIn(ben, groupId)).toEqual(['first', 'as myself']);
  });

  it('cannot act as an admin, or wipe by an envelope', async () => {
    const removal = { type: 'remove', seatIds: [await seatOf(ben, groupId)] };
    expect(await write(await app.signEntry(removal))).toBe('ADMINS_ONLY');
    expect(await write(await app.signEntry(removal, await seatOf(ana, groupId)))).toBe('BAD_ENTRY');
    expect(await write(await app.signEntry({ type: 'vacate' }))).toBe('BAD_ENTRY');
    const wipe = { ...(await app.sealText('gone')), kind: 'wipe' };
    expect(await app.send(wipe)).toMatchObject({ code: 'BAD_FRAME' });
  });

  it('cannot say anything while muted by calling it an unsend', async () => {
    const { id: target } = await post(mallory, groupId, 'polite');
    await groups.mute(groupId, app.seat.id, DAY_MS);
    const sendAsUnsend = async (content) =>
      app.send(await app.seal(content, { amendment: 'unsend' }));

    for (const type of ['edit', 'text']) {
      expect(await sendAsUnsend({ type, target, body: 'rude' })).toMatchObject({ type: 'ack' });
    }
    const bulky = { type: 'unsend', target, ballast: 'x'.repeat(200) };
    expect(await sendAsUnsend(bulky)).toMatchObject({ code: 'BAD_FRAME' });
    await settled(ben, groupId, (await post(ana, groupId, 'last')).id);
    expect(await textsIn(ben, groupId)).toEqual(['first', 'polite', 'last']);
  });

  it('cannot silence the group with a key that nobody can open', async () => {
    const entry = await app.signEntry({ type: 'rekey', commitment: random(32), newcomers: [] });
    const seals = (await app.seats.all()).map(({ id }) => [id, random(80)]);
    expect(await write(entry, { seals })).toBe('accepted');
    await post(ana, groupId, 'still here');
    await expect.poll(() => textsIn(ben, groupId)).toEqual(['first', 'still here']);
  });

  it('cannot flood the log, and repeating an entry adds nothing', async () => {
    ana.goOffline();
    ben.goOffline();
    const answers = [];
    for (
      let turn = 0;
      turn <= MEMBER_ENTRY_RATE.count && !answers.includes('RATE_LIMITED');
      turn++
    ) {
      const { roster, seat, signEntry, groupKey, keys } = await modifiedApp(mallory, groupId);
      const sealingKey = await signSealingKey(primitives, groupId, {
        signing: app.signing,
        sealing: loadKeys(keys.sealing.at(-1)),
      });
      const seal = await sealGroupKey(primitives, { groupId, groupKey }, seat, sealingKey);
      const entry = await signEntry({
        type: 'rekey',
        commitment: roster.key.commitment,
        newcomers: [],
      });
      answers.push(await write(entry, { seals: [[seat.id, seal]] }), await write(entry));
      await post(mallory, groupId, 'again');
    }
    expect(answers.at(-1)).toBe('RATE_LIMITED');
    const rekeys = (await logOf(groupId)).filter((type) => type === 'rekey');
    expect(['accept', ...rekeys]).toHaveLength(MEMBER_ENTRY_RATE.count);
  });
});

describe('a dishonest server', () => {
  it('gets no key for a seat that it invents', async () => {
    await groups.links.create(groupId);
    const [{ key: link }] = await groups.links.list(groupId);
    const seatKeys = await generateSeatKeys(primitives);
    const sponsors = [
      { voucher: { link }, keys: seatKeys.signing },
      { voucher: { link: toBase64(seatKeys.signing.publicKey) }, keys: seatKeys.signing },
      { voucher: { seat: app.seat.id }, keys: app.signing },
    ];
    const invented = await Promise.all(
      sponsors.map((by) => sponsorSeat(primitives, groupId, by, seatKeys)),
    );
    const body = { newcomers: invented.map(({ newcomer }) => newcomer) };
    ana.tap.reset();
    ana.tap.answer = async ({ path }, honestly) =>
      path.endsWith('/waiting') ? { status: 200, body } : honestly();

    const data = { groupId, chore: 'admit', index: 0 };
    ana.tap.sendAsServer([{ type: 'notice', name: 'group.chore', data }]);
    await expect.poll(() => ana.tap.heard).toContain(body.newcomers[0].signingKey);
    await groups.remove(groupId, [await seatOf(ben, groupId)]);

    const sealedTo = offersBy(ana).flatMap(({ seals }) => seals.map(([seatId]) => seatId));
    expect(sealedTo.sort()).toEqual([await seatOf(ana, groupId), app.seat.id].sort());
  });

  it("gets no key by swapping a member's sealing key, and that member recovers", async () => {
    await groups.add(groupId, [nina.userId]);
    await allSee([nina], groupId, { state: 'active' });
    // After this rekey, Ana remembers having checked Ben's real key.
    await groups.remove(groupId, [await seatOf(nina, groupId)]);
    const bensSeat = await seatOf(ben, groupId);
    const sealingKey = await signSealingKey(
      primitives,
      groupId,
      await generateSeatKeys(primitives),
    );
    ana.tap.answer = async (_, honestly) => {
      const answer = await honestly();
      const entry = answer.body.keys?.find(({ seatId }) => seatId === bensSeat);
      if (entry) entry.sealingKey = sealingKey;
      return answer;
    };
    await groups.remove(groupId, [app.seat.id]);

    expect(offersBy(ana).at(-1).seals).toEqual([[await seatOf(ana, groupId), expect.any(String)]]);
    await post(ben, groupId, 'recovered');
    await expect.poll(() => textsIn(ana, groupId)).toEqual(['first', 'recovered']);
  });

  it('cannot pass a removed member the seal from a rekey that it refused', async () => {
    await groups.add(groupId, [nina.userId]);
    await allSee([nina], groupId, { state: 'active' });
    await groups.appointAdmin(groupId, await seatOf(ben, groupId));
    ana.tap.reset();
    ana.tap.answer = async ({ body }, honestly) => {
      if (body?.seals && offersBy(ana).length === 1) {
        await allSee([ben], groupId, { memberCount: 3, myRole: 'admin' });
        const admin = await modifiedApp(ben, groupId);
        const entry = await admin.signEntry({ type: 'remove', seatIds: [app.seat.id] });
        await ben.api.call(writeEntry, { groupId, entry });
      }
      return honestly();
    };
    await groups.remove(groupId, [await seatOf(nina, groupId)]);

    const [refused, landed] = offersBy(ana);
    expect([refused.seals.length, landed.seals.length]).toEqual([3, 2]);
    expect(await anySealServesMallory(refused.seals)).toBe(false);
  });

  it('cannot take a member back to before a removal, by saying that the group is gone', async () => {
    await groups.remove(groupId, [app.seat.id]);
    await allSee([ben], groupId, { state: 'active', memberCount: 2 });
    ben.tap.reset();
    ben.tap.answer = async ({ path }, honestly) =>
      path === '/groups' ? { status: 200, body: { memberships: [] } } : honestly();
    await ben.restart();
    await allSee([ben], groupId, { state: 'dissolved' });

    ben.tap.reset();
    await ben.restart(() => post(ana, groupId, 'back again'));

    await allSee([ben], groupId, { state: 'active', memberCount: 2 });
    expect(ben.tap.asked.filter(({ path }) => path.includes('/checkpoint'))).toEqual([]);
  });

  it('cannot make a member take an entry that its author had no right to', async () => {
    const entries = [
      await app.signEntry({ type: 'wipe' }),
      await app.signEntry({ type: 'dissolve' }, await seatOf(ana, groupId)),
    ];
    const place = { index: app.roster.index + 1, at: app.roster.at + DAY_MS, profiles: {} };
    await slipToBen(
      ...entries.map((entry) => ({
        type: 'event',
        name: 'group.entry',
        data: { ...place, entry },
      })),
    );
    expect(await textsIn(ben, groupId)).toEqual(['first', 'last']);
  });

  it('cannot replay a post, credit it to another, or let a muted member through', async () => {
    const first = ben.tap.frames.find(
      ({ type, stream }) => type === 'envelope' && stream === groupId,
    );
    const forced = await app.sealText('forced');
    const anonymous = await app.sealText('masked', { keys: app.signing });
    await groups.mute(groupId, app.seat.id, DAY_MS);
    await slipToBen(
      first,
      { ...first, id: randomUUID() },
      { ...forced, from: first.from },
      { ...forced, from: app.seat.id },
      { ...anonymous, alias: 7 },
    );
    expect(await textsIn(ben, groupId)).toEqual(['first', 'last']);
  });
});
