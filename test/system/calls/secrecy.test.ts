import { primitives } from '@waxwing/api/primitives';
import { makeCard } from '@waxwing/crypto/calls/signalling';
import { fromBase64 } from '@waxwing/shared/bytes';
import { callView, conversationIdOf } from '@waxwing/shared/calls/session';
import { sealedSignal } from '@waxwing/shared/calls/requests';
import type { ServerFrame } from '@waxwing/shared/relay/frames';
import { randomUUID } from 'node:crypto';
import { CONNECT_TIMEOUT_MS } from '@waxwing/client/calls/phase';
import { expect, test } from 'vitest';
import { makeGroup, seatOf } from '../../support/groups';
import {
  allAre,
  bannerOf,
  callOf,
  dial,
  endsAs,
  meshed,
  pickUp,
  startCallTests,
  talk,
  type Talker,
} from './setup';

const { contacts, family } = await startCallTests();

const noticesTo = ({ tap }: Talker, name: string) =>
  tap.frames.flatMap((frame) => (frame.type === 'notice' && frame.name === name ? frame : []));

async function ask({ tap }: Talker, name: string, data: unknown) {
  const id = randomUUID();
  const answer = () => tap.frames.find((frame: ServerFrame) => 'id' in frame && frame.id === id);
  tap.sendAsPhone({ type: 'request', id, name, data });
  await expect.poll(answer).toBeDefined();
  return answer();
}

test('the server sees no description and no candidate', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  const carried = [ana, ben]
    .flatMap((person) => noticesTo(person, 'call.signal'))
    .map(({ data }) => Buffer.from(fromBase64(sealedSignal.parse(data).ciphertext)).toString());
  expect(carried.length).toBeGreaterThan(1);
  expect(carried.join()).not.toMatch(/fingerprint|candidate/);
});

test.each([
  ['links up with', 'the contact', 1],
  ['ignores', 'the server', 0],
])('a phone %s a leg whose card %s signed', async (_, signer, links) => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await dial(ana, ben);
  const view = callView.parse(noticesTo(ana, 'call.changed')[0]?.data);
  const keys =
    signer === 'the contact' ? ben.identity.keys.signing : await primitives.generateSigningKeys();
  const [legId, member] = [randomUUID(), ben.userId];
  const conversationId = conversationIdOf(ana.userId, { kind: 'direct', id: member });
  const { card } = await makeCard(primitives, keys, { conversationId, member, legId });
  let mostLinks = 0;
  ana.messenger.calls.current.subscribe(
    () =>
      (mostLinks = Math.max(mostLinks, ana.media.peers.length, callOf(ana)?.others.length ?? 0)),
  );

  const data = { ...view, revision: 99, legs: [{ id: legId, member, card }, ...view.legs] };
  ana.tap.sendAsServer([{ type: 'notice', name: 'call.changed', data }]);
  await allAre('connecting', ana);
  await expect.poll(() => mostLinks).toBe(links);
  await ana.messenger.devices.refresh(member);
  ana.skewClock(CONNECT_TIMEOUT_MS);
  await endsAs('lost', ana);
  expect(mostLinks).toBe(links);
});

/** As a lying server would, lists one more leg first in every view that the phone is told of. */
function slipIn({ tap }: Talker, leg: object) {
  tap.alter = (frame) => {
    if (frame.type !== 'notice' || frame.name !== 'call.changed') return frame;
    const view = callView.parse(frame.data);
    return { ...frame, data: { ...view, legs: [leg, ...view.legs] } };
  };
}

async function legSignedBy({ identity }: Talker, conversationId: string, member: string) {
  const legId = randomUUID();
  const bearer = { conversationId, member, legId };
  return {
    id: legId,
    member,
    card: (await makeCard(primitives, identity.keys.signing, bearer)).card,
  };
}

test('the server cannot bring a third account into a direct call', async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  const conversationId = conversationIdOf(ana.userId, { kind: 'direct', id: ben.userId });
  slipIn(ana, await legSignedBy(cleo, conversationId, cleo.userId));
  await talk(ana, ben);
  expect(callOf(ana)?.others).toMatchObject([{ member: ben.userId }]);
});

test("the server cannot take a member's seat in a group's call", async () => {
  const { ana, ben, cleo, id, call } = await family();
  slipIn(ana, await legSignedBy(ben, id, await seatOf(cleo, id)));
  await call(ana);
  await pickUp(ben);
  await allAre('connected', ana);
  expect(callOf(ana)?.others).toMatchObject([{ member: await seatOf(ben, id) }]);
});

test('a seat whose keys its inviter still knows has no place in a call', async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  const id = await makeGroup(ana, [ben]);
  cleo.tap.alter = (frame) => (frame.type === 'pong' ? frame : []);
  await ana.messenger.groups.add(id, [cleo.userId]);
  await ana.messenger.calls.start({ kind: 'group', id }, 'voice');
  await pickUp(ben);
  await meshed(ana, ben);

  const { callId } = await bannerOf(ben, id);
  const leg = await legSignedBy(cleo, id, randomUUID());
  expect(await ask(cleo, 'call.join', { callId, leg })).toMatchObject({ code: 'MEMBER_NOT_READY' });
});

test('signals that the server plays again change nothing', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  const [peer] = ana.media.peers;
  ana.tap.sendAsServer(noticesTo(ana, 'call.signal'));
  await ben.messenger.calls.setMicrophone(false);
  await expect.poll(() => callOf(ana)?.others).toMatchObject([{ microphone: false }]);
  expect(peer).toMatchObject({ closed: false, connected: true });
});

test("knowing a call's id gives an outsider nothing", async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  await talk(ana, ben);
  const { id: callId, legs } = callView.parse(noticesTo(ana, 'call.changed').at(-1)?.data);
  const legId = legs[0]?.id;
  const leg = { id: randomUUID(), card: legs[0]?.card };

  expect(await ask(cleo, 'call.join', { callId, leg })).toMatchObject({ code: 'NOT_A_CONTACT' });
  expect(await ask(cleo, 'call.peek', { callId })).toMatchObject({ data: { size: 0 } });
  for (const name of ['call.stay', 'call.relay', 'call.signal']) {
    expect(await ask(cleo, name, { callId, legId, ciphertext: '' })).toMatchObject({
      code: 'CALL_OVER',
    });
  }
  await ask(cleo, 'call.leave', { callId, legId });
  expect(await ask(ana, 'call.peek', { callId })).toMatchObject({ data: { size: 2 } });
});
