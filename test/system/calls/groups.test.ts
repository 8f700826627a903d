import { budgetFor } from '@waxwing/client/calls/budget';
import { groupChat } from '@waxwing/client/groups/shelves';
import { MINUTE_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { allSee, makeGroup, seatOf } from '../../support/groups';
import {
  allAre,
  bannerOf,
  callLinesIn,
  callOf,
  endsAs,
  meshed,
  pickUp,
  startCallTests,
  staysSilent,
  watchStatuses,
  type Talker,
} from './setup';

const { contacts, family } = await startCallTests();

/** As a modified app would, which pays no heed to the roster. */
function ignoreRoster({ tap }: Talker) {
  tap.alter = (frame) => (frame.type === 'event' ? [] : frame);
}

test('a small group rings, members come and go, and the call ends with the last but one', async () => {
  const { ana, ben, cleo, id, call } = await family();
  await call(ana);
  await allAre('incoming', cleo);
  expect(callOf(cleo)?.from).toBe(await seatOf(ana, id));
  await cleo.messenger.calls.decline();
  await pickUp(ben);
  await meshed(ana, ben);

  await (await bannerOf(cleo, id)).join();
  await meshed(ana, ben, cleo);
  ana.messenger.calls.hangUp();
  await meshed(ben, cleo);
  ben.messenger.calls.hangUp();
  await endsAs('completed', cleo);
  await expect.poll(() => callLinesIn(ana, id)).toMatchObject([{ outgoing: true, missed: false }]);
  expect(await ana.messenger.calls.liveIn(id)).toBeUndefined();
});

test('a group call is missed only by those who never picked up', async () => {
  const { ana, ben, cleo, id, call } = await family();
  await call(ana);
  await pickUp(ben);
  await allAre('incoming', cleo);
  ben.messenger.calls.hangUp();
  await endsAs('missed', cleo);
  await expect.poll(() => callLinesIn(cleo, id)).toMatchObject([{ missed: true }]);
  await expect.poll(() => callLinesIn(ben, id)).toMatchObject([{ missed: false }]);
});

test('the loudest voice is marked', async () => {
  const { ana, ben, cleo, id, gather } = await family();
  await gather();
  expect(callOf(ana)?.speaking).toBeUndefined();
  [ben.media.loudness, cleo.media.loudness] = [0.05, 0.2];
  await expect.poll(() => callOf(ana)?.speaking).toBe(await seatOf(cleo, id));
  await cleo.messenger.calls.setMicrophone(false);
  await expect.poll(() => callOf(ana)?.speaking).toBe(await seatOf(ben, id));
});

test('a group of ten rings nobody, seats nine, and refuses the tenth until one leaves', async () => {
  const [owner, tenth, ...others] = await contacts(
    'A',
    'B',
    'C',
    'D',
    'E',
    'F',
    'G',
    'H',
    'I',
    'J',
  );
  const id = await makeGroup(owner, [tenth, ...others]);
  const shown = watchStatuses(tenth);
  await owner.messenger.calls.start(groupChat(id), 'video');
  await Promise.all(others.map(async (other) => (await bannerOf(other, id)).join()));
  await meshed(owner, ...others);
  await expect
    .poll(() => owner.media.peers.map(({ budget }) => budget))
    .toEqual(Array(8).fill(budgetFor(9)));
  expect([...shown]).toEqual([]);

  const banner = await bannerOf(tenth, id);
  expect(await banner.size()).toBe(9);
  await expect(banner.join()).rejects.toMatchObject({ code: 'CALL_FULL' });
  expect(tenth.media.capturing).toBeUndefined();

  owner.messenger.calls.hangUp();
  await expect.poll(banner.size).toBe(8);
  await banner.join();
  await meshed(tenth, ...others);
});

test('a muted member cannot start a call, and only listens in one', async () => {
  const { ana, ben, id, call } = await family();
  await ana.messenger.groups.mute(id, await seatOf(ben, id), 10 * MINUTE_MS);
  await expect.poll(async () => (await ben.messenger.groups.get(id))?.mutedUntil).toBeDefined();
  await expect(call(ben)).rejects.toMatchObject({ code: 'MUTED' });

  await call(ana);
  await pickUp(ben);
  await meshed(ana, ben);
  expect(ben.media.capturing).toEqual({ microphone: false });
  expect(ben.media.peerTo(ana.media)?.audible).toBe(true);
  await expect(ben.messenger.calls.setMicrophone(true)).rejects.toMatchObject({ code: 'MUTED' });

  await ana.messenger.groups.unmute(id, await seatOf(ben, id));
  await expect.poll(() => callOf(ben)?.mutedUntil).toBeUndefined();
  expect(ben.media.capturing).toEqual({ microphone: false });
  await ben.messenger.calls.setMicrophone(true);
  await expect.poll(() => callOf(ana)?.others).toMatchObject([{ microphone: true }]);
});

test('a mute and a removal hold mid-call against an app that ignores them', async () => {
  const { ana, ben, cleo, id, gather } = await family();
  const seat = await seatOf(ben, id);
  await gather();
  const banner = await bannerOf(ben, id);
  ignoreRoster(ben);

  await ana.messenger.groups.mute(id, seat, 10 * MINUTE_MS);
  await expect.poll(() => cleo.media.peerTo(ben.media)?.audible).toBe(false);
  expect(callOf(cleo)?.others).toContainEqual({ member: seat, connected: true, microphone: false });
  expect(ben.media.capturing?.microphone).toBe(true);

  await ana.messenger.groups.remove(id, [seat]);
  await meshed(ana, cleo);
  expect(cleo.media.peerTo(ben.media)).toBeUndefined();
  ben.network.dropSockets();
  await endsAs('removed', ben);
  await expect(banner.join()).rejects.toMatchObject({ code: 'NOT_A_MEMBER' });
});

test('dissolving the group ends its call', async () => {
  const { ana, ben, cleo, id, gather } = await family();
  await gather();
  await ana.messenger.groups.dissolve(id);
  await allAre('ended', ana, ben, cleo);
});

test('a group does not ring someone who has muted it', async () => {
  const { ana, ben, cleo, id, call } = await family();
  await cleo.messenger.conversations.mute(groupChat(id), cleo.messenger.now() + 10 * MINUTE_MS);
  await call(ana);
  await allAre('incoming', ben);
  await staysSilent(cleo, id);
});

test('someone who joins a group during its call is offered a place in it', async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  const id = await makeGroup(ana, [ben]);
  await ana.messenger.calls.start(groupChat(id), 'voice');
  await pickUp(ben);
  await meshed(ana, ben);

  await ana.messenger.groups.add(id, [cleo.userId]);
  await allSee([cleo], id, { state: 'active' });
  await staysSilent(cleo, id);
  await (await bannerOf(cleo, id)).join();
  await meshed(ana, ben, cleo);
});

test('a rung member who accepts late meets those who are in the call by then', async () => {
  const { ana, ben, cleo, call } = await family();
  await call(ana);
  await allAre('incoming', cleo);
  await pickUp(ben);
  await meshed(ana, ben);
  await pickUp(cleo);
  await meshed(ana, ben, cleo);
});

test("under protection a call shows a member nothing of another's account or device", async () => {
  const { ana, ben, cleo, id, call } = await family();
  await ana.messenger.groups.changeSettings(id, { protection: true });
  await allSee([ben, cleo], id, { protection: true });
  cleo.tap.reset();
  await call(ben);
  await pickUp(cleo);
  await meshed(ben, cleo);
  ben.messenger.calls.hangUp();
  await expect.poll(() => callLinesIn(cleo, id)).toHaveLength(1);

  expect(cleo.tap.heard).toContain(await seatOf(ben, id));
  for (const secret of [ben.userId, ben.deviceId, ben.publicId]) {
    expect(cleo.tap.heard).not.toContain(secret);
  }
});
