import { changeContact } from '@waxwing/api/contacts/change';
import { request as requestMove } from '@waxwing/api/contacts/pair';
import { contacts as contactRows } from '@waxwing/api/db/schema/accounts';
import { findUser, listContacts, requestContact } from '@waxwing/shared/contacts/endpoints';
import { ID_LOOKUP_RATE, MAX_CONTACTS } from '@waxwing/shared/contacts/limits';
import { DAY_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { befriend } from '../../support/people';
import { startAccountTests } from './setup';

const { server, people } = await startAccountTests();

const strangers = (...names) => Promise.all(names.map((name) => people.signUp(name)));
const profileOf = ({ userId, publicId, nickname }) => ({
  id: userId,
  publicId,
  nickname,
  avatarId: null,
  tier: 'none',
  tierExpiresAt: null,
});
const refusalOf = (promise) => promise.then(expect.unreachable, (refusal) => refusal.body);

describe('searching', () => {
  it('finds the exact ID however it is typed, and shows only the profile', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    const publicId = ` @${ben.publicId.toUpperCase()} `;
    expect(await ana.api.call(findUser, { publicId })).toEqual(profileOf(ben));
  });

  it('finds nobody by part of an ID, a pattern, an address or my own ID', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    const start = ben.publicId.slice(0, -1);
    const typed = [start, `${start}_`, `${start}%`, ben.address, ana.publicId];
    const refusals = await Promise.all(
      typed.map((publicId) => refusalOf(ana.api.call(findUser, { publicId }))),
    );
    expect(refusals.map(({ code }) => code)).toEqual([
      'NO_SUCH_USER',
      'NO_SUCH_USER',
      'BAD_ID',
      'BAD_ID',
      'OWN_ID',
    ]);
  });

  it('treats someone who lets nobody add them like an unused ID, until they ask first', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await ben.client.updateAccount({ whoCanAddMe: 'nobody' });
    const { find, request } = ana.messenger.contacts;
    for (const ask of [find, request]) {
      expect(await refusalOf(ask(ben.publicId))).toEqual(await refusalOf(ask('no_such_id')));
    }
    await befriend(ben, ana);
    expect(await find(ben.publicId)).toEqual(profileOf(ben));
  });

  it('is limited in rate for each account', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    const lookUp = () => ana.messenger.contacts.find(ben.publicId);
    await Promise.all(Array.from({ length: ID_LOOKUP_RATE.count }, lookUp));
    await expect(lookUp()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    expect(await ben.messenger.contacts.find(ana.publicId)).toEqual(profileOf(ana));
  });
});

describe('a request', () => {
  it('makes contacts once the other accepts', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await ana.messenger.contacts.request(ben.publicId);
    expect(await ana.messenger.contacts.list()).toEqual([
      { ...profileOf(ben), state: 'pending_out' },
    ]);
    await expect
      .poll(ben.messenger.contacts.list)
      .toEqual([{ ...profileOf(ana), state: 'pending_in' }]);

    await ben.messenger.contacts.accept(ana.userId);
    await expect.poll(ana.messenger.contacts.list).toMatchObject([{ state: 'accepted' }]);
  });

  it('cannot be accepted by its sender, or before it is made', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    const { accept, request } = ana.messenger.contacts;
    await expect(accept(ben.userId)).rejects.toMatchObject({ code: 'NO_REQUEST' });
    await request(ben.publicId);
    await expect(accept(ben.userId)).rejects.toMatchObject({ code: 'NO_REQUEST' });
  });

  it('from both sides at once makes contacts', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await Promise.all([
      ana.messenger.contacts.request(ben.publicId),
      ben.messenger.contacts.request(ana.publicId),
    ]);
    for (const { messenger } of [ana, ben]) {
      await expect.poll(messenger.contacts.list).toMatchObject([{ state: 'accepted' }]);
    }
  });

  it('leaves both lists when it is declined', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await ana.messenger.contacts.request(ben.publicId);
    await expect.poll(ben.messenger.contacts.countRequests).toBe(1);
    await ben.messenger.contacts.remove(ana.userId);
    expect(await ben.messenger.contacts.countRequests()).toBe(0);
    expect(await ben.messenger.contacts.list()).toEqual([]);
    await expect.poll(ana.messenger.contacts.list).toEqual([]);
  });

  it('does not reach someone who lets nobody add them, even from who knows their account', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await ben.client.updateAccount({ whoCanAddMe: 'nobody' });
    const asking = changeContact(server.context, ana.identity, ben.userId, requestMove);
    await expect(asking).rejects.toMatchObject({ code: 'NO_SUCH_USER' });
  });

  it('is refused from someone who has no nickname yet', async () => {
    const [{ publicId }, newcomer] = [await people.signUp('Ana'), await people.install('Ben')];
    await newcomer.enterCode();
    const asking = newcomer.state.session.api.call(requestContact, { publicId });
    await expect(asking).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it('is refused once my list is full', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    await server.db.execute(sql`
      WITH made AS (
        INSERT INTO users (address, public_id, nickname, created_at)
        SELECT 'filler' || n, 'filler' || n, 'Filler', 0 FROM generate_series(1, ${MAX_CONTACTS}) n
        RETURNING id
      )
      INSERT INTO contacts SELECT ${ana.userId}, id, 'accepted', 0 FROM made`);
    await expect(ana.messenger.contacts.request(ben.publicId)).rejects.toMatchObject({
      code: 'TOO_MANY_CONTACTS',
    });
    expect(await server.db.$count(contactRows, eq(contactRows.ownerId, ben.userId))).toBe(0);
  });
});

describe('the list on a phone', () => {
  it('shows after a start with no network', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    ana.goOffline();
    await ana.restart();
    expect(await ana.messenger.contacts.list()).toEqual([{ ...profileOf(ben), state: 'accepted' }]);
    await expect(ana.messenger.contacts.remove(ben.userId)).rejects.toMatchObject({
      code: 'UNREACHABLE',
    });
  });

  it('is not set back by an answer that comes after newer news', async () => {
    const [ana, ben] = await strangers('Ana', 'Ben');
    const { call } = ana.api;
    ana.api.call = async (endpoint, input) => {
      const answer = await call(endpoint, input);
      if (endpoint === requestContact) {
        await ben.messenger.contacts.accept(ana.userId);
        await ana.sees(ben, 'accepted');
      }
      return answer;
    };
    await ana.messenger.contacts.request(ben.publicId);
    expect(await ana.messenger.contacts.list()).toMatchObject([{ state: 'accepted' }]);
  });

  it('follows a new nickname and ID', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const changes = { nickname: 'Benjamin', publicId: 'benjamin' };
    await ben.client.updateAccount(changes);
    await expect.poll(ana.messenger.contacts.list).toMatchObject([changes]);
  });

  it('keeps the name of someone who removed me', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    await ben.messenger.contacts.remove(ana.userId);
    await expect.poll(ana.messenger.contacts.list).toEqual([]);
    expect(await ana.messenger.contacts.get(ben.userId)).toEqual(profileOf(ben));
  });

  it('catches up on changes whose events expired', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const cleo = await people.signUp('Cleo');
    ana.goOffline();
    await ben.messenger.contacts.remove(ana.userId);
    await cleo.messenger.contacts.request(ana.publicId);
    await server.skip(8 * DAY_MS);
    ana.goOnline();
    await expect
      .poll(ana.messenger.contacts.list)
      .toEqual([{ ...profileOf(cleo), state: 'pending_in' }]);
  });
});

describe('a block', () => {
  const onServer = async ({ api }) => (await api.call(listContacts, {})).contacts;

  it('changes nothing that the blocked contact can ask about', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    const view = () =>
      Promise.all([
        onServer(ben),
        ben.messenger.contacts.find(ana.publicId),
        ben.messenger.devices.refresh(ana.userId),
      ]);
    const before = await view();
    await ana.messenger.contacts.block(ben.userId);
    expect(await view()).toEqual(before);
  });

  it('outlasts being removed and asked again, and holds the request until it is lifted', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    await ana.messenger.contacts.block(ben.userId);
    await ben.messenger.contacts.remove(ana.userId);
    await ben.messenger.contacts.request(ana.publicId);
    expect(await onServer(ben)).toMatchObject([{ state: 'pending_out' }]);
    expect(await onServer(ana)).toMatchObject([{ state: 'blocked' }]);

    await ana.messenger.contacts.unblock(ben.userId);
    expect(await onServer(ana)).toMatchObject([{ state: 'pending_in' }]);
  });

  it('gives the contact back when it is lifted', async () => {
    const [ana, ben] = await people.contacts('Ana', 'Ben');
    await ana.messenger.contacts.block(ben.userId);
    await ana.messenger.contacts.unblock(ben.userId);
    await expect.poll(ana.messenger.contacts.list).toMatchObject([{ state: 'accepted' }]);
  });
});
