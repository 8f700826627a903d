import { readFile } from 'node:fs/promises';
import { requestCode } from '@waxwing/shared/accounts/endpoints';
import { deleteAccountByCode, requestDeletionCode } from '@waxwing/shared/support/endpoints';
import { listReports, setSuspension } from '@waxwing/shared/support/operator-endpoints';
import { DAY_MS } from '@waxwing/shared/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { allSee, makeGroup } from '../../support/groups';
import { giveCoins } from '../../support/wallet';
import { refusal, startOffice } from './setup';

const { server, people, http, codeFrom, newOperator } = await startOffice();

const TABLES_ABOUT_NO_USER = ['migrations', 'jobs', 'operator_sessions'];

const deleteOnTheWeb = async (address) =>
  http.send(deleteAccountByCode, await codeFrom(requestDeletionCode, address));

test('the privacy policy accounts for every table', async () => {
  const policy = await readFile(
    new URL('../../../apps/backoffice/privacy.html', import.meta.url),
    'utf8',
  );
  const described = [...policy.matchAll(/data-tables="(.+?)"/g)].flatMap(([, names]) =>
    names.split(' '),
  );
  const { rows } = await server.db.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  expect([...described, ...TABLES_ABOUT_NO_USER].sort()).toEqual(
    rows.map(({ tablename }) => tablename).sort(),
  );
});

test('a code alone deletes an account, even a suspended one that owns a group', async () => {
  const [gone, ben] = await people.contacts('Leaving Lena', 'Ben');
  const { userId, publicId, address } = gone;
  const groupId = await makeGroup(gone, [ben]);
  await giveCoins(server, gone, 10);
  await gone.messenger.support.sendFeedback({ text: 'My last words', appVersion: '1.0.0' });
  await ben.messenger.support.report({
    target: { kind: 'contact', userId },
    reason: 'spam',
    text: '',
  });
  const operator = await newOperator();
  await operator.call(setSuspension, { userId, suspended: true, reason: 'Spam' });

  expect(await deleteOnTheWeb(address.toUpperCase())).toEqual({ hadAccount: true });

  await expect.poll(() => gone.state.status).toBe('signedOut');
  await expect.poll(async () => (await ben.messenger.contacts.get(userId))?.state).toBeUndefined();
  await allSee([ben], groupId, { state: 'dissolved' });
  const dump = await server.dump();
  for (const trace of [address, publicId, 'My last words']) expect(dump).not.toContain(trace);
  const { entries } = await operator.call(listReports, { state: 'open' });
  expect(entries).toMatchObject([{ kind: 'contact', accused: null }]);

  // Until then, the notice that she left waits for members' phones.
  await server.skip(8 * DAY_MS);
  expect(await server.dump()).not.toContain('Leaving Lena');
});

test('a code that was sent for signing in deletes nothing', async () => {
  const { address } = await people.signUp('Ana');
  const entered = await codeFrom(requestCode, address);
  await expect(http.send(deleteAccountByCode, entered)).rejects.toMatchObject(
    refusal('CODE_EXPIRED'),
  );
  expect(await server.dump()).toContain(address);
});

test('an address without an account is told so after its code, and gets none', async () => {
  expect(await deleteOnTheWeb('nobody@example.com')).toEqual({ hadAccount: false });
  expect(await server.dump()).not.toContain('nobody@example.com');
});
