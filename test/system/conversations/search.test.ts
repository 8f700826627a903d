import { History } from '@waxwing/client/conversations/history';
import { wordsOf } from '@waxwing/client/conversations/message';
import { createSearch } from '@waxwing/client/conversations/search';
import { searchPagesOf } from '@waxwing/client/conversations/search-pages';
import { messagesOf } from '@waxwing/client/conversations/shelves';
import { createTimeline } from '@waxwing/client/conversations/timeline';
import { openStore } from '@waxwing/client/store/store';
import { dumpSql } from '@waxwing/dev/stand-ins/dump-sql';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { nodePrimitives as primitives } from '@waxwing/dev/stand-ins/node-parts';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

async function emptyPhone() {
  const sql = await memorySql();
  const store = await openStore({ sql, primitives }, primitives.randomBytes(32));
  const history = new History(Date.now, randomUUID);
  const add = (tx, chat, id, sentAt, body) =>
    history.add(tx, chat, {
      id,
      sentAt,
      mine: true,
      status: 'sent',
      content: { type: 'text', body },
    });
  return { sql, store, history, add, search: createSearch({ store, history }) };
}

const [odd, even] = ['odd', 'even'].map((id) => ({ kind: 'direct', id }));
const idsOf = (results) => results.map(({ message }) => message.id);

test('results come newest first across chats, lead to their place, and leave no word at rest', async () => {
  const { sql, store, add, search } = await emptyPhone();
  await store.write(async (tx) => {
    for (let n = 1; n <= 600; n++) {
      await add(tx, n % 2 ? odd : even, `m${n}`, n, `Lantern #${n}. ${'paper '.repeat(200)}`);
    }
  });
  expect(idsOf(await search('LANTERN', { limit: 3 }))).toEqual(['m600', 'm599', 'm598']);
  expect(idsOf(await search('lantern', { within: odd, limit: 2 }))).toEqual(['m599', 'm597']);
  expect(await search('  ', { limit: 3 })).toEqual([]);

  const [{ chat, message }] = await search('paper #3.', { limit: 3 });
  const around = (side) => createTimeline(store).page(chat.id, { [side]: message, limit: 2 });
  expect(await around('after')).toMatchObject([{ id: 'm7' }, { id: 'm5' }]);
  expect(await around('before')).toMatchObject([{ id: 'm1' }]);
  expect(await dumpSql(sql)).not.toMatch(/lantern/i);
});

test('the search pages hold exactly the texts that stand, after any run of changes', async () => {
  const change = fc.record({
    kind: fc.constantFrom(
      'add',
      'add',
      'add',
      'add',
      'move',
      'edit',
      'remove',
      'retract',
      'discard',
    ),
    id: fc.nat(15).map(String),
    at: fc.integer({ min: 1, max: 20 }),
    body: fc
      .tuple(fc.constantFrom('a', 'b'), fc.constantFrom(1, 9000))
      .map(([letter, count]) => letter.repeat(count)),
  });
  const writes = fc.array(fc.array(change, { maxLength: 10 }), { minLength: 2, maxLength: 5 });

  const property = fc.asyncProperty(writes, async (batches) => {
    const { store, history, add } = await emptyPhone();
    const apply = {
      add: (tx, { id, at, body }) => add(tx, odd, id, at, body),
      move: (tx, { id, at }) =>
        history.update(tx, odd, id, (message) => ({ ...message, sentAt: at })),
      edit: (tx, { id, body }) =>
        history.update(tx, odd, id, (message) => ({ ...message, content: { type: 'text', body } })),
      remove: (tx, { id }) => history.remove(tx, odd, id),
      retract: (tx, { id }) => history.retract(tx, odd, id, 'author'),
      discard: (tx, { at }) => history.discard(tx, odd, at),
    };
    for (const changes of batches) {
      await store.write(async (tx) => {
        for (const each of changes) await apply[each.kind](tx, each);
      });
    }
    const standing = (await store.list(messagesOf(odd.id)))
      .filter(({ content }) => wordsOf(content))
      .map(({ id, sentAt, content }) => [id, sentAt, content.body]);
    const filed = (await store.list(searchPagesOf(odd.id))).flatMap(({ entries }) => entries);
    expect(filed.map(([, at]) => at)).toEqual(standing.map(([, at]) => at));
    expect(filed.toSorted()).toEqual(standing.toSorted());
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
