import { randomUUID } from 'node:crypto';
import { groupChat } from '@waxwing/client/groups/shelves';
import { HOUR_MS } from '@waxwing/shared/time';
import { expect, test } from 'vitest';
import { makeGroup } from '../../support/groups';
import { befriend } from '../../support/people';
import { ScriptedMedia } from '../../support/scripted-media';
import { allAre, callOf, dial, endsAs, TURN_SECRET } from '../calls/setup';
import { chatWith, isAsleep, startPushTests } from './setup';

const { server, signUp, pair, lock } = await startPushTests({
  TURN_URLS: 'turn:relay.invalid:3478',
  TURN_SECRET,
});

const withMedia = () => ({ callMedia: new ScriptedMedia() });
const displayOf = ({ phone }) => phone.system.now.call;
const displays = (owner, call) => expect.poll(() => displayOf(owner)).toMatchObject(call);
const isQuiet = (owner) => expect.poll(() => displayOf(owner)).toBeUndefined();

async function ringLockedPhone(kind, { isWakeable = true } = {}) {
  const [ana, ben] = await pair(withMedia);
  await lock(ben);
  ben.phone.isWakeable = isWakeable;
  await dial(ana, ben, kind);
  await expect.poll(() => ben.phone.pushes).toEqual([{ type: 'call', callId: expect.any(String) }]);
  const [push] = ben.phone.pushes;
  return { ana, ben, push, press: (action) => ben.phone.system.press(push.callId, action) };
}

test('a locked phone rings, and is answered, muted and hung up with no screen', async () => {
  const { ana, ben, press } = await ringLockedPhone('video');
  await displays(ben, { stage: 'ringing', title: 'Ana', text: 'Incoming video call' });
  press('accept');
  await allAre('connected', ana, ben);
  press('mute');
  await displays(ben, { stage: 'ongoing', muted: true, video: true });
  expect(ben.phone.system.now.isKeptRunning).toBe(true);

  press('end');
  await allAre('ended', ana);
  await isQuiet(ben);
  await expect.poll(() => isAsleep(ben)).toBe(true);
  await ben.phone.shows();
});

test('Decline tells the caller, and leaves no missed call', async () => {
  const { ana, ben, press } = await ringLockedPhone('voice');
  await displays(ben, { stage: 'ringing' });
  press('end');
  await endsAs('declined', ana);
  await isQuiet(ben);
  await ben.phone.shows();
});

test('a call that is given up stops ringing, and leaves a missed-call notification', async () => {
  const { ana, ben } = await ringLockedPhone('voice');
  await displays(ben, { stage: 'ringing' });
  ana.messenger.calls.hangUp();
  await isQuiet(ben);
  await ben.phone.shows(['Ana', 'Missed voice call']);
  expect(callOf(ben)).toBeUndefined();
});

test('an answer given before the app has heard of the call still takes it', async () => {
  const { ana, ben, push, press } = await ringLockedPhone('voice', { isWakeable: false });
  press('accept');
  ben.phone.push.fire(push);
  await allAre('connected', ana, ben);
});

test('a push that comes after its call has ended takes down what the system put up', async () => {
  const { ana, ben, push } = await ringLockedPhone('video', { isWakeable: false });
  ana.messenger.calls.hangUp();
  await expect.poll(() => ben.phone.pushes.at(-1)).toEqual({ type: 'alert' });
  await ben.phone.system.callDisplay.show({ id: push.callId, stage: 'ringing' });
  ben.phone.push.fire(push);
  await isQuiet(ben);
  await ben.phone.shows(['Ana', 'Missed video call']);
});

test('Accept needs the microphone, does without the camera, and obeys no other call', async () => {
  const { ana, ben, press } = await ringLockedPhone('video');
  await displays(ben, { stage: 'ringing' });
  ben.phone.denied.add('microphone').add('camera');
  press('accept');
  ben.phone.system.press(randomUUID(), 'end');
  await ben.messenger.calls.refresh();
  expect(callOf(ben).phase.status).toBe('incoming');

  ben.phone.denied.delete('microphone');
  press('accept');
  await allAre('connected', ana, ben);
  await displays(ben, { stage: 'ongoing', video: false });
});

test('a contact rings through a muted chat, and unnamed if previews are off', async () => {
  const [ana, ben] = await pair(withMedia);
  const until = server.clock() + HOUR_MS;
  await ben.messenger.conversations.mute(chatWith(ana), until);
  await ben.messenger.news.setPreview('nothing');
  await expect.poll(server.dump).toContain(String(until));
  await lock(ben);
  await dial(ana, ben);
  await displays(ben, { stage: 'ringing', title: 'Waxwing' });
});

test("a group's call wakes nobody who has blocked the caller", async () => {
  const [[ana, ben], cleo] = await Promise.all([pair(withMedia), signUp('Cleo', withMedia())]);
  await befriend(ana, cleo);
  const group = groupChat(await makeGroup(ana, [ben, cleo]));
  await cleo.messenger.contacts.block(ana.userId);
  await Promise.all([lock(ben), lock(cleo)]);
  await ana.messenger.calls.start(group, 'voice');
  await displays(ben, { stage: 'ringing' });
  expect(cleo.phone.pushes).toEqual([]);
});

test('a group rings each member who has not muted it', async () => {
  const [[ana, ben], cleo] = await Promise.all([pair(withMedia), signUp('Cleo', withMedia())]);
  await befriend(ana, cleo);
  const group = groupChat(await makeGroup(ana, [ben, cleo]));
  const until = server.clock() + HOUR_MS;
  await cleo.messenger.conversations.mute(group, until);
  await expect.poll(server.dump).toContain(String(until));
  await Promise.all([lock(ben), lock(cleo)]);
  await ana.messenger.calls.start(group, 'voice');
  await displays(ben, { stage: 'ringing', title: 'Birders' });
  expect(cleo.phone.pushes).toEqual([]);
});
