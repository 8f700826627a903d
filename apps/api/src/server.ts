import { SECOND_MS } from '@waxwing/shared/time';
import { authenticate as identify } from './auth/authenticate';
import type { Context } from './context';
import { connect } from './db/connection';
import { transact } from './db/transaction';
import { groupGate } from './groups/gate';
import { schedule } from './jobs';
import { dropAttachmentsBetween } from './media/discard';
import { serveHealth } from './operations/health';
import { createMetrics } from './operations/metrics';
import type { ServerParts } from './parts';
import { RateLimiter } from './rate-limiter';
import { connectRedis } from './redis';
import { Bus } from './relay/bus';
import { directGate } from './relay/direct-gate';
import { Relay } from './relay/relay';
import { startRelay } from './relay/start';
import { createHttpServer } from './routes/http-server';
import { createRouter } from './routes/router';
import type { Settings } from './settings';
import { jobsOf, serveSubjects } from './subjects';
import { SocketRequests } from './ws/requests';
import { LISTEN_BACKLOG, serveSockets } from './ws/socket-server';

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function openContext(
  settings: Settings,
  { clock, log, pushGateways = {} }: Pick<ServerParts, 'clock' | 'log' | 'pushGateways'>,
) {
  const db = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : undefined;
  const bus = new Bus(redis);
  const context: Context = {
    settings,
    clock,
    log,
    db,
    transact: (work) => transact(db.$client, work),
    relay: new Relay(bus, clock),
    limiter: new RateLimiter(redis),
    pushGateways,
  };
  async function disconnect() {
    bus.close();
    redis?.disconnect();
    await db.$client.end();
  }
  return { context, bus, pool: db.$client, disconnect };
}

export async function startServer(settings: Settings, parts: ServerParts) {
  const { HOST, PORT, METRICS_PORT, DRAIN_SECONDS } = settings;
  const { context, bus, pool, disconnect } = await openContext(settings, parts);
  const authenticate = (token: string) => identify(context, token);
  const draining = new AbortController();
  const metrics = createMetrics();

  const { app } = await createHttpServer(context);
  const requests = new SocketRequests(context.limiter);
  metrics.timeRequests(app);
  serveHealth(app, context, draining.signal);
  serveSubjects({ context, parts, requests, router: createRouter(app, context, authenticate) });
  const url = await app.listen({ host: HOST, port: PORT, backlog: LISTEN_BACKLOG });

  const relay = startRelay(context, bus, {
    direct: (tx, submissions) => directGate(tx, submissions, dropAttachmentsBetween),
    group: groupGate(context),
  });
  const commit = metrics.timeCommits(relay.commit);
  const sockets = serveSockets(app.server, { context, hub: relay.hub, requests, commit });
  const jobs = jobsOf(context, parts);
  const schedules = jobs.map((job) => schedule(context, job));

  metrics.gauge('waxwing_sockets', 'Open sockets.', sockets.count);
  metrics.gauge(
    'waxwing_database_waiting',
    'Queries with no connection yet.',
    () => pool.waitingCount,
  );
  const exporter = METRICS_PORT ? await metrics.listen(HOST, METRICS_PORT) : undefined;

  return {
    url,
    context,
    jobs,
    /** Sends the devices to other processes a few at a time, while requests are still answered. */
    async drain() {
      draining.abort();
      await sockets.close(DRAIN_SECONDS * SECOND_MS);
    },
    async close() {
      const stopping = schedules.map((stop) => stop());
      await Promise.all([sockets.close(), app.close(), exporter?.close(), ...stopping]);
      await relay.close();
      await disconnect();
    },
  };
}
