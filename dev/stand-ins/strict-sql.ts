import type { Database } from '@sqlite.org/sqlite-wasm';
import type { Sql, SqlStatement, SqlValue } from '@waxwing/client/parts';

/** Android 7 ships SQLite 3.9, so syntax that came later would work here and fail there. */
const MISSING_ON_PHONES: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  FTS5: /\bfts5\b/i,
  'JSON functions': /\bjsonb?(_\w+)?\s*\(|->/i,
  'window functions': /\)\s*(OVER|FILTER)\b/i,
  'row values':
    /(^|[^\w\s]|\b(WHERE|AND|OR|ON))\s*\(\s*[\w.]+(\s*,\s*[\w.]+)+\s*\)\s*([<>=]|IN\b)/i,
  'STRICT tables': /\)\s*(WITHOUT\s+ROWID\s*,\s*)?STRICT\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'DROP or RENAME COLUMN': /\b(DROP|RENAME)\s+COLUMN\b/i,
  'IIF, TRUE or FALSE': /\b(IIF|TRUE|FALSE)\b/i,
  'several statements in one string': /^(?!\s*CREATE\s+TRIGGER)[^;]*;\s*\S/i,
};

/** Android's driver binds numbers as numbers in these statements, and as text in every other. */
const BINDS_NUMBERS = /^\s*(INSERT|UPDATE|DELETE)\b/i;

function checkSyntax(sql: string) {
  const withoutLiterals = sql.replace(/'[^']*'/g, "''");
  for (const [feature, pattern] of Object.entries(MISSING_ON_PHONES)) {
    if (pattern.test(withoutLiterals)) throw new Error(`A phone cannot run ${feature}: ${sql}`);
  }
}

function bindings(sql: string, parameters: readonly SqlValue[]) {
  if (!parameters.every((value) => typeof value === 'string' || Number.isFinite(value))) {
    throw new Error(`A phone binds only text and finite numbers: ${sql}`);
  }
  if (parameters.length === 0) return undefined;
  return BINDS_NUMBERS.test(sql) ? [...parameters] : parameters.map(String);
}

/** Gives a WebAssembly database the limits and quirks of the phone's driver. */
export function strictSql(database: Database): Sql {
  const checked = new Set<string>();

  function run([sql, parameters]: SqlStatement) {
    if (!checked.has(sql)) checkSyntax(sql);
    checked.add(sql);
    return database.selectObjects(sql, bindings(sql, parameters)).map((row) => ({ ...row }));
  }

  // The phone's driver never answers, or fails, before its caller has returned.
  const later = <Result>(work: () => Result) => Promise.resolve().then(work);

  return {
    query: <Row>(...statement: SqlStatement) => later(() => run(statement) as Row[]),
    batch: (statements) => later(() => database.transaction(() => statements.forEach(run))),
  };
}
