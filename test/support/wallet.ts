import { creditPurchase } from '@waxwing/api/wallet/purchases';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

/** Credits coins as a checked receipt does. */
export const giveCoins = (
  { context }: Pick<TestServer, 'context'>,
  { userId }: { userId: string },
  coins: number,
) => context.transact((tx) => creditPurchase(context, tx, { key: randomUUID(), userId, coins }));
