import { refreshTokens, requestCode, verifyCode } from '@waxwing/shared/accounts/endpoints';
import type { Couriers } from '../auth/delivery';
import { rotateSession } from '../auth/sessions';
import { sendCode, signIn } from '../auth/sign-in';
import type { Context } from '../context';
import type { Router } from './router';

export function serveAuth(router: Router, context: Context, couriers: Couriers) {
  router.anyone(requestCode, (input, visitor) =>
    sendCode(context, couriers, 'sign-in', { ...input, ...visitor }),
  );
  router.anyone(verifyCode, (input) => signIn(context, input));
  router.anyone(refreshTokens, (input) => rotateSession(context, input));
}
