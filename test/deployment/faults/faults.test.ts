import { StorageError } from '@waxwing/client/store/records';
import { HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { chunk, countBy, noop, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPeople } from '../../support/people';
import { expectBalancedBooks } from '../../system/wallet/books';
import { startBalancer } from '../cluster/balancer';
import { startCluster } from '../cluster/cluster';
import { Circle } from './circle';
import { signUpPlayer } from './player';
import { STRIKES } from './strikes';
import { Wire } from './wire';

// In each round, every circle makes `trades` trades of five coin operations.
const RUNS = {
  short: { rounds: 8, messages: 125, trades: 2, timeout: 10 * MINUTE_MS },
  long: { rounds: 100, messages: 1000, trades: 10, timeout: 3 * HOUR_MS },
};
const { rounds, messages, trades, timeout } = RUNS[process.env.FAULT_RUN ?? 'short'];
const SEED = Number(process.env.FAULT_SEED ?? 1);
const STRIKES_A_ROUND = 3;
const ROUNDS_BETWEEN_AUDITS = 10;

const cluster = await startCluster(3);
const balancer = cluster.own(await startBalancer(cluster.servers));
const people = cluster.own(createPeople({ url: balancer.url, inbox: cluster.inbox }));
const wire = new Wire();
const players = await Promise.all(
  ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay'].map((name) => signUpPlayer(people, wire, name)),
);
const circles = await Promise.all(
  chunk(players, 3).map((trio) => Circle.form(cluster.context, trio)),
);
const voices = circles.flatMap((circle) => circle.voices);

let draws = 0;
const draw = (arbitrary, numRuns) =>
  fc.sample(fc.noBias(arbitrary), { seed: SEED * 10_000 + draws++, numRuns });

/** Dealt from shuffled packs, so that even a short run meets each fault several times. */
function dealStrikes() {
  const pack = Object.values(STRIKES);
  const packs = draw(fc.shuffledSubarray(pack, { minLength: pack.length }), rounds);
  return chunk(packs.flat(), STRIKES_A_ROUND).slice(0, rounds);
}

function playRound(strikes) {
  const shares = countBy(draw(fc.nat(voices.length - 1), messages), Number);
  return Promise.all([
    ...strikes.map(async (strike) => {
      const [moment, luck] = draw(fc.nat(), 2);
      await wire.afterMessages(1 + (moment % messages));
      await strike({ cluster, balancer, players }, luck);
    }),
    ...voices.map((voice, index) => voice.say(shares[index] ?? 0)),
    ...circles.map(async (circle) => {
      for (let made = 0; made < trades; made++) await circle.trade();
    }),
  ]);
}

async function audit(round) {
  for (const circle of circles) {
    await circle.expectChatsWhole();
    await circle.expectCoinsRight(cluster.context);
  }
  await expectBalancedBooks(cluster.context);
  expect([...wire.repeated], 'envelopes stored twice').toEqual([]);
  expect([...wire.repairs], 'envelopes that did not open').toEqual([]);
  console.log(
    `Seed ${SEED} holds after ${round * STRIKES_A_ROUND} faults,`,
    `${sumBy(circles, (circle) => circle.coinOperations)} coin operations and`,
    `${sumBy(voices, ({ said }) => said.length)} messages,`,
    `of which ${sumBy(voices, ({ retried }) => retried.size)} needed a tap on retry.`,
  );
}

test('no fault loses, repeats, reorders or spoils a message or a coin', { timeout }, async () => {
  const complaints = vi.spyOn(console, 'error').mockImplementation(noop);
  onTestFinished(() => complaints.mockRestore());

  for (const [index, strikes] of dealStrikes().entries()) {
    const round = index + 1;
    await playRound(strikes);
    if (round % ROUNDS_BETWEEN_AUDITS === 0 || round === rounds) await audit(round);
  }

  // A crashed app finds its storage gone. Any other complaint is a fault of the client's own.
  expect(complaints.mock.calls.filter(([error]) => !(error instanceof StorageError))).toEqual([]);
  for (const server of cluster.servers) expect(await server.stop('SIGTERM')).toBe(0);
});
