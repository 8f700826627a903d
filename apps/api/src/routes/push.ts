import { getPushKey, registerPush } from '@waxwing/shared/push/endpoints';
import type { Context } from '../context';
import { saveToken } from '../push/tokens';
import { serverKeysFrom } from '../push/web/server-keys';
import type { Router } from './router';

export function servePush(router: Router, context: Context) {
  const { publicKey } = serverKeysFrom(context.settings.AUTH_SECRET);
  router.device(getPushKey, () => ({ serverKey: publicKey }));
  router.device(registerPush, (input, caller) => saveToken(context, caller, input));
}
