import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { given } from '../db/many';

/** An ack that is lost in this time only makes the device skip rows that it already has. */
const FLUSH_AFTER_MS = 250;

interface Position {
  deviceId: string;
  streamId: string;
  seq: number;
}

const keyOf = ({ deviceId, streamId }: Position) => deviceId + streamId;

/** Gathers devices' acks and stores them together. A device's own rows go as it acks them. */
export class CursorLog {
  private readonly unsaved = new Map<string, Position>();
  private saving = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly context: Context) {}

  record(position: Position) {
    this.timer ??= setTimeout(() => void this.flush(), FLUSH_AFTER_MS);
    this.unsaved.set(keyOf(position), position);
  }

  async close() {
    await this.flush();
    clearTimeout(this.timer);
  }

  private flush() {
    return (this.saving = this.saving.then(() => this.saveOrKeep()));
  }

  /** A row whose ack was dropped would later be reported to its sender as undelivered. */
  private async saveOrKeep() {
    const positions = [...this.unsaved.values()];
    this.unsaved.clear();
    clearTimeout(this.timer);
    this.timer = undefined;
    try {
      if (positions.length > 0) await this.save(positions);
    } catch (err) {
      this.context.log.warn({ err }, 'could not store cursors');
      for (const position of positions)
        if (!this.unsaved.has(keyOf(position))) this.record(position);
    }
  }

  private async save(positions: readonly Position[]) {
    await this.context.db.execute(sql`
      WITH moved AS (
        UPDATE cursors SET seq = given.seq
        FROM ${given(positions, { deviceId: 'uuid', streamId: 'uuid', seq: 'bigint' })}
        WHERE device_id = "deviceId" AND stream_id = "streamId" AND cursors.seq < given.seq
        RETURNING device_id, stream_id, cursors.seq
      )
      DELETE FROM envelopes USING moved
      WHERE moved.stream_id = moved.device_id
        AND envelopes.stream_id = moved.stream_id AND envelopes.seq <= moved.seq`);
  }
}
