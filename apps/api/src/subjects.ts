import { Refusal } from '@waxwing/shared/errors';
import { authJobs } from './auth/jobs';
import type { Context } from './context';
import type { Job } from './jobs';
import type { ServerParts } from './parts';
import { relayJobs } from './relay/discard';
import type { Gate } from './relay/gate';
import { serveAuth } from './routes/auth';
import { serveContacts } from './routes/contacts';
import { servePrekeys } from './routes/prekeys';
import type { Router } from './routes/router';
import { serveUsers } from './routes/users';
import type { SocketRequests } from './ws/requests';

export interface Wiring {
  context: Context;
  parts: ServerParts;
  router: Router;
  requests: SocketRequests;
}

export const groupGate = (): Gate => () => Promise.reject(new Refusal('NOT_FOUND'));

/** Everything that the server answers. */
export function serveSubjects({ context, parts, router }: Wiring) {
  serveAuth(router, context, parts);
  serveUsers(router, context);
  serveContacts(router, context);
  servePrekeys(router, context);
}

/** Everything that it does unasked. */
export const jobsOf = (context: Context): Job[] => [...relayJobs(context), ...authJobs(context)];
