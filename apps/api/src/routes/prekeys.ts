import { claimPrekeys, getPrekeyStock, uploadPrekeys } from '@waxwing/shared/direct/endpoints';
import type { Context } from '../context';
import { claimBundle } from '../prekeys/claim';
import { addToStock, readStock } from '../prekeys/stock';
import type { Router } from './router';

export function servePrekeys(router: Router, context: Context) {
  router.device(getPrekeyStock, (_, caller) => readStock(context, caller));
  router.device(uploadPrekeys, (input, caller) =>
    context.transact((tx) => addToStock(tx, caller, input)),
  );
  router.device(claimPrekeys, (input, caller) => claimBundle(context, caller, input));
}
