import { dumpSql } from '@waxwing/dev/stand-ins/dump-sql';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { expect, test } from 'vitest';

async function notes() {
  const sql = await memorySql();
  await sql.batch([
    ['CREATE TABLE notes (id INTEGER PRIMARY KEY, body TEXT)', []],
    ['INSERT INTO notes (id, body) VALUES (?, ?)', [1, 'first']],
  ]);
  return sql;
}

test('a batch that fails changes nothing', async () => {
  const sql = await notes();
  const before = await dumpSql(sql);
  const insert = 'INSERT INTO notes VALUES (?, ?)';
  const clash = sql.batch([
    [insert, [2, 'second']],
    [insert, [1, 'again']],
  ]);
  await expect(clash).rejects.toThrow('UNIQUE');
  expect(before).toContain('first');
  expect(await dumpSql(sql)).toBe(before);
});

test('a query binds numbers as text, as Android does', async () => {
  const sql = await notes();
  expect(await sql.query('SELECT typeof(?) AS type', [1])).toEqual([{ type: 'text' }]);
  expect(await sql.query('SELECT body FROM notes WHERE id = ? LIMIT ?', [1, 5])).toEqual([
    { body: 'first' },
  ]);
});

test('a time in milliseconds comes back as the same number', async () => {
  const sql = await notes();
  await sql.batch([['UPDATE notes SET id = ?', [1_800_000_000_000]]]);
  expect(await sql.query('SELECT id FROM notes', [])).toEqual([{ id: 1_800_000_000_000 }]);
});

test.each([null, undefined, true, NaN, new Uint8Array(1)])('%s cannot be bound', async (value) => {
  const sql = await notes();
  await expect(sql.batch([['UPDATE notes SET body = ?', [value]]])).rejects.toThrow('binds only');
});

test.each([
  "INSERT INTO notes VALUES (1, '') ON CONFLICT DO NOTHING",
  'DELETE FROM notes RETURNING id',
  'SELECT row_number() OVER () FROM notes',
  "SELECT json_extract(body, '$.a') FROM notes",
  "SELECT id FROM notes WHERE (id, body) < (2, '')",
  'DELETE FROM notes; DROP TABLE notes',
])('what an old phone cannot run is refused: %s', async (statement) => {
  const sql = await notes();
  await expect(sql.query(statement, [])).rejects.toThrow('A phone cannot run');
});
