import { readBalances, readStatement, type StatementQuery } from '@waxwing/shared/wallet/endpoints';
import { balancesChanged } from '@waxwing/shared/wallet/events';
import type { UserAccount } from '@waxwing/shared/wallet/ledger';
import { Mutex } from 'async-mutex';
import type { Core } from '../core';
import { knownBalances, knownStatements } from './shelves';

/** One read at a time, so that an old answer never replaces a new one. All who wait share the next. */
export function followBalances({ api, store, socket, inBackground }: Core) {
  const reading = new Mutex();
  let next: Promise<void> | undefined;
  const refresh = () =>
    (next ??= reading.runExclusive(async () => {
      next = undefined;
      const balances = await api.call(readBalances, {});
      await store.write((tx) => tx.put(knownBalances, balances));
    }));

  socket.events.on('ready', () => inBackground(refresh()));
  socket.onNotice(balancesChanged, () => inBackground(refresh()));
  return { refresh, balances: () => store.get(knownBalances) };
}

export const createStatements = ({ api, store }: Core) => ({
  async statement(query: StatementQuery) {
    const page = await api.call(readStatement, query);
    const { account, before } = query;
    if (before === undefined) {
      await store.write((tx) => tx.put(knownStatements, { account, entries: page.entries }));
    }
    return page;
  },

  knownStatement: async (account: UserAccount) =>
    (await store.get(knownStatements, account))?.entries ?? [],
});
