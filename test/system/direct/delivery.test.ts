import { MAX_CHAIN_LENGTH } from '@waxwing/crypto/direct/ratchet';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { describe, expect, it } from 'vitest';
import { startChats } from './chat';

const { server, pair, queued, drained } = await startChats();

describe('a direct chat', () => {
  it('acceptance 3: a message waits an hour for its reader, and then leaves the relay', async () => {
    const { ben, atAna, atBen } = await pair();
    await drained(ben);
    ben.goOffline();
    const id = await atAna.say('Call me when you land');
    await atAna.marks(id, 'sent');
    await server.skip(HOUR_MS);
    expect(await queued(ben)).toBe(1);

    ben.goOnline();
    await atBen.shows('Call me when you land');
    await drained(ben);
    await atAna.marks(id, 'delivered');
  });

  it('shows both in order when the second message overtakes the one that opens the session', async () => {
    const { ben, atAna, atBen } = await pair();
    ben.wire.meddleOnce((first) => {
      ben.wire.meddleOnce((second) => [
        { ...second, seq: first.seq },
        { ...first, seq: second.seq },
      ]);
      return [];
    });
    await atAna.say('first');
    await atAna.say('second');

    await atBen.shows('first', 'second');
    expect(ben.wire.received).toHaveLength(2);
  });

  it('lets both sides start at once', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    ana.wire.loses = ben.wire.loses = 'sends';
    const [anas, bens] = await Promise.all([atAna.say('Hi Ben'), atBen.say('Hi Ana')]);
    await expect.poll(() => [ana.wire.sent.length, ben.wire.sent.length]).toEqual([1, 1]);
    for (const { wire, network } of [ana, ben]) {
      wire.loses = 'nothing';
      network.dropSockets();
    }
    await atAna.marks(anas, 'delivered');
    await atBen.marks(bens, 'delivered');

    await atAna.marks(await atAna.say('Snap'), 'delivered');
    await atBen.shows(...(await atAna.lines()));
  });

  it('carries its session on after both apps restart', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    await Promise.all([ana.restart(), ben.restart()]);
    await atAna.say('after');

    await atBen.shows('before', 'after');
    const [opening, next, ...more] = ana.wire.sent;
    expect(next.ciphertext.length).toBeLessThan(opening.ciphertext.length / 2);
    expect(more).toEqual([]);
  });

  it.each(['sends', 'acks'])(
    'shows a message as sent only after the ack when the network silently loses %s',
    async (lost) => {
      const { ana, atAna, atBen } = await pair();
      ana.wire.loses = lost;
      const id = await atAna.say('Anyone there?');
      await expect.poll(() => ana.wire.sent).toHaveLength(1);
      expect(await atAna.find(id)).not.toMatchObject({ status: 'sent' });

      ana.network.dropSockets();
      ana.wire.loses = 'nothing';
      await atAna.marks(await atAna.say('Hello?'), 'delivered');
      await atBen.shows('Anyone there?', 'Hello?');
    },
  );

  it('sends one copy for three taps on retry', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    ben.goOffline();
    const id = await atAna.say('Still on for Friday?');
    await atAna.marks(id, 'sent');
    await server.skip(8 * DAY_MS);
    await atAna.marks(id, 'failed');

    ben.goOnline();
    await Promise.all([1, 2, 3].map(() => ana.messenger.messages.retry(atAna.ref, id)));
    await atAna.marks(id, 'delivered');
    await atBen.shows('(expired)', 'Still on for Friday?');
    expect(ben.wire.received).toHaveLength(1);
  });

  it.each([
    ['minutes ahead', 5 * MINUTE_MS],
    ['days behind', -3 * DAY_MS],
  ])('keeps its order when one clock is %s', async (_, skewMs) => {
    const { ana, atAna, atBen } = await pair();
    ana.skewClock(skewMs);
    await atAna.marks(await atAna.say('one'), 'delivered');
    await atBen.marks(await atBen.say('two'), 'delivered');
    await atAna.say('three');

    await atBen.shows('one', 'two', 'three');
    await atAna.shows('one', 'two', 'three');
  });

  it('says nothing of expiry when only the ack was lost', async () => {
    const { ben, atAna, atBen } = await pair();
    ben.wire.loses = 'sends';
    await atAna.say('Safe travels');
    await atBen.shows('Safe travels');
    ben.goOffline();
    await server.skip(8 * DAY_MS);

    ben.wire.loses = 'nothing';
    ben.goOnline();
    await atAna.say('Welcome home');
    await atBen.shows('Safe travels', 'Welcome home');
  });

  it('says once that thousands of messages expired, and opens the next unaided', async () => {
    const { ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('Safe travels'), 'delivered');
    await drained(ben);
    ben.goOffline();
    const missed = MAX_CHAIN_LENGTH + 100;
    for (let count = 0; count < missed; count += 1) await atAna.say('Are you back?');
    await expect.poll(() => queued(ben), { timeout: 90_000 }).toBe(missed);
    await server.skip(8 * DAY_MS);

    ben.goOnline();
    await atAna.say('Welcome home');
    await atBen.shows('Safe travels', '(expired)', 'Welcome home');
    expect(ben.wire.received).toHaveLength(2);
  });
});

describe('when the other side reinstalls', () => {
  it('one line says so, texts work both ways, and what was queued is not delivered', async () => {
    const { ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    ben.goOffline();
    const stranded = await atAna.say('stranded');
    await atAna.marks(stranded, 'sent');

    await ben.reinstall();
    await atAna.marks(stranded, 'failed');
    await atBen.marks(await atBen.say('New phone'), 'delivered');
    await atAna.say('after');
    await atBen.shows('New phone', 'after');
    await atAna.shows('before', 'stranded', '(keyChanged)', 'New phone', 'after');
  });

  it('a message that was sealed to the old install is sealed again', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    ana.wire.loses = 'sends';
    const id = await atAna.say('Which phone is this?');
    await expect.poll(() => ana.wire.sent).toHaveLength(1);
    ana.goOffline();
    await ben.reinstall();

    ana.wire.loses = 'nothing';
    ana.goOnline();
    await atBen.shows('Which phone is this?');
    await atAna.marks(id, 'delivered');
  });

  it('the last words of the old install still arrive', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    await atAna.marks(await atAna.say('before'), 'delivered');
    ana.goOffline();
    await atBen.marks(await atBen.say('Resetting my phone'), 'sent');
    await ben.reinstall();
    await atBen.marks(await atBen.say('Done'), 'sent');

    ana.goOnline();
    await atAna.shows('before', 'Resetting my phone', '(keyChanged)', 'Done');
  });
});
