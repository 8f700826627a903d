import {
  appStoreNotification,
  getSubscription,
  presentReceipt,
} from '@waxwing/shared/billing/endpoints';
import { findCoinPack } from '@waxwing/shared/billing/products';
import { Refusal } from '@waxwing/shared/errors';
import { takeNotification, takeTransaction } from '../billing/app-store/receipts';
import { leadingSubscription } from '../billing/membership';
import { checkWithPlay } from '../billing/play/checks';
import type { Stores } from '../billing/stores';
import type { Context } from '../context';
import type { Router } from './router';

function required<Part>(store: Part | undefined) {
  if (!store) throw new Refusal('STORE_UNAVAILABLE', { message: 'This store is not set up.' });
  return store;
}

export function serveBilling(router: Router, context: Context, { appStore, play }: Stores) {
  router.device(getSubscription, async (_, { userId }) => ({
    subscription: await leadingSubscription(context.db, userId, context.clock()),
  }));

  router.device(presentReceipt, async ({ store, productId, receipt }, { userId }) => ({
    outcome:
      store === 'app_store'
        ? await takeTransaction(context, required(appStore), receipt, userId)
        : await checkWithPlay(context, required(play), {
            token: receipt,
            kind: findCoinPack(productId) ? 'coins' : 'plan',
            presenterId: userId,
          }),
  }));

  router.anyone(appStoreNotification, ({ signedPayload }) =>
    takeNotification(context, required(appStore), signedPayload),
  );
}
