import { randomUUID } from 'node:crypto';
import { deviceLists } from '@waxwing/api/db/schema/accounts';
import { unlockStore } from '@waxwing/client/account/installation';
import { createCore } from '@waxwing/client/core';
import { Devices } from '@waxwing/client/devices/devices';
import { createDirectChannel } from '@waxwing/client/direct/channel';
import { DAY_MS } from '@waxwing/shared/time';
import { and, eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { befriend } from '../../support/people';
import { chatOf, startChats } from './chat';
import { damage } from './wire';

const { server, signUp, addTablet, pair, drained } = await startChats();

/** A device that runs only the channel, so that a test can queue any content and see all that opens. */
async function addBareDevice(person) {
  const tablet = await addTablet(person);
  const { wire, parts, identity, api, state } = tablet;
  await drained(tablet);
  await tablet.messenger.close();
  wire.received.length = 0;
  const store = await unlockStore(parts, state.session.installation.storageKey);
  const closing = new AbortController();
  onTestFinished(() => closing.abort());
  const core = await createCore({ parts, identity, api, store }, closing.signal);
  const notes = [];
  const note = z.object({ type: z.literal('note'), text: z.string() });
  core.handlers.onContent(note, (_tx, { text }) => notes.push(text));
  const devices = new Devices(core);
  const channels = { direct: createDirectChannel(core, devices) };
  core.inbox.start(channels);
  await core.outbox.start(channels);
  core.inBackground(core.socket.run(closing.signal));

  const send = ({ userId }, content, options) =>
    core.outbox.deliver({ conversation: { kind: 'direct', id: userId }, content, ...options });
  return { ...core.identity, wire, devices, notes, send, network: core.parts.network };
}

const note = (text) => ({ type: 'note', text });

describe('accounts with several devices', () => {
  it('show one chat on all of them, with no key change for a device that was signed for', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    const atAnasTablet = chatOf(await addTablet(ana), ben);
    const atBensTablet = chatOf(await addTablet(ben), ana);

    const id = await atAna.say('from her phone');
    await atAnasTablet.marks(id, 'delivered');
    await atBensTablet.say('from his tablet');

    for (const phone of [atAna, atBen])
      await phone.shows('before', 'from her phone', 'from his tablet');
    for (const tablet of [atAnasTablet, atBensTablet])
      await tablet.shows('from her phone', 'from his tablet');
    expect(await atAnasTablet.find(id)).toMatchObject({ mine: true });
  });

  it('resend only to the device that could not open its copy', async () => {
    const { ana, ben, atAna } = await pair();
    const tablet = await addTablet(ana);
    tablet.wire.meddleOnce(damage);
    await atAna.marks(await atAna.say('hi'), 'delivered');

    await chatOf(tablet, ben).shows('hi');
    expect(tablet.wire.repairs).toHaveLength(1);
    expect(ben.wire.received).toHaveLength(1);
  });

  it('resend nothing to a device that an envelope was not addressed to', async () => {
    const { ana, atAna } = await pair();
    const id = await atAna.say('For Ben alone');
    await atAna.marks(id, 'delivered');
    const cleo = await signUp('Cleo');
    await befriend(cleo, ana);

    const cleos = await addBareDevice(cleo);
    await cleos.send(ana, { type: 'resend-request', unopened: [id] });
    await drained(ana);
    await atAna.marks(await atAna.say('Anything queued has gone before this'), 'delivered');
    expect(cleos.wire.received).toEqual([]);
    expect(ana.wire.repairs).toEqual([]);
  });

  it('resend nothing to a contact’s device that was linked after the message', async () => {
    const { ana, ben, atAna } = await pair();
    const id = await atAna.say('Before the tablet');
    await atAna.marks(id, 'delivered');
    const tablet = await addBareDevice(ben);
    await tablet.send(ana, { type: 'resend-request', unopened: [id] });
    await drained(ana);
    await atAna.marks(await atAna.say('Anything queued has gone before this'), 'delivered');

    expect(ana.wire.repairs).toEqual([]);
  });

  it('can write to their own other devices alone', async () => {
    const { ana, ben } = await pair();
    const [laptop, tablet] = [await addBareDevice(ana), await addBareDevice(ana)];
    await laptop.send(ana, note('between us'));

    await expect.poll(() => tablet.notes).toEqual(['between us']);
    expect(ben.wire.received).toEqual([]);
  });

  it('take nothing from a contact that was written to another account', async () => {
    const { ana, ben } = await pair();
    const [writer, reader] = [await addBareDevice(ana), await addBareDevice(ben)];
    const other = { userId: randomUUID() };
    const known = writer.devices.known.bind(writer.devices);
    writer.devices.known = (userId) => known(userId === other.userId ? ben.userId : userId);
    await writer.send(other, note('for another'), { lasting: true });
    await writer.send(ben, note('for Ben'));
    await expect.poll(() => reader.notes).toContain('for Ben');
    expect(reader.notes).toEqual(['for Ben']);
  });

  it('see one key change when the server hides a list that a message names', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    ben.goOffline();
    await addTablet(ana);
    const isNewest = and(eq(deviceLists.userId, ana.userId), eq(deviceLists.position, 1));
    await server.db.delete(deviceLists).where(isNewest);
    ben.goOnline();

    await atAna.say('one');
    await atBen.shows('before', 'one', '(keyChanged)');
    await atAna.say('two');
    await atBen.shows('before', 'one', '(keyChanged)', 'two');
  });
});

describe('lasting content', () => {
  async function barePair() {
    const { ana, ben } = await pair();
    return { ben, writer: await addBareDevice(ana), reader: await addBareDevice(ben) };
  }

  it('is taken once however often it is replayed, and resent if it is damaged', async () => {
    const { ben, writer, reader } = await barePair();
    await writer.send(ben, note('first'), { lasting: true });
    await expect.poll(() => reader.notes).toEqual(['first']);

    const [first] = reader.wire.received;
    reader.wire.meddleOnce(({ seq }) => {
      reader.wire.meddleOnce(damage);
      return { ...first, seq };
    });
    await writer.send(ben, note('makes room for the replay'), { lasting: true });
    await writer.send(ben, note('damaged'), { lasting: true });
    await expect.poll(() => reader.notes).toEqual(['first', 'damaged']);
  });

  it('opens after weeks, when the messages around it have expired', async () => {
    const { ben, writer, reader } = await barePair();
    reader.network.setOnline(false);
    await writer.send(ben, note('passing'));
    await writer.send(ben, note('lasting'), { lasting: true });
    await server.skip(20 * DAY_MS);

    reader.network.setOnline(true);
    await expect.poll(() => reader.notes).toEqual(['lasting']);
  });
});
