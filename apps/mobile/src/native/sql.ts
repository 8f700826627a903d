import type { Sql, SqlStatement } from '@waxwing/client/parts';
import type { Database, Done, Fail, ResultSet, SqliteStorage } from 'react-native-sqlite-storage';

// The library's own promises resolve an open before it has happened, and reject with plain objects.
function settle<Result>(start: (done: Done<Result>, fail: Fail) => void) {
  return new Promise<Result>((resolve, reject) => {
    start(resolve, (failure) => reject(new Error(failure.message, { cause: failure })));
  });
}

const execute = (database: Database, ...statement: SqlStatement) =>
  settle<ResultSet>((done, fail) => database.executeSql(...statement, done, fail));

async function open(sqlite: SqliteStorage) {
  // The default location is the one that iOS leaves out of backups.
  const database = await settle<Database>((done, fail) =>
    sqlite.openDatabase({ name: 'waxwing.db', location: 'default' }, done, fail),
  );
  // Otherwise deleted messages and spent keys would linger in the file's free pages.
  await execute(database, 'PRAGMA secure_delete = ON', []);
  return database;
}

export function createSql(sqlite: SqliteStorage): Sql {
  let opening: Promise<Database> | undefined;

  // A failed open is tried again by the next call: the file is locked until the first unlock.
  const connect = () =>
    (opening ??= open(sqlite).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));

  return {
    async query<Row>(...statement: SqlStatement) {
      const { rows } = await execute(await connect(), ...statement);
      return rows.raw() as Row[];
    },
    async batch(statements) {
      const database = await connect();
      // Not `transaction`, which commits at the first `await`.
      await settle((done, fail) => database.sqlBatch(statements, done, fail));
    },
  };
}
