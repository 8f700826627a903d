import { expect, test, vi } from 'vitest';
import { createSql } from './sql';

function setUp(rows = []) {
  const ran = [];
  const database = {
    executeSql: vi.fn((text, parameters, done) => {
      ran.push([text, parameters]);
      setImmediate(done, { rows: { raw: () => rows } });
    }),
    sqlBatch: vi.fn((statements, done) => {
      ran.push(statements);
      setImmediate(done);
    }),
  };
  const openDatabase = vi.fn((file, done) => setImmediate(done, database));
  return { ran, database, openDatabase, sql: createSql({ openDatabase }) };
}

const failWith =
  (message) =>
  (...args) =>
    setImmediate(args.at(-1), { message, code: 0 });

test('early calls share one open and run in order', async () => {
  const { sql, ran, openDatabase } = setUp([{ id: 1 }]);
  const inserts = [
    ['INSERT INTO notes VALUES (?)', [1]],
    ['INSERT INTO notes VALUES (?)', [2]],
  ];
  const select = ['SELECT id FROM notes WHERE id = ?', [1]];

  const [, rows] = await Promise.all([sql.batch(inserts), sql.query(...select)]);

  expect(rows).toEqual([{ id: 1 }]);
  expect(ran).toEqual([inserts, select]);
  expect(openDatabase).toHaveBeenCalledOnce();
});

test('a failed open rejects the call, and the next call opens again', async () => {
  const { sql, openDatabase } = setUp();
  openDatabase.mockImplementationOnce(failWith('Could not open database'));
  await expect(sql.query('SELECT 1', [])).rejects.toThrow('Could not open database');
  expect(await sql.query('SELECT 1', [])).toEqual([]);
});

test('a failed query or batch rejects with an Error that gives the reason', async () => {
  const { sql, database } = setUp();
  database.sqlBatch.mockImplementationOnce(failWith('database or disk is full'));
  const failure = await sql.batch([['DELETE FROM notes', []]]).catch((error) => error);
  expect(failure).toBeInstanceOf(Error);
  expect(failure.message).toBe('database or disk is full');

  database.executeSql.mockImplementationOnce(failWith('no such table: notes'));
  await expect(sql.query('SELECT id FROM notes', [])).rejects.toThrow('no such table');
});
