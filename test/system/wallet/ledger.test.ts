import { ledger } from '@waxwing/api/db/schema/wallet';
import { databaseErrorOf } from '@waxwing/api/db/transaction';
import { credit, debit } from '@waxwing/api/wallet/ledger';
import { creditPurchase, refundPurchase } from '@waxwing/api/wallet/purchases';
import { reverseTransfer } from '@waxwing/api/wallet/reversal';
import { balancesOf, readStatement } from '@waxwing/api/wallet/statement';
import { STATEMENT_PAGE_SIZE } from '@waxwing/shared/wallet/limits';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { giveCoins } from '../../support/wallet';
import { expectBalancedBooks } from './books';

const server = await startTestServer();
const { context, db } = server;
afterEach(() => expectBalancedBooks(server));
afterAll(() => server.close());

async function someoneWith(coins: number) {
  const userId = randomUUID();
  await giveCoins(server, { userId }, coins);
  return userId;
}

const coinsOf = async (userId: string) => (await balancesOf(db, userId)).coins;
const entriesOf = async (userId: string) =>
  (await readStatement(db, userId, { account: 'coins' })).entries;
const reverse = (id: number, reason = 'Charged twice') =>
  context.transact((tx) => reverseTransfer(context, tx, { id, reason }));
const refund = (userId: string, coins: number, key: string = randomUUID()) =>
  context.transact((tx) => refundPurchase(context, tx, { key, userId, coins }));

test.each([
  'UPDATE ledger SET coins = 1',
  'DELETE FROM ledger',
  'TRUNCATE ledger',
  'UPDATE balances SET coins = 1000',
  'DELETE FROM balances',
  'TRUNCATE balances',
  "INSERT INTO balances VALUES (gen_random_uuid(), 'coins', 1000)",
])('PostgreSQL refuses %s', async (statement) => {
  const failure = await db.execute(sql.raw(statement)).catch(databaseErrorOf);
  expect(failure).toMatchObject({ message: 'coins move only by adding to the ledger' });
});

test.each([
  ['no_overdraft', { coins: 11 }],
  ['ledger_coins_check', { coins: 0 }],
  ['ledger_coins_check', { coins: -1 }],
  ['gifts_are_not_spent', { fromAccount: 'gifts' }],
  ['refunds_go_to_the_store', { kind: 'refund', coins: 11 }],
  ['reversals_give_a_reason', { kind: 'reversal' }],
  ['ledger_reason_check', { kind: 'reversal', reason: ' ' }],
] as const)('PostgreSQL holds %s against a transfer with %o', async (constraint, fault) => {
  const userId = await someoneWith(10);
  const sound = { kind: 'gift', key: randomUUID(), coins: 1, at: 0 } as const;
  const transfer = {
    ...sound,
    ...debit('coins', userId),
    ...credit('gifts', randomUUID()),
    ...fault,
  };

  expect(await db.insert(ledger).values(transfer).catch(databaseErrorOf)).toMatchObject({
    constraint,
  });
  expect(await coinsOf(userId)).toBe(10);
});

test('a purchase that is reported many times at once is credited once', async () => {
  const purchase = { key: randomUUID(), userId: randomUUID(), coins: 60 };
  const answers = await Promise.all(
    range(8).map(() => context.transact((tx) => creditPurchase(context, tx, purchase))),
  );
  expect(answers.filter(Boolean)).toHaveLength(1);
  expect(await coinsOf(purchase.userId)).toBe(60);
});

test('a refund goes below zero, once, and later purchases pay the debt off', async () => {
  const userId = await someoneWith(10);
  expect([await refund(userId, 60, 'one'), await refund(userId, 60, 'one')]).toEqual([true, false]);
  expect(await coinsOf(userId)).toBe(-50);
  await giveCoins(server, { userId }, 20);
  expect(await coinsOf(userId)).toBe(-30);
});

test('a reversal adds the opposite entry with its reason, once, and is itself final', async () => {
  const userId = await someoneWith(60);
  const [purchase] = await entriesOf(userId);
  expect([await reverse(purchase.id), await reverse(purchase.id)]).toEqual([true, false]);

  const entries = await entriesOf(userId);
  expect(entries).toMatchObject([
    { kind: 'reversal', coins: -60, reason: 'Charged twice', reversed: false },
    { kind: 'purchase', coins: 60, reason: null, reversed: true },
  ]);
  await expect(reverse(entries[0].id)).rejects.toMatchObject({ code: 'NOT_REVERSIBLE' });
  await expect(reverse(0)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a reversal cannot take a balance below zero', async () => {
  const userId = await someoneWith(60);
  const [purchase] = await entriesOf(userId);
  await refund(userId, 1);
  await expect(reverse(purchase.id)).rejects.toMatchObject({ code: 'NOT_ENOUGH_COINS' });
  expect(await coinsOf(userId)).toBe(59);
});

test('a statement pages through credits and debits, newest first, with none left out', async () => {
  const userId = randomUUID();
  const amounts = range(1, STATEMENT_PAGE_SIZE + 4).map((coins) => (coins % 3 ? coins : -coins));
  for (const coins of amounts)
    await (coins > 0 ? giveCoins(server, { userId }, coins) : refund(userId, -coins));

  const first = await readStatement(db, userId, { account: 'coins' });
  const second = await readStatement(db, userId, { account: 'coins', before: first.next });
  expect([...first.entries, ...second.entries].map(({ coins }) => coins)).toEqual(
    amounts.reverse(),
  );
  expect(second.next).toBeUndefined();
});
