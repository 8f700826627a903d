import { ledger, luckyBags } from '@waxwing/api/db/schema/wallet';
import { refundBags } from '@waxwing/api/wallet/expiry';
import { creditPurchase, refundPurchase } from '@waxwing/api/wallet/purchases';
import { balancesOf } from '@waxwing/api/wallet/statement';
import { claimShare } from '@waxwing/shared/wallet/endpoints';
import { eq, inArray, sql } from 'drizzle-orm';
import { chunk, sum, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { seatOf } from '../../support/groups';
import { openRawSocket } from '../../support/raw-socket';
import { startServerProcess } from '../../support/server-process';
import { holds, ITEMS, presentsIn, startWallets } from './setup';

const SEED = 520;
const ROUNDS = 6;
const MOVES_A_ROUND = 30;
const NICKNAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli'];

const { server, group } = await startWallets();
const { context, db } = server;

const anyMove = fc.record({
  kind: fc.constantFrom(
    'gift',
    'directGift',
    'bag',
    'claim',
    'claim',
    'claim',
    'buy',
    'buy',
    'refund',
    'expire',
  ),
  who: fc.nat(NICKNAMES.length - 1),
  pick: fc.nat(1000),
  coins: fc.integer({ min: 5, max: 40 }),
  orderId: fc.uuid(),
});

async function startDoomedServer() {
  const { DATABASE_URL } = context.settings;
  const doomed = await startServerProcess('source', { DATABASE_URL });
  onTestFinished(doomed.kill);
  return doomed;
}

/** Makes moves as the players, against one of the servers. */
async function tableAt({ url }, players, groupId) {
  const sockets = await Promise.all(players.map(({ token }) => openRawSocket({ url }, token)));
  async function order(path, { who, orderId }, terms) {
    const headers = {
      authorization: `Bearer ${players[who].token}`,
      'content-type': 'application/json',
    };
    const response = await fetch(url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify({ orderId, ...terms }),
    });
    return response.json();
  }
  const lantern = { giftItemId: 'lantern', coins: ITEMS.lantern.coinCost };
  const another = ({ who, pick }) => players[(who + 1 + (pick % 4)) % players.length];
  const fromStore =
    (post) =>
    ({ who, orderId: key, coins }) =>
      context.transact((tx) => post(context, tx, { key, userId: players[who].userId, coins }));
  const moves = {
    gift: (move) => order('/gifts', move, { ...lantern, groupId, to: another(move).seatId }),
    directGift: (move) =>
      order('/gifts', move, { ...lantern, to: (move.who ? players[0] : another(move)).userId }),
    bag: (move) =>
      order('/bags', move, { groupId, totalCoins: move.coins, shares: 1 + (move.pick % 4) }),
    async claim({ who, bagId }) {
      const request = { type: 'request', id: randomUUID(), name: claimShare.name, data: { bagId } };
      const answer = () => sockets[who].all('reply', 'error').find(({ id }) => id === request.id);
      sockets[who].send(request);
      await expect.poll(answer).toBeDefined();
      return answer().data ?? { code: answer().code };
    },
    buy: fromStore(creditPurchase),
    refund: fromStore(refundPurchase),
    expire: ({ bagId }) =>
      context.transact((tx) => refundBags(context, tx, groupId, eq(luckyBags.id, bagId))),
  };
  return (move) => moves[move.kind](move);
}

/** Holds up orders after all their writes but the last, and kills their server there. */
const killMidTransaction = (doomed, startOrders) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`LOCK TABLE balances IN EXCLUSIVE MODE`);
    const answers = Promise.allSettled(startOrders());
    const isHeldUp = sql`SELECT FROM pg_locks JOIN pg_database ON oid = database
      WHERE datname = current_database() AND relation = 'balances'::regclass AND NOT granted`;
    await expect.poll(async () => (await db.execute(isHeldUp)).rowCount).toBeGreaterThan(0);
    await doomed.kill();
    expect(await answers).toContainEqual(expect.objectContaining({ status: 'rejected' }));
  });

test('racing gifts, claims, refunds, repeats and a killed server lose no coin and make none', async () => {
  const [doomed, { members, groupId }] = await Promise.all([
    startDoomedServer(),
    group(...NICKNAMES),
  ]);
  const players = await Promise.all(
    members.map(async (member) => ({
      userId: member.userId,
      seatId: await seatOf(member, groupId),
      token: await member.api.accessToken(),
    })),
  );
  for (const member of members) member.goOffline();
  const tables = [await tableAt(server, players, groupId), await tableAt(doomed, players, groupId)];

  const script = fc.sample(fc.noBias(anyMove), { seed: SEED, numRuns: ROUNDS * MOVES_A_ROUND });
  const played = [];
  for (const [round, moves] of chunk(script, MOVES_A_ROUND).entries()) {
    if (round === ROUNDS - 2) {
      const orders = moves.filter(({ kind }) => ['gift', 'directGift', 'bag'].includes(kind));
      await killMidTransaction(doomed, () => orders.map(tables[1]));
      tables[1] = tables[0];
    }
    const bagIds = played.flatMap(({ kind, ids }) => (kind === 'bag' ? ids : [])).slice(-4);
    const playTwice = async (move) => {
      const bagId = bagIds[move.pick % bagIds.length] ?? randomUUID();
      const answers = await Promise.all(tables.map((play) => play({ ...move, bagId })));
      const said = (field) => uniq(answers.flatMap((answer) => answer?.[field] ?? []));
      return { ...move, bagId, ids: said('id'), codes: said('code'), won: said('won') };
    };
    played.push(...(await Promise.all(moves.map(playTwice))));
  }
  await context.transact((tx) => refundBags(context, tx, groupId));

  const all = (field, ...kinds) =>
    played.flatMap((move) => (kinds.includes(move.kind) ? move[field] : []));
  const booked = (...kinds) => db.select().from(ledger).where(inArray(ledger.kind, kinds));
  expect(uniq(played.flatMap(({ codes }) => codes)).sort()).toEqual([
    'NOT_ENOUGH_COINS',
    'NOT_FOUND',
  ]);
  expect(
    played.filter(({ ids }) => ids.length > 1),
    'orders that were filled twice',
  ).toEqual([]);
  expect((await booked('gift', 'bag')).map(({ subjectId }) => subjectId).sort()).toEqual(
    all('ids', 'gift', 'directGift', 'bag').sort(),
  );

  const promised = played.flatMap(({ bagId, who, won }) =>
    won.map((coins) => `${bagId}:${players[who].userId} ${coins}`),
  );
  expect(promised).not.toEqual([]);
  expect((await booked('claim')).map(({ key, coins }) => `${key} ${coins}`).sort()).toEqual(
    uniq(promised).sort(),
  );

  const balances = await Promise.all(players.map(({ userId }) => balancesOf(db, userId)));
  const bought = 100 + sum(all('coins', 'buy')) - sum(all('coins', 'refund'));
  expect(sumBy(balances, ({ coins, gifts }) => coins + gifts)).toBe(bought);

  for (const [index, member] of members.entries()) {
    member.goOnline();
    await holds(member, balances[index].coins, balances[index].gifts);
    const shownIds = async () => (await presentsIn(member, groupId)).map(({ id }) => id).sort();
    await expect.poll(shownIds).toEqual(all('ids', 'gift', 'bag').sort());
  }
});
