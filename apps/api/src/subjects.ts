import { Refusal } from '@waxwing/shared/errors';
import type { Context } from './context';
import type { Job } from './jobs';
import type { ServerParts } from './parts';
import { relayJobs } from './relay/discard';
import type { Gate } from './relay/gate';
import type { Router } from './routes/router';
import type { SocketRequests } from './ws/requests';

export interface Wiring {
  context: Context;
  parts: ServerParts;
  router: Router;
  requests: SocketRequests;
}

export const groupGate = (): Gate => () => Promise.reject(new Refusal('NOT_FOUND'));

/** Everything that the server answers. */
export function serveSubjects({ context, parts, router, requests }: Wiring) {}

/** Everything that it does unasked. */
export const jobsOf = (context: Context): Job[] => [...relayJobs(context)];
