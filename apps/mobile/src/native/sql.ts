import type { Sql, SqlStatement } from '@waxwing/client/parts';
import type { Database, Done, Fail, ResultSet, SqliteStorage } from 'react-native-sqlite-storage';

// The library's own promises resolve an open before it has happened, and reject with plain objects.
function settle<Result>(start: (done: Done<Result>, fail: Fail) => void) {
  return new Promise<Result>((resolve, reject) => {
    start(resolve, (failure) => reject(new Error(failure.message, { cause: failure })));
  });
}

// The default location is the one that iOS leaves out of backups.
const open = (sqlite: SqliteStorage) =>
  settle<Database>((done, fail) =>
    sqlite.openDatabase({ name: 'waxwing.db', location: 'default' }, done, fail),
  );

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
      const database = await connect();
      const { rows } = await settle<ResultSet>((done, fail) =>
        database.executeSql(...statement, done, fail),
      );
      return rows.raw() as Row[];
    },
    async batch(statements) {
      const database = await connect();
      // Not `transaction`, which commits at the first `await`.
      await settle((done, fail) => database.sqlBatch(statements, done, fail));
    },
  };
}
