import { StorageError } from '@waxwing/client/store/records';
import { openStore } from '@waxwing/client/store/store';
import { createNodePrimitives } from '@waxwing/crypto/node-primitives';
import { dumpSql } from '@waxwing/dev/stand-ins/dump-sql';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { noop, orderBy, range } from 'es-toolkit';
import fc from 'fast-check';
import nodeCrypto from 'node:crypto';
import { expect, test, vi } from 'vitest';

const primitives = createNodePrimitives(nodeCrypto);
const key = primitives.randomBytes(32);
const notes = { name: 'notes', keyOf: ({ id }) => id, rankOf: ({ at }) => at };

async function emptyStore() {
  const sql = await memorySql();
  return { sql, store: await openStore({ sql, primitives }, key) };
}

test('records are sealed at rest, and open after a restart with the right key only', async () => {
  const { sql, store } = await emptyStore();
  const written = range(1000).map((at) => ({ id: `note ${at}`, at, text: 'meet at the gate' }));
  await store.write((tx) => written.forEach((note) => tx.put(notes, note)));

  expect(await dumpSql(sql)).not.toContain('the gate');
  expect(await (await openStore({ sql, primitives }, key)).list(notes)).toEqual(written);
  const thief = await openStore({ sql, primitives }, primitives.randomBytes(32));
  await expect(thief.list(notes)).rejects.toThrow(StorageError);
});

test('a record that is moved to another key does not open', async () => {
  const { sql, store } = await emptyStore();
  await store.write((tx) => tx.put(notes, { id: 'a', at: 1 }));
  await sql.batch([['UPDATE records SET key = ?', ['b']]]);

  await expect(store.get(notes, 'b')).rejects.toThrow(StorageError);
});

test('a write that throws saves nothing and has no effect', async () => {
  const { store } = await emptyStore();
  const effects = [];
  const failing = store.write((tx) => {
    tx.put(notes, { id: 'a', at: 1 });
    tx.afterCommit(() => effects.push('ran'));
    throw new Error('midway');
  });

  await expect(failing).rejects.toThrow('midway');
  expect([await store.list(notes), effects]).toEqual([[], []]);
});

test('a database from a newer app is left alone', async () => {
  const { sql } = await emptyStore();
  await sql.batch([['INSERT INTO migrations VALUES (?)', [1000]]]);

  await expect(openStore({ sql, primitives }, key)).rejects.toThrow('newer');
});

test('a transaction reads its own changes exactly as they are then saved', async () => {
  const { store } = await emptyStore();
  const at = fc.integer({ min: 0, max: 5 });
  const step = fc.record({
    act: fc.constantFrom('put', 'put', 'put', 'delete', 'clear'),
    note: fc.record({ id: fc.constantFrom(...'abcdef'), at }),
    undone: fc.boolean(),
  });
  const view = { before: { rank: 4, key: 'c' }, descending: true, limit: 3 };
  const viewOf = (model) =>
    orderBy(
      model.filter(({ at, id }) => at < 4 || (at === 4 && id < 'c')),
      ['at', 'id'],
      ['desc'],
    ).slice(0, 3);

  async function play(tx, model, { act, note, undone }) {
    await tx
      .attempt(() => {
        tx[act](notes, { put: note, delete: note.id, clear: note.at }[act]);
        if (undone) throw new Error();
      })
      .catch(noop);
    if (undone) return model;
    const kept = model.filter(({ id, at }) => (act === 'clear' ? at > note.at : id !== note.id));
    return act === 'put' ? [...kept, note] : kept;
  }

  const matchesModel = fc.asyncProperty(
    fc.array(fc.array(step), { maxLength: 4 }),
    async (writes) => {
      let model = [];
      await store.write((tx) => tx.clear(notes));
      for (const steps of writes) {
        await store.write(async (tx) => {
          for (const next of steps) {
            model = await play(tx, model, next);
            expect(await tx.list(notes, view)).toEqual(viewOf(model));
            expect(await tx.get(notes, 'a')).toEqual(model.find(({ id }) => id === 'a'));
          }
        });
        expect(await store.list(notes)).toEqual(orderBy(model, ['at', 'id'], ['asc']));
      }
    },
  );
  await fc.assert(matchesModel, { seed: 1, numRuns: 150 });
});

test('watchers hear of writes in bulk together, and of any other at once', async () => {
  const { store } = await emptyStore();
  const drafts = { ...notes, name: 'drafts' };
  const heard = [];
  store.watch((shelfNames) => heard.push(shelfNames));

  for (const at of range(3)) {
    await store.write((tx) => tx.put(notes, { id: `note ${at}`, at }), { inBulk: true });
  }
  await store.write((tx) => tx.put(drafts, { id: 'draft', at: 0 }));
  expect(heard).toEqual([['drafts']]);
  store.endBulk();
  expect(heard).toEqual([['drafts'], ['notes']]);

  await store.write((tx) => tx.delete(notes, 'note 0'), { inBulk: true });
  await vi.waitUntil(() => heard.length === 3, { timeout: 30_000 });
});
