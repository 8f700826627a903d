import * as api from '@waxwing/shared/wallet/endpoints';
import type { Context } from '../context';
import { listClaims, sendBag } from '../wallet/bags';
import { createClaiming } from '../wallet/claims';
import { sendGift } from '../wallet/gifts';
import { balancesOf, readStatement } from '../wallet/statement';
import type { SocketRequests } from '../ws/requests';
import type { Router } from './router';

export function serveWallet(router: Router, requests: SocketRequests, context: Context) {
  const { db } = context;
  const claimShare = createClaiming(context);

  router.device(api.readBalances, (_, { userId }) => balancesOf(db, userId));
  router.device(api.readStatement, (query, { userId }) => readStatement(db, userId, query));
  router.device(api.sendGift, (order, caller) => sendGift(context, caller, order));
  router.device(api.sendBag, (order, caller) => sendBag(context, caller, order));
  router.device(api.listClaims, ({ bagId }, caller) => listClaims(context, caller, bagId));
  requests.handle(api.claimShare, ({ bagId }, caller) => claimShare(caller, bagId));
}
