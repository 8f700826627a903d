import { authenticate } from './auth/authenticate';
import type { Context } from './context';
import { connect } from './db/connection';
import { transact } from './db/transaction';
import { groupGate } from './groups/gate';
import { schedule } from './jobs';
import type { ServerParts } from './parts';
import { RateLimiter } from './rate-limiter';
import { connectRedis } from './redis';
import { Bus } from './relay/bus';
import { createCommitter, type Commit } from './relay/committer';
import { directGate } from './relay/direct-gate';
import { Hub } from './relay/hub';
import { Relay } from './relay/relay';
import { createHttpServer } from './routes/http-server';
import { createRouter } from './routes/router';
import type { Settings } from './settings';
import { jobsOf, serveSubjects } from './subjects';
import { SocketRequests } from './ws/requests';
import { serveSockets } from './ws/socket-server';

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

/** Direct chats and groups commit apart, so that a long change to a roster delays no direct chat. */
function commitByAddressee(context: Context, bus: Bus): Commit {
  const toDevices = createCommitter(context, bus, directGate);
  const toGroup = createCommitter(context, bus, groupGate(context));
  return (submission) => (submission.envelope.post ? toGroup(submission) : toDevices(submission));
}

export async function startServer(settings: Settings, parts: ServerParts) {
  const { clock, log } = parts;
  const db = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : undefined;
  const bus = new Bus(redis);
  const context: Context = {
    settings,
    clock,
    log,
    db,
    transact: (work) => transact(db, work),
    relay: new Relay(bus, clock),
    limiter: new RateLimiter(redis),
  };

  const identify = (token: string) => authenticate(context, token);
  const { app } = await createHttpServer(context);
  const requests = new SocketRequests(context.limiter);
  serveSubjects({ context, parts, requests, router: createRouter(app, context, identify) });

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const hub = new Hub(context, bus);
  const commit = commitByAddressee(context, bus);
  const sockets = serveSockets(app.server, {
    context,
    hub,
    requests,
    commit,
    authenticate: identify,
  });
  const jobs = jobsOf(context, parts);
  const schedules = jobs.map((job) => schedule(context, job));

  return {
    url,
    context,
    jobs,
    async close() {
      await Promise.all([sockets.close(), app.close(), ...schedules.map((stop) => stop())]);
      await hub.close();
      bus.close();
      redis?.disconnect();
      await db.$client.end();
    },
  };
}
