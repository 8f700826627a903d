import type { Core } from '../core';
import { showPresents } from './arrivals';
import { createBags } from './bags';
import { createStatements, followBalances } from './balances';
import { createCelebrations } from './celebrations';
import { createOrders } from './orders';

/** My coins, and the gifts and lucky bags that they buy. */
export function createWallet(core: Core) {
  const { close, ...ordering } = createOrders(core);
  showPresents(core, close);
  return {
    ...followBalances(core),
    ...ordering,
    ...createBags(core),
    ...createStatements(core),
    celebrations: createCelebrations(core),
  };
}
