import {
  refreshTokens,
  registerDevice,
  requestCode,
  verifyCode,
} from '@waxwing/shared/accounts/endpoints';
import { findSession } from '../auth/authenticate';
import type { Couriers } from '../auth/delivery';
import { rotateSession } from '../auth/sessions';
import { sendCode, signIn } from '../auth/sign-in';
import type { Context } from '../context';
import { admitDevice } from '../users/devices';
import { bearerTokenOf, routeOf, type Router } from './router';

export function serveAuth(router: Router, context: Context, couriers: Couriers) {
  const anySession = router.guardedBy(async (request, rate) => {
    const session = await findSession(context, bearerTokenOf(request));
    await context.limiter.spend(routeOf(request), session.id, rate);
    return session;
  });

  router.anyone(requestCode, ({ address }) => sendCode(context, couriers, address));
  router.anyone(verifyCode, (input) => signIn(context, input));
  router.anyone(refreshTokens, (input) => rotateSession(context, input));
  anySession(registerDevice, (input, session) => admitDevice(context, session, input));
}
