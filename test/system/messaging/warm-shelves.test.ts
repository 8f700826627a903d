import { History } from '@waxwing/client/conversations/history';
import { createSearch, holdSearch } from '@waxwing/client/conversations/search';
import { openStore } from '@waxwing/client/store/store';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { nodePrimitives } from '@waxwing/dev/stand-ins/node-parts';
import { noop, range } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const cold = { name: 'notes', keyOf: ({ id }) => id, rankOf: ({ at }) => at };
const warm = { ...cold, warm: true };

/** `pass` gets each call to the database, to hold it up or fail it. */
async function countingStore(pass = (call) => call()) {
  const database = await memorySql();
  const used = { queries: 0, opened: 0 };
  const sql = {
    batch: (statements) => pass(() => database.batch(statements)),
    query(text, parameters) {
      used.queries += 1;
      return pass(() => database.query(text, parameters));
    },
  };
  function decrypt(input, sealed) {
    used.opened += 1;
    return nodePrimitives.decrypt(input, sealed);
  }
  async function costOf(work) {
    used.queries = used.opened = 0;
    await work();
    return { ...used };
  }
  const primitives = { ...nodePrimitives, decrypt };
  return { store: await openStore({ sql, primitives }, primitives.randomBytes(32)), costOf };
}

test('reading a warm shelf again costs only what has changed', async () => {
  const { store, costOf } = await countingStore();
  await store.write((tx) => range(200).forEach((at) => tx.put(warm, { id: `n${at}`, at })));
  expect(await costOf(() => store.list(warm))).toEqual({ queries: 1, opened: 200 });
  expect(await costOf(() => store.list(warm))).toEqual({ queries: 0, opened: 0 });
  expect(await costOf(() => store.get(warm, 'n7'))).toEqual({ queries: 0, opened: 0 });

  await store.write((tx) => tx.put(warm, { id: 'n7', at: -1 }));
  expect(await costOf(() => store.list(warm))).toEqual({ queries: 1, opened: 1 });
  expect((await store.list(warm))[0]).toEqual({ id: 'n7', at: -1 });
});

test('a warm shelf agrees with the database, however reads and failing writes overlap', async () => {
  const ids = ['a', 'b', 'c'];
  const step = fc.record({
    kind: fc.constantFrom('put', 'put', 'delete', 'clear', 'list', 'get'),
    id: fc.constantFrom(...ids),
    at: fc.nat(5),
  });
  let pass = (call) => call();
  const { store } = await countingStore((call) => pass(call));
  const acts = {
    put: (id, at) => store.write((tx) => tx.put(warm, { id, at })),
    delete: (id) => store.write((tx) => tx.delete(warm, id)),
    clear: (_, at) => store.write((tx) => tx.clear(warm, at)),
    list: () => store.list(warm),
    get: (id) => store.get(warm, id),
  };

  async function agrees(scheduler, steps, failingCall) {
    let calls = 0;
    pass = async (call) => {
      await scheduler.schedule(Promise.resolve());
      if (calls++ === failingCall) throw new Error('The disk is full.');
      return scheduler.schedule(call());
    };
    const acting = steps.map(({ kind, id, at }) =>
      scheduler.schedule(Promise.resolve()).then(() => acts[kind](id, at).catch(noop)),
    );
    await scheduler.waitFor(Promise.all(acting));
    pass = (call) => call();
    for (const id of ids) expect(await store.get(warm, id)).toEqual(await store.get(cold, id));
    expect(await store.list(warm)).toEqual(await store.list(cold));
  }
  const steps = fc.array(step, { minLength: 2, maxLength: 6 });
  await fc.assert(fc.asyncProperty(fc.scheduler(), steps, fc.nat(9), agrees), {
    seed: 8,
    numRuns: 300,
  });
});

test('an open search scans again only once a result has changed', async () => {
  const { store, costOf } = await countingStore();
  const history = new History(Date.now, randomUUID);
  createSearch({ store, history });
  const chat = { kind: 'direct', id: 'chat' };
  const add = (tx, sentAt, body) => {
    const content = { type: 'text', body };
    return history.add(tx, chat, { id: `m${sentAt}`, sentAt, mine: true, status: 'sent', content });
  };
  await store.write(async (tx) => {
    for (const at of range(1, 100)) await add(tx, at, at < 3 ? 'lantern' : 'paper '.repeat(1500));
  });
  const results = holdSearch(store, 'lantern');
  expect((await costOf(() => results(5))).opened).toBeGreaterThan(40);

  await store.write((tx) => add(tx, 100, 'Anything else'));
  expect((await costOf(() => results(5))).opened).toBe(0);

  await store.write((tx) => history.retract(tx, chat, 'm2', 'author'));
  expect(await results(5)).toMatchObject([{ message: { id: 'm1' } }]);
});
