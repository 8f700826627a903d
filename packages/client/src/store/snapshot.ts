import type { SqlStatement } from '../parts';
import type { PlacedRecord, Row } from './records';
import { WarmRecords } from './warm-records';

/** Bounds one read where records are tiny. */
const MAX_READ_ROWS = 1000;

const IN_SPAN = 'position > ? AND position <= ?';

/** The shelf of that name, and those whose names go on from it with a slash. */
const IN_FAMILY = 'shelf = ? OR (shelf > ? AND shelf < ?)';
const boundsOf = (family: string) => [family, `${family}/`, `${family}/~`];

export const DROP_SNAPSHOT: SqlStatement = ['DELETE FROM snapshot', []];

export const familyOf = (shelf: string) => shelf.split('/', 1)[0];

/** Moves whole families of shelves to another device, as they all stood at one moment. */
export class PortableRecords extends WarmRecords {
  /** Copies each section's families in one batch. Answers with how many records each section has. */
  async takeSnapshot(sections: readonly (readonly string[])[]) {
    const copies = sections.flatMap((families, section) =>
      families.map((family): SqlStatement => [
        `INSERT INTO snapshot (section, shelf, key, rank, sealed)
         SELECT ?, shelf, key, rank, sealed FROM records WHERE ${IN_FAMILY}`,
        [section, ...boundsOf(family)],
      ]),
    );
    await this.batch([DROP_SNAPSHOT, ...copies]);
    const counts = await this.query<{ section: number; count: number }>(
      'SELECT section, count(*) AS count FROM snapshot GROUP BY section',
      [],
    );
    return sections.map((_, index) => counts.find(({ section }) => section === index)?.count ?? 0);
  }

  /** The records after the first `from`, up to `to`, within so much room. At least one. */
  async readSnapshot(from: number, to: number, characters: number): Promise<PlacedRecord[]> {
    const count = await this.countFitting(from, Math.min(to - from, MAX_READ_ROWS), characters);
    const rows = await this.query<Row & { shelf: string; rank: number }>(
      `SELECT shelf, key, rank, sealed FROM snapshot WHERE ${IN_SPAN} ORDER BY position`,
      [from, from + count],
    );
    return Promise.all(
      rows.map(async ({ sealed, ...place }) => ({
        ...place,
        value: await this.open(place.shelf, { key: place.key, sealed }),
      })),
    );
  }

  dropSnapshot() {
    return this.batch([DROP_SNAPSHOT]);
  }

  /** Bypasses the writer and its listeners, so it is only for a store that no messenger has open. */
  async restore(records: readonly PlacedRecord[]) {
    await this.batch(await this.insertsFor(records));
    this.forgetAll();
  }

  /** Undoes `restore`, on the same terms. */
  async discardFamilies(families: readonly string[]) {
    await this.batch(
      families.map((family) => [`DELETE FROM records WHERE ${IN_FAMILY}`, boundsOf(family)]),
    );
    this.forgetAll();
  }

  /** Doubles from one record, since measuring a record means reading it. */
  private async countFitting(from: number, most: number, characters: number) {
    let count = 1;
    let size = await this.sizeOfSpan(from, count);
    while (count < most) {
      const more = Math.min(count, most - count);
      size += await this.sizeOfSpan(from + count, more);
      if (size > characters) break;
      count += more;
    }
    return count;
  }

  private async sizeOfSpan(from: number, count: number) {
    const [span] = await this.query<{ size: number }>(
      `SELECT total(length(sealed)) AS size FROM snapshot WHERE ${IN_SPAN}`,
      [from, from + count],
    );
    return span?.size ?? 0;
  }
}
