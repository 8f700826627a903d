import { getAccount, updateAccount } from '@waxwing/shared/accounts/endpoints';
import { deleteAccount } from '@waxwing/shared/devices/endpoints';
import type { Context } from '../context';
import { changeAccount, readAccount } from '../users/account';
import { eraseOwnAccount } from '../users/deletion';
import type { Router } from './router';

export function serveUsers(router: Router, context: Context) {
  router.device(getAccount, (_, { userId }) => readAccount(context, userId));
  router.device(updateAccount, (changes, caller) => changeAccount(context, caller, changes));
  router.device(deleteAccount, ({ proof }, caller) => eraseOwnAccount(context, caller, proof));
}
