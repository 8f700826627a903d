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

/** Gathers devices' acks and stores them together. A device's own rows go as it acks them. */
export class CursorLog {
  private readonly unsaved = new Map<string, Position>();
  private saving = Promise.resolve();

  constructor(private readonly context: Context) {}

  record(position: Position) {
    if (this.unsaved.size === 0) setTimeout(() => void this.flush(), FLUSH_AFTER_MS).unref();
    this.unsaved.set(position.deviceId + position.streamId, position);
  }

  flush() {
    this.saving = this.saving
      .then(() => this.save())
      .catch((err: unknown) => this.context.log.warn({ err }, 'could not store cursors'));
    return this.saving;
  }

  private async save() {
    const positions = [...this.unsaved.values()];
    if (positions.length === 0) return;
    this.unsaved.clear();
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
