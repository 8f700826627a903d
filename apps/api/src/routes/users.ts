import { getAccount, getDeviceLists, updateAccount } from '@waxwing/shared/accounts/endpoints';
import type { Context } from '../context';
import { changeAccount, readAccount } from '../users/account';
import { readDeviceLists } from '../users/devices';
import type { Router } from './router';

export function serveUsers(router: Router, context: Context) {
  router.device(getAccount, (_, { userId }) => readAccount(context, userId));
  router.device(updateAccount, (changes, caller) => changeAccount(context, caller, changes));
  router.device(getDeviceLists, ({ userId }) => readDeviceLists(context, userId));
}
