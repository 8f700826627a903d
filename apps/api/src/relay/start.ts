import type { Context } from '../context';
import { connect } from '../db/connection';
import { transact } from '../db/transaction';
import type { Bus } from './bus';
import { createLanes, LANES, type Gates } from './lanes';
import { Hub } from './hub';

const READING_CONNECTIONS = 4;

function withOwnPool(shared: Context, size: number) {
  const db = connect(shared.settings.DATABASE_URL, size, shared.log, 'by key');
  const context: Context = { ...shared, db, transact: (work) => transact(db.$client, work) };
  return { context, close: () => db.$client.end() };
}

/**
 * Commits and pumps each have connections of their own, so that a rush of requests, or of devices
 * that come back for their backlogs, delays nobody else.
 */
export function startRelay(shared: Context, bus: Bus, gates: Gates) {
  const writing = withOwnPool(shared, LANES);
  const reading = withOwnPool(shared, READING_CONNECTIONS);
  const hub = new Hub(reading.context, bus);
  return {
    hub,
    commit: createLanes(writing.context, bus, gates),
    async close() {
      await hub.close();
      await Promise.all([writing.close(), reading.close()]);
    },
  };
}
