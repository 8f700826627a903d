import { Refusal } from '@waxwing/shared/errors';
import { SECOND_MS } from '@waxwing/shared/time';
import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { batched } from '../db/batcher';

const DATABASE_TIMEOUT_MS = 2 * SECOND_MS;

/** `/health` tells a supervisor not to restart us; `/ready` tells a balancer to send us work. */
export function serveHealth(app: FastifyInstance, { db }: Context, draining: AbortSignal) {
  // Anyone may ask, so all who ask together share one query.
  const databaseAnswers = batched(Infinity, async (askers: null[]) => {
    const answered = await withTimeout(() => db.execute(sql`SELECT`), DATABASE_TIMEOUT_MS).then(
      () => true,
      () => false,
    );
    return askers.map(() => answered);
  });

  app.get('/health', () => ({}));
  app.get('/ready', async () => {
    if (draining.aborted) throw new Refusal('UNREACHABLE', { message: 'Shutting down.' });
    if (await databaseAnswers(null)) return {};
    throw new Refusal('UNREACHABLE', { message: 'PostgreSQL does not answer.' });
  });
}
