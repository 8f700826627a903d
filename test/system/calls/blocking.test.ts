import { callLogged } from '@waxwing/shared/calls/events';
import { describe, expect, test } from 'vitest';
import { allSee, seatOf } from '../../support/groups';
import {
  allAre,
  bannerOf,
  callLinesIn,
  callOf,
  meshed,
  pickUp,
  startCallTests,
  staysSilent,
  type Talker,
} from './setup';

const { family } = await startCallTests();

async function familyWith(protection: boolean) {
  const cast = await family();
  if (protection) await cast.ana.messenger.groups.changeSettings(cast.id, { protection });
  await allSee([cast.ben, cast.cleo], cast.id, { protection });
  return cast;
}

const seenBy = (viewer: Talker, seat: string) =>
  callOf(viewer)?.others.find(({ member }) => member === seat);

async function nothingPasses(blocker: Talker, blocked: Talker) {
  const peer = () => blocker.media.peerTo(blocked.media);
  await expect.poll(() => [peer()?.audible, peer()?.budget]).toEqual([false, {}]);
}

describe.each([false, true])('in a group whose protection is %s', (protection) => {
  test('a blocked member does not ring the blocker, and cannot tell', async () => {
    const { ana, ben, cleo, id, call } = await familyWith(protection);
    await ben.messenger.contacts.block(ana.userId);
    await call(ana);
    await allAre('incoming', cleo);
    await staysSilent(ben, id);

    ana.messenger.calls.hangUp();
    await expect.poll(() => callLinesIn(ana, id)).toHaveLength(1);
    const logged = ana.tap.frames.findLast(
      (frame) => 'name' in frame && frame.name === 'call.logged',
    );
    const { ending } = callLogged.data.parse(logged && 'data' in logged && logged.data);
    const seats = [await seatOf(ben, id), await seatOf(cleo, id)];
    expect(ending?.missedBy.sort()).toEqual(seats.sort());
  });

  test('in a call the two neither see nor hear each other, and the others notice nothing', async () => {
    const { ana, ben, cleo, id, call } = await familyWith(protection);
    const [anaSeat, benSeat] = [await seatOf(ana, id), await seatOf(ben, id)];
    await ben.messenger.contacts.block(ana.userId);
    ana.tap.reset();
    await call(cleo);
    await pickUp(ana, ben);
    await meshed(ana, ben, cleo);

    await nothingPasses(ben, ana);
    const silent = { connected: true, microphone: false };
    expect(seenBy(ben, anaSeat)).toEqual({ ...silent, member: anaSeat, blocked: true });
    await expect.poll(() => seenBy(ana, benSeat)).toEqual({ ...silent, member: benSeat });
    await expect.poll(() => seenBy(cleo, benSeat)?.picture).toBeDefined();
    expect(ana.tap.heard).not.toContain('blocked');

    const whileBlocked = ben.media.peerTo(ana.media)?.budget;
    await ben.messenger.calls.setMicrophone(false);
    await ben.messenger.calls.setCamera(undefined);
    expect(ben.media.peerTo(cleo.media)?.budget).toEqual(whileBlocked);
  });

  test('a block made during the call holds at once, and so does lifting it', async () => {
    const { ana, ben, id, gather } = await familyWith(protection);
    await gather();
    await ben.messenger.contacts.block(ana.userId);
    await nothingPasses(ben, ana);
    await ben.messenger.contacts.unblock(ana.userId);
    const benSeat = await seatOf(ben, id);
    await expect.poll(() => ben.media.peerTo(ana.media)?.audible).toBe(true);
    await expect.poll(() => seenBy(ana, benSeat)?.microphone).toBe(true);
  });
});

test("blocking a stranger's ID holds in an open group, and finds no seat in a protected one", async () => {
  const open = await familyWith(false);
  await open.ben.messenger.contacts.block(open.cleo.userId);
  await open.call(open.cleo);
  await staysSilent(open.ben, open.id);
  await (await bannerOf(open.ben, open.id)).join();
  await nothingPasses(open.ben, open.cleo);

  const { ben, cleo, call } = await familyWith(true);
  await ben.messenger.contacts.block(cleo.userId);
  ben.tap.reset();
  await call(cleo);
  await pickUp(ben);
  await meshed(ben, cleo);
  expect(ben.tap.heard).not.toContain('"blocked":');
});
