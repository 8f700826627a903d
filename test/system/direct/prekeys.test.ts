import { randomBytes, randomUUID } from 'node:crypto';
import { claimPrekeys, getPrekeyStock, uploadPrekeys } from '@waxwing/shared/direct/endpoints';
import { ONE_TIME_PREKEY_RATE, ONE_TIME_PREKEY_STOCK } from '@waxwing/shared/direct/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { startChats } from './chat';

const { server, signUp, pair } = await startChats();

const stockOf = ({ api }) => api.call(getPrekeyStock, {});
const claim = async ({ api }, { deviceId }) => (await api.call(claimPrekeys, { deviceId })).bundle;
const claimMany = (count, ...parties) => Promise.all(range(count).map(() => claim(...parties)));

const noise = (length) => randomBytes(length).toString('base64');
const anyPrekey = (id) => ({ id, curveKey: noise(32), kemKey: noise(1184), signature: noise(64) });

describe('prekeys', () => {
  it('go to contacts only, and to a blocked one as before', async () => {
    const { ana, ben } = await pair();
    await ben.messenger.contacts.block(ana.userId);
    expect(await claim(ana, ben)).toHaveProperty('oneTime');

    const stranger = await signUp('Stranger');
    await expect(claim(stranger, ben)).rejects.toMatchObject({ code: 'NOT_A_CONTACT' });
    const unknown = { deviceId: randomUUID() };
    await expect(claim(ana, unknown)).rejects.toMatchObject({ code: 'STALE_DEVICES' });
  });

  it('are each handed out once, and a chat begins and restocks when none is left', async () => {
    const { ana, ben, atAna, atBen } = await pair();
    const bundles = await claimMany(ONE_TIME_PREKEY_STOCK + 5, ana, ben);
    const ids = bundles.flatMap(({ oneTime }) => oneTime?.id ?? []);
    expect(ids).toHaveLength(ONE_TIME_PREKEY_STOCK);
    expect(uniq(ids)).toEqual(ids);

    await atAna.say('hi');
    await atBen.shows('hi');
    await expect.poll(() => stockOf(ben)).toMatchObject({ oneTimeCount: ONE_TIME_PREKEY_STOCK });
  });

  it('cannot be used up again and again by one contact', async () => {
    const { ana, ben } = await pair();
    await claimMany(ONE_TIME_PREKEY_RATE.count, ana, ben);
    const upload = { signed: anyPrekey(100), oneTime: [anyPrekey(101)] };
    await ben.api.call(uploadPrekeys, upload);
    expect(await claim(ana, ben)).toEqual({ signed: upload.signed });
  });

  it('are not revived by a repeated upload, nor stocked past the limit', async () => {
    const { ana, ben } = await pair();
    const upload = { signed: anyPrekey(100), oneTime: [anyPrekey(101)] };
    await ben.api.call(uploadPrekeys, upload);
    expect(await claim(ana, ben)).toEqual({ signed: upload.signed, oneTime: upload.oneTime[0] });
    await ben.api.call(uploadPrekeys, upload);
    expect(await claim(ana, ben)).toEqual({ signed: upload.signed });

    for (const from of [200, 300]) {
      const oneTime = range(from, from + ONE_TIME_PREKEY_STOCK).map(anyPrekey);
      await ben.api.call(uploadPrekeys, { ...upload, oneTime });
    }
    expect(await stockOf(ben)).toMatchObject({ oneTimeCount: ONE_TIME_PREKEY_STOCK });
  });

  it('of the wrong size are refused, and the stock stays as it was', async () => {
    const ben = await signUp('Ben');
    const before = await stockOf(ben);
    const upload = { signed: { ...anyPrekey(100), kemKey: noise(32) }, oneTime: [] };
    await expect(ben.api.call(uploadPrekeys, upload)).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
    expect(await stockOf(ben)).toEqual(before);
  });

  it('that are replaced while a first message waits still open it', async () => {
    const { ben, atAna, atBen } = await pair();
    const { signedId } = await stockOf(ben);
    ben.goOffline();
    await server.skip(5 * DAY_MS);
    await atAna.marks(await atAna.say('First words'), 'sent');
    await server.skip(3 * DAY_MS);

    ben.wire.meddle = () => [];
    ben.goOnline();
    await expect.poll(async () => (await stockOf(ben)).signedId).toBeGreaterThan(signedId);
    await ben.restart(() => (ben.wire.meddle = undefined));

    await atBen.shows('First words');
    expect(ben.wire.repairs).toEqual([]);
  });
});
