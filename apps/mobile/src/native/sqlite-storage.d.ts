// The published typings lack `sqlBatch` and give `executeSql` the wrong callbacks.
declare module 'react-native-sqlite-storage' {
  export type Done<Result> = (result: Result) => void;
  export type Fail = (failure: { message: string }) => void;

  type Parameters = readonly (string | number)[];

  export interface ResultSet {
    rows: { raw(): unknown[] };
  }

  export interface Database {
    executeSql(sql: string, parameters: Parameters, done: Done<ResultSet>, fail: Fail): void;
    sqlBatch(
      statements: readonly (readonly [string, Parameters])[],
      done: Done<undefined>,
      fail: Fail,
    ): void;
  }

  export interface SqliteStorage {
    openDatabase(
      file: { name: string; location: 'default' },
      done: Done<Database>,
      fail: Fail,
    ): void;
  }

  const sqliteStorage: SqliteStorage;
  export default sqliteStorage;
}
