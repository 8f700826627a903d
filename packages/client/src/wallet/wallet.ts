import { readBalances, readStatement, type StatementQuery } from '@waxwing/shared/wallet/endpoints';
import { balancesChanged } from '@waxwing/shared/wallet/events';
import type { UserAccount } from '@waxwing/shared/wallet/ledger';
import { Mutex } from 'async-mutex';
import type { Message } from '../conversations/message';
import { messagesOf } from '../conversations/shelves';
import type { Core } from '../core';
import { showPresents } from './arrivals';
import { createBags } from './bags';
import { createOrders } from './orders';
import { celebrations, knownBalances, knownStatements } from './shelves';

/** One read at a time, so that an old answer never replaces a new one. All who wait share the next. */
function followBalances({ api, store, socket, inBackground }: Core) {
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

const createStatements = ({ api, store }: Core) => ({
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

type Celebrated = Pick<Message, 'conversationId' | 'id'>;

const createCelebrations = ({ store }: Core) => ({
  async due(conversationId: string) {
    const due = await store.get(celebrations, conversationId);
    return due && store.get(messagesOf(conversationId), due.id);
  },

  repeat: ({ conversationId, id }: Celebrated) =>
    store.write((tx) => tx.put(celebrations, { conversationId, id })),

  finish: ({ conversationId, id }: Celebrated) =>
    store.write(async (tx) => {
      const due = await tx.get(celebrations, conversationId);
      if (due?.id === id) tx.delete(celebrations, conversationId);
    }),
});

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
