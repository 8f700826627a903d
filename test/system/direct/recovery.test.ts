import { randomUUID } from 'node:crypto';
import { signedPrekeys } from '@waxwing/api/db/schema/prekeys';
import { MAX_RESENDS } from '@waxwing/client/direct/resends';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { befriend } from '../../support/people';
import { chatOf, startChats } from './chat';
import { damage } from './wire';

const { server, signUp, pair, drained } = await startChats();

/** A full round trip, after which all that either side had queued is through. */
async function settle(atAna, atBen) {
  await atBen.marks(await atBen.say('ping'), 'delivered');
  await atAna.marks(await atAna.say('pong'), 'delivered');
}

describe('a message that does not open', () => {
  it.each([
    ['a changed ciphertext', damage],
    ['a changed nonce', (envelope) => ({ ...envelope, nonce: 'AAAA' })],
    ['a changed kind', (envelope) => ({ ...envelope, kind: 'wipe' })],
    ['nonsense for a ciphertext', (envelope) => ({ ...envelope, ciphertext: 'AQID' })],
  ])('with %s comes again, and takes its first place', async (_, meddle) => {
    const { ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('one'), 'delivered');
    ben.wire.meddleOnce(meddle);
    const id = await atAna.say('two');
    await atAna.say('three');

    await atBen.shows('one', 'two', 'three');
    await atAna.marks(id, 'delivered');
    expect((await atBen.find(id)).sentAt).toBe((await atAna.find(id)).sentAt);
    expect(ben.wire.repairs).toHaveLength(1);
  });

  it('is resent a bounded number of times, then shown to both as lost until it is retried', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    ben.wire.meddle = damage;
    const id = await atAna.say('doomed');
    await expect.poll(() => ben.wire.sent).toHaveLength(1 + MAX_RESENDS);
    ben.wire.meddle = undefined;
    await settle(atAna, atBen);

    await atBen.shows('(unopened)', 'ping', 'pong');
    expect(ana.wire.repairs.filter(({ kind }) => kind === 'msg')).toHaveLength(MAX_RESENDS);
    expect(await atAna.find(id)).toMatchObject({ status: 'failed', failure: 'UNOPENED' });

    await ana.messenger.messages.retry(atAna.ref, id);
    await atBen.shows('doomed', 'ping', 'pong');
    await atAna.marks(id, 'delivered');
  });

  it.each([
    ['deleted', ({ messages }, chat, id) => messages.deleteForMe(chat, id)],
    ['unsent', ({ messages }, chat, id) => messages.unsend(chat, id)],
    ['wiped', ({ conversations }, chat) => conversations.wipe(chat)],
  ])('is not resent once its sender has %s it', async (_, takeBack) => {
    const { ana, ben, atAna, atBen } = await pair();
    ben.goOffline();
    const id = await atAna.say('Forget this');
    await atAna.marks(id, 'sent');
    ana.goOffline();
    const takenBack = takeBack(ana.messenger, atAna.ref, id);
    ben.wire.meddleOnce(damage);
    ben.goOnline();
    await expect.poll(() => ben.wire.repairs).toHaveLength(1);

    // The request is read while what takes the message back is still unacked.
    ana.wire.loses = 'acks';
    ana.goOnline();
    await expect.poll(() => ana.wire.received).not.toEqual([]);
    await drained(ana);
    ana.network.dropSockets();
    ana.wire.loses = 'nothing';
    await takenBack;
    await settle(atAna, atBen);
    expect(await atBen.lines()).not.toContain('Forget this');
    expect(ana.wire.repairs).toEqual([]);
  });

  it('comes again if it is an edit', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    const id = await atAna.say('See you at 7');
    await atAna.marks(id, 'delivered');
    ben.wire.meddleOnce(damage);
    await ana.messenger.messages.edit(atAna.ref, id, 'See you at 8');

    await atBen.shows('See you at 8');
    expect(ben.wire.repairs).toHaveLength(1);
  });

  it('because its reader lost every session and prekey comes again in a fresh session', async () => {
    const { ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    const loseSecrets = ["DELETE FROM records WHERE shelf LIKE 'direct-secrets/%'", []];
    await ben.restart(() => ben.sql.batch([loseSecrets]));

    await atAna.marks(await atAna.say('after'), 'delivered');
    await atBen.shows('before', 'after');
    expect(ben.wire.repairs).toHaveLength(1);
  });

  it('because its reader had no prekeys is never sealed more weakly', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    await server.db.delete(signedPrekeys).where(eq(signedPrekeys.deviceId, ben.deviceId));
    await atAna.say('Worth the wait');

    await atBen.shows('Worth the wait');
    expect(ana.wire.sent).toMatchObject([
      { ciphertext: '' },
      { nonce: expect.stringMatching(/./) },
    ]);
  });
});

describe('a dishonest relay', () => {
  it('cannot pass one contact’s message off as another’s', async () => {
    const { ben, atAna, atBen } = await pair();
    const cleo = await signUp('Cleo');
    await befriend(cleo, ben);
    ben.wire.meddleOnce((genuine) => {
      ben.wire.meddleOnce(({ seq }) => ({ ...genuine, seq }));
      return { ...genuine, from: cleo.userId, fromDevice: cleo.deviceId };
    });
    await atAna.say('From Ana');
    await atAna.say('Makes room for the genuine envelope');
    await atBen.shows('From Ana');

    await chatOf(cleo, ben).say('From Cleo');
    await chatOf(ben, cleo).shows('From Cleo');
  });

  it('gets no answer for a device that is not on the sender’s list', async () => {
    const { ben, atAna, atBen } = await pair();
    ben.wire.meddleOnce((envelope) => ({ ...envelope, fromDevice: randomUUID() }));
    await atAna.say('forged');
    await atAna.marks(await atAna.say('genuine'), 'delivered');

    await atBen.shows('genuine');
    expect(ben.wire.repairs).toEqual([]);
  });

  it('cannot show a message twice by replaying it under another id', async () => {
    const { ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('Pay him 10'), 'delivered');
    const [first] = ben.wire.received;
    ben.wire.meddleOnce(({ id, seq, sentAt }) => ({ ...first, id, seq, sentAt }));
    await atAna.say('Thanks');

    await atBen.shows('Pay him 10', 'Thanks');
    expect(ben.wire.repairs).toHaveLength(1);
  });
});
