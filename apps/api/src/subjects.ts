import { authJobs } from './auth/jobs';
import { billingJobs } from './billing/jobs';
import { callJobs } from './calls/jobs';
import type { Context } from './context';
import { deviceJobs } from './devices/jobs';
import { groupJobs } from './groups/jobs';
import type { Job } from './jobs';
import { mediaJobs } from './media/discard';
import type { ServerParts } from './parts';
import { pushJobs } from './push/jobs';
import { relayJobs } from './relay/discard';
import { serveAuth } from './routes/auth';
import { serveBilling } from './routes/billing';
import { serveCalls } from './routes/calls';
import { serveContacts } from './routes/contacts';
import { serveDevices } from './routes/devices';
import { serveGroups } from './routes/groups';
import { serveMedia } from './routes/media';
import { serveOperators } from './routes/operator';
import { servePages } from './routes/pages';
import { servePrekeys } from './routes/prekeys';
import { servePush } from './routes/push';
import type { Router } from './routes/router';
import { serveSignals } from './routes/signals';
import { serveSupport } from './routes/support';
import { serveUsers } from './routes/users';
import { serveWallet } from './routes/wallet';
import { supportJobs } from './support/jobs';
import { walletJobs } from './wallet/expiry';
import type { SocketRequests } from './ws/requests';

export interface Wiring {
  context: Context;
  parts: ServerParts;
  router: Router;
  requests: SocketRequests;
}

/** Everything that the server answers. */
export function serveSubjects({ context, parts, router, requests }: Wiring) {
  serveAuth(router, context, parts);
  serveUsers(router, context);
  serveDevices(router, context);
  serveContacts(router, context);
  servePrekeys(router, context);
  serveSignals(requests, context);
  serveGroups(router, requests, context);
  serveMedia(router, context);
  serveCalls(requests, context);
  servePush(router, context);
  serveWallet(router, requests, context);
  serveBilling(router, context, parts);
  serveSupport(router, context, parts);
  serveOperators(router, context, parts);
  if (parts.pagesDirectory) servePages(router, context, parts.pagesDirectory);
}

/** Everything that it does unasked. */
export const jobsOf = (context: Context, parts: ServerParts): Job[] => [
  ...relayJobs(context),
  ...authJobs(context),
  ...deviceJobs(context),
  ...groupJobs(context),
  ...mediaJobs(context),
  ...callJobs(context),
  ...pushJobs(context),
  ...walletJobs(context),
  ...billingJobs(context, parts),
  ...supportJobs(context),
];
