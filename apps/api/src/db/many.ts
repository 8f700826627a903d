import { sql, type SQLWrapper } from 'drizzle-orm';

// Drizzle binds one parameter for each value, which is slow by the thousand and fails at 65,535.
// These bind one for the whole list.

export const isAnyOf = (column: SQLWrapper, values: readonly (string | number)[]) =>
  sql`${column} = ANY(${sql.param(values)})`;

/** `rows` as a table named `given`, with the PostgreSQL type of each column that a query reads. */
export function given<Row extends object>(
  rows: readonly Row[],
  types: Partial<Record<keyof Row, string>>,
) {
  const columns = Object.entries(types).map(([name, type]) => `"${name}" ${String(type)}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) AS given(${sql.raw(columns.join(', '))})`;
}
