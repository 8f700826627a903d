import { RING_TIMEOUT_MS } from '@waxwing/shared/calls/limits';
import { HOUR_MS, SECOND_MS } from '@waxwing/shared/time';
import { callSessions } from '@waxwing/api/db/schema/calls';
import { expect, test } from 'vitest';
import { linesIn } from '../../support/groups';
import { ScriptedMedia } from '../../support/scripted-media';
import {
  allAre,
  callLinesIn,
  callOf,
  dial,
  endsAs,
  pickUp,
  startCallTests,
  talk,
  watchStatuses,
} from './setup';

const { server, people, signUp, contacts } = await startCallTests();

test('a call rings, connects, and leaves a line with its length on both sides', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await dial(ana, ben, 'video');
  await allAre('ringing', ana);
  await allAre('incoming', ben);
  expect(callOf(ben)).toMatchObject({ kind: 'video', chat: { id: ana.userId } });
  expect(ana.media.ringback).toBe(true);
  await ben.messenger.calls.refresh();
  expect([ben.media.capturing, ben.media.peers, ana.media.peers]).toEqual([undefined, [], []]);

  await pickUp(ben);
  await allAre('connected', ana, ben);
  expect(ana.media.ringback).toBe(false);
  await server.skip(20 * SECOND_MS);
  ana.messenger.calls.hangUp();

  await endsAs('completed', ben);
  const durationMs = expect.toSatisfy((ms: number) => ms >= 20 * SECOND_MS);
  const line = { callKind: 'video', outcome: 'completed', missed: false, durationMs };
  await expect
    .poll(() => callLinesIn(ana, ben.userId))
    .toMatchObject([{ ...line, outgoing: true }]);
  await expect
    .poll(() => callLinesIn(ben, ana.userId))
    .toMatchObject([{ ...line, outgoing: false }]);
  for (const { media } of [ana, ben])
    expect([media.capturing, media.peers]).toEqual([undefined, []]);

  await server.skip(HOUR_MS);
  expect(await server.db.$count(callSessions)).toBe(0);
});

test('under a disappearing timer a call’s line goes too, and a missed one once it is seen', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  const withAna = { kind: 'direct', id: ana.userId } as const;
  await ben.messenger.conversations.setLifetime(withAna, HOUR_MS);
  await expect.poll(() => linesIn(ana, ben.userId)).toMatchObject([{ kind: 'lifetime' }]);
  await talk(ana, ben);
  ana.messenger.calls.hangUp();
  await endsAs('completed', ben);
  await dial(ana, ben);
  ana.messenger.calls.hangUp();
  await expect.poll(() => callLinesIn(ben, ana.userId)).toHaveLength(2);
  await expect.poll(() => callLinesIn(ana, ben.userId)).toHaveLength(2);

  for (const person of [ana, ben]) person.skewClock(2 * HOUR_MS);
  await expect.poll(() => callLinesIn(ana, ben.userId)).toEqual([]);
  await expect.poll(() => callLinesIn(ben, ana.userId)).toMatchObject([{ missed: true }]);
  await ben.messenger.conversations.markRead(withAna);
  ben.skewClock(4 * HOUR_MS);
  await expect.poll(() => callLinesIn(ben, ana.userId)).toEqual([]);
});

test('hanging up while the server is still letting me in leaves no place behind', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await dial(ana, ben);
  await allAre('incoming', ben);
  await ben.messenger.calls.refresh();
  const accepting = ben.messenger.calls.accept();
  ben.messenger.calls.hangUp();
  await accepting;
  await allAre('ended', ana);
  expect([ben.media.capturing, ben.media.peers]).toEqual([undefined, []]);
});

test('the other side sees my microphone and camera go off and on', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  const { calls } = ana.messenger;
  const anaAsSeen = () => callOf(ben)?.others[0];
  await talk(ana, ben);
  expect(anaAsSeen()).toMatchObject({ microphone: true, picture: undefined });

  await calls.setMicrophone(false);
  await calls.setCamera('back');
  calls.setSpeaker(true);
  expect(ana.media).toMatchObject({
    capturing: { microphone: false, camera: 'back' },
    speaker: true,
  });
  await expect.poll(anaAsSeen).toMatchObject({ microphone: false, picture: expect.any(String) });

  await calls.setCamera(undefined);
  await expect.poll(() => anaAsSeen()?.picture).toBeUndefined();
});

test('a call that nobody answers for 45 seconds is missed, and counts as unread', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await dial(ana, ben);
  await allAre('incoming', ben);
  await server.skip(RING_TIMEOUT_MS / 2);
  await ben.messenger.calls.refresh();
  expect(callOf(ben)?.phase.status).toBe('incoming');

  await server.skip(RING_TIMEOUT_MS / 2);
  await endsAs('missed', ana, ben);
  await expect.poll(() => callLinesIn(ben, ana.userId)).toMatchObject([{ missed: true }]);
  expect(await ben.messenger.conversations.list()).toMatchObject([{ unread: 1 }]);
  await expect(ben.messenger.calls.accept()).rejects.toMatchObject({ code: 'CALL_OVER' });
});

test('all my devices ring, and answering or declining on one silences the rest', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  const tablet = await people.link(ben, { callMedia: new ScriptedMedia() });

  await dial(ana, ben);
  await allAre('incoming', ben, tablet);
  await ben.messenger.calls.decline();
  await endsAs('declined', ana);
  await allAre('ended', ben, tablet);

  await dial(ana, ben);
  await allAre('incoming', ben);
  await pickUp(tablet);
  await allAre('connected', ana, tablet);
  await endsAs('elsewhere', ben);
  await expect(dial(ben, ana)).rejects.toMatchObject({ code: 'IN_CALL_ELSEWHERE' });

  ana.messenger.calls.hangUp();
  await expect
    .poll(() => callLinesIn(ben, ana.userId))
    .toMatchObject([
      { outcome: 'declined', missed: false },
      { outcome: 'completed', missed: false },
    ]);
});

test('someone who is in a call is busy, and finds a missed call', async () => {
  const [ana, ben, cleo] = await contacts('Ana', 'Ben', 'Cleo');
  await talk(ana, ben);
  await dial(cleo, ana);
  await endsAs('busy', cleo);
  await expect.poll(() => callLinesIn(ana, cleo.userId)).toMatchObject([{ missed: true }]);
  await expect(dial(ana, cleo)).rejects.toMatchObject({ code: 'ALREADY_IN_CALL' });
  await allAre('connected', ana, ben);
});

test('two who call each other at once get one call', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await Promise.all([dial(ana, ben), dial(ben, ana, 'video')]);
  await allAre('connected', ana, ben);
  expect(ana.media.capturing?.camera).toBeUndefined();
  ben.messenger.calls.hangUp();
  await expect.poll(() => callLinesIn(ana, ben.userId)).toMatchObject([{ outcome: 'completed' }]);
});

test('a phone that comes online rings for a call that goes on, but not for one that is over', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  const shown = watchStatuses(ben);
  ben.goOffline();
  await dial(ana, ben);
  ana.messenger.calls.hangUp();
  await expect.poll(() => callLinesIn(ana, ben.userId)).toHaveLength(1);
  ben.goOnline();
  await expect.poll(() => callLinesIn(ben, ana.userId)).toMatchObject([{ missed: true }]);
  await ben.messenger.calls.refresh();
  expect([...shown]).toEqual([]);

  ben.goOffline();
  await dial(ana, ben);
  ben.goOnline();
  await allAre('incoming', ben);
});

test('nobody is rung if the microphone fails, or the caller hangs up first', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  const placing = dial(ana, ben);
  ana.messenger.calls.hangUp();
  await placing;
  ana.media.hasDevices = false;
  await expect(dial(ana, ben)).rejects.toMatchObject({ code: 'CAPTURE_FAILED' });

  expect(callOf(ana)).toBeUndefined();
  const sessions = await server.db.select().from(callSessions);
  expect(sessions.map(({ startedBy }) => startedBy)).not.toContain(ana.userId);
});

test('only a contact who is online can call', async () => {
  const [ana, stranger] = await Promise.all([signUp('Ana'), signUp('Sam')]);
  await expect(dial(stranger, ana)).rejects.toMatchObject({ code: 'NOT_A_CONTACT' });
  ana.goOffline();
  await expect(dial(ana, stranger)).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

test('a block ends the call, and later calls ring out unheard', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await talk(ana, ben);
  await ben.messenger.contacts.block(ana.userId);
  await endsAs('completed', ana, ben);
  await expect.poll(() => callLinesIn(ben, ana.userId)).toHaveLength(1);

  ben.tap.reset();
  await dial(ana, ben);
  await allAre('ringing', ana);
  await server.skip(RING_TIMEOUT_MS);
  await endsAs('missed', ana);
  await ben.messenger.contacts.unblock(ana.userId);
  await expect.poll(() => ben.tap.heard).toContain('accepted');
  expect(ben.tap.heard).not.toContain('call.');
});

test('after a reinstall, calls work both ways and the chat says that the key changed', async () => {
  const [ana, ben] = await contacts('Ana', 'Ben');
  await ana.messenger.devices.known(ben.userId);
  await ben.reinstall();
  await ben.sees(ana, 'accepted');

  await talk(ana, ben);
  ana.messenger.calls.hangUp();
  await endsAs('completed', ben);
  await talk(ben, ana);
  const lines = await linesIn(ana, ben.userId);
  expect(lines.filter(({ kind }) => kind === 'keyChanged')).toHaveLength(1);
});
