import { afterAll } from 'vitest';
import { openRawSocket } from '../../support/raw-socket';
import {
  seedAccounts,
  seedContacts,
  type Pair,
  type SeededAccount,
} from '@waxwing/dev/accounts/seed';
import { startTestServer } from '../../support/server';

/** A server for one test file, with keyless accounts that speak raw frames to it. */
export async function startRelay() {
  const server = await startTestServer();
  afterAll(() => server.close());
  return {
    server,
    connect: ({ token }: SeededAccount) => openRawSocket(server, token),
    pair: async () => {
      const pair = (await seedAccounts(server.context, 2)) as Pair;
      await seedContacts(server.context, [pair]);
      return pair;
    },
  };
}
