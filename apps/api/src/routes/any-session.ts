import { findSession, type Session } from '../auth/authenticate';
import type { Context } from '../context';
import { bearerTokenOf, routeOf, type Guard } from './router';

/** Also admits a session that has no device yet. */
export const anySession =
  (context: Context): Guard<Session> =>
  async (request, rate) => {
    const session = await findSession(context, bearerTokenOf(request));
    await context.limiter.spend(routeOf(request), session.id, rate);
    return session;
  };
