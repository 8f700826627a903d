import { contacts } from '@waxwing/api/db/schema/accounts';
import { groupMembers } from '@waxwing/api/db/schema/groups';
import { seedAccounts } from '@waxwing/dev/accounts/seed';
import { MAX_INCOMING_REQUESTS } from '@waxwing/shared/contacts/limits';
import {
  JOIN_REQUEST_LIFETIME_MS,
  MAX_DESCRIPTION_GRAPHEMES,
  MAX_GROUP_NAME_GRAPHEMES,
  MAX_GROUPS_PER_ACCOUNT,
  MAX_LINKS,
} from '@waxwing/shared/groups/limits';
import { HOUR_MS } from '@waxwing/shared/time';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startAccountTests } from '../accounts/setup';
import { codeOf } from '../groups/setup';

const { server, people } = await startAccountTests();

const LONGEST_EMOJI = '👩🏽‍❤️‍💋‍👨🏿';

test('requests to one account stop at their limit, until it answers one', async () => {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((name) => people.signUp(name)),
  );
  const askers = await seedAccounts(server.context, MAX_INCOMING_REQUESTS - 1);
  const waiting = { ownerId: ana.userId, state: 'pending_in', createdAt: 0 };
  await server.db
    .insert(contacts)
    .values(askers.map(({ userId }) => ({ ...waiting, contactId: userId })));
  const ask = ({ messenger }) => codeOf(messenger.contacts.request(ana.publicId));

  expect([await ask(ben), await ask(cleo)]).toEqual(['accepted', 'NO_SUCH_USER']);
  await ana.messenger.contacts.remove(ben.userId);
  expect(await ask(cleo)).toBe('accepted');
});

test('an account founds and joins groups up to its limit', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const { groups } = ana.messenger;
  const first = await groups.create('First');
  await server.db.execute(sql`
    WITH copies AS (
      INSERT INTO groups (id, roster, key_period_ends_at, created_at)
      SELECT gen_random_uuid(), roster, key_period_ends_at, created_at
      FROM groups, generate_series(3, ${MAX_GROUPS_PER_ACCOUNT}) WHERE id = ${first} RETURNING id
    )
    INSERT INTO group_members
      (group_id, user_id, state, seat_id, seat, sealing_key, sealing_key_at, joined_at)
    SELECT copies.id, user_id, state, seat_id, seat, sealing_key, sealing_key_at, joined_at
    FROM copies, group_members WHERE group_id = ${first}`);

  expect(await codeOf(groups.create('Last'))).toBe('accepted');
  expect(await codeOf(groups.create('One more'))).toBe('TOO_MANY_GROUPS');
  const link = await ben.messenger.groups.links.create(await ben.messenger.groups.create('His'));
  expect(await codeOf(groups.joining.join(link))).toBe('TOO_MANY_GROUPS');
});

test('a group takes its longest name and description, and its last link', async () => {
  const { groups } = (await people.signUp('Ana')).messenger;
  const name = LONGEST_EMOJI.repeat(MAX_GROUP_NAME_GRAPHEMES);
  const description = LONGEST_EMOJI.repeat(MAX_DESCRIPTION_GRAPHEMES);
  const groupId = await groups.create(name);
  await groups.describe(groupId, description);
  expect(await groups.get(groupId)).toMatchObject({ name, description });

  for (let made = 0; made < MAX_LINKS; made++) await groups.links.create(groupId);
  expect(await codeOf(groups.links.create(groupId))).toBe('TOO_MANY_LINKS');
});

test('a request to join waits for 30 days', async () => {
  const [ana, ben] = await people.contacts('Ana', 'Ben');
  const { groups } = ana.messenger;
  const groupId = await groups.create('Birders');
  await groups.changeSettings(groupId, { approveJoins: true });
  await ben.messenger.groups.joining.join(await groups.links.create(groupId));
  const requests = () => server.db.$count(groupMembers, eq(groupMembers.userId, ben.userId));

  await server.skip(JOIN_REQUEST_LIFETIME_MS - HOUR_MS);
  expect(await requests()).toBe(1);
  await server.skip(HOUR_MS);
  expect(await requests()).toBe(0);
});
