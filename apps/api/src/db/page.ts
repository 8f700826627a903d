/** Takes one row more than a page, which tells whether another page follows. */
export function pageOf<Row>(rows: Row[], size: number, cursorOf: (row: Row) => number) {
  const entries = rows.slice(0, size);
  const last = entries.at(-1);
  return { entries, next: last && rows.length > size ? cursorOf(last) : undefined };
}
