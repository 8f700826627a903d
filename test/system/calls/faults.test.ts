import { createHmac } from 'node:crypto';
import { budgetFor, VIDEO_PAUSE_MS } from '@waxwing/client/calls/budget';
import { REDIAL_EVERY_MS } from '@waxwing/client/calls/dialler';
import { CONNECT_TIMEOUT_MS } from '@waxwing/client/calls/phase';
import { PLACE_KEPT_MS } from '@waxwing/shared/calls/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import {
  allAre,
  callOf,
  dial,
  endsAs,
  pickUp,
  startCallTests,
  talk,
  TURN_SECRET,
  type Talker,
} from './setup';

const CREDENTIAL_SECONDS = 20;

const { server, contacts } = await startCallTests({
  TURN_CREDENTIAL_SECONDS: String(CREDENTIAL_SECONDS),
});

function loginOf({ media }: Talker) {
  const { username = '', credential } = media.peers[0]?.servers[0] ?? {};
  const [expiry, name] = username.split(':');
  return { username, credential, name, expiresAt: Number(expiry) * SECOND_MS };
}

/** It gets no chance to say goodbye. */
function cutOff(person: Talker) {
  person.goOffline();
  person.media.breakPaths();
}

test('a call reconnects when either network changes, and catches up on what it missed', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  for (const [mover, other] of [
    [ana, ben],
    [ben, ana],
  ] as const) {
    cutOff(mover);
    await allAre('reconnecting', ana, ben);
    await other.messenger.calls.setMicrophone(false);
    mover.goOnline();
    await allAre('connected', ana, ben);
    await expect.poll(() => callOf(mover)?.others).toMatchObject([{ microphone: false }]);
  }
});

test("a call outlives its relay's credentials, and reconnects with new ones", async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  const first = loginOf(ana);
  await server.skip(CREDENTIAL_SECONDS * SECOND_MS);
  expect(first.expiresAt).toBeLessThan(server.clock());

  ana.media.breakPaths();
  await allAre('reconnecting', ana);
  await allAre('connected', ana, ben);
  const second = loginOf(ana);
  expect(second.expiresAt).toBeGreaterThan(first.expiresAt);
  expect(second.credential).toBe(
    createHmac('sha1', TURN_SECRET).update(second.username).digest('base64'),
  );
  expect(second.name).toBe(first.name);
});

test('a phone keeps its place for as long as it says that it is there', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  for (let round = 0; round < 2; round++) {
    await server.skip(PLACE_KEPT_MS * 0.6);
    for (const { tap, network } of [ana, ben]) {
      tap.reset();
      network.dropSockets();
    }
    for (const { tap } of [ana, ben]) await expect.poll(() => tap.heard).toContain('"legs"');
  }
  const live = await ana.messenger.calls.liveIn(ben.userId);
  expect(live && (await ana.messenger.calls.sizeOf(live))).toBe(2);
});

test('the relay sees a new name for each person in each call', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  const names = [loginOf(ana).name, loginOf(ben).name];
  ana.messenger.calls.hangUp();
  await endsAs('completed', ben);
  await talk(ana, ben);
  expect(new Set([...names, loginOf(ana).name, loginOf(ben).name]).size).toBe(4);
});

test('a lost offer is made again', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  ana.tap.alter = (frame) => (frame.type === 'notice' && frame.name === 'call.signal' ? [] : frame);
  await dial(ana, ben);
  await pickUp(ben);
  await expect.poll(() => ana.tap.heard).toContain('call.signal');
  await ben.messenger.calls.refresh();
  expect(ana.media.peers).toEqual([]);

  ana.tap.reset();
  ben.skewClock(REDIAL_EVERY_MS);
  await allAre('connected', ana, ben);
});

test('when the other app is killed, the call ends in bounded time with a reason', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  cutOff(ben);
  await ben.client.close();
  await allAre('reconnecting', ana);
  ana.skewClock(CONNECT_TIMEOUT_MS);
  await endsAs('lost', ana);
  expect(ana.media.capturing).toBeUndefined();
});

test('a killed app gives up its place as soon as it starts again', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  cutOff(ben);
  await ben.restart(() => ben.goOnline());
  await endsAs('lost', ana);
  await talk(ben, ana);
});

test('when both apps die, the server ends the call and neither stays busy', async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  await talk(ana, ben);
  [ana, ben].forEach(cutOff);
  await server.skip(PLACE_KEPT_MS);
  await dial(cleo, ana);
  expect(callOf(cleo)?.phase.status).toBe('ringing');
});

test('an unreachable relay ends the call with that reason on both sides', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  ana.media.reachesRelay = false;
  await dial(ana, ben);
  await pickUp(ben);
  await endsAs('noRelay', ana, ben);
});

test('on a starved uplink video gives way, the voice goes on, and video is tried again', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben, 'video');
  const budget = () => ana.media.peers[0]?.budget;
  const healthy = budgetFor(2);
  await expect.poll(budget).toEqual(healthy);

  ana.media.uplinkBitsPerSecond = 45_000;
  await expect.poll(() => callOf(ana)?.videoPaused).toBe(true);
  expect(budget()).toEqual({ audioBitsPerSecond: healthy.audioBitsPerSecond });
  await expect
    .poll(() => callOf(ben)?.others)
    .toMatchObject([{ microphone: true, picture: undefined }]);

  ana.media.uplinkBitsPerSecond = 900_000;
  ana.skewClock(VIDEO_PAUSE_MS);
  await expect.poll(budget).toEqual(healthy);
  await expect.poll(() => callOf(ben)?.others[0]?.picture).toBeDefined();
});
