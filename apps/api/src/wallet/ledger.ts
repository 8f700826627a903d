import { Refusal } from '@waxwing/shared/errors';
import { balancesChanged } from '@waxwing/shared/wallet/events';
import type { LedgerAccount } from '@waxwing/shared/wallet/ledger';
import { uniq } from 'es-toolkit';
import type { Context } from '../context';
import { ledger } from '../db/schema/wallet';
import { databaseErrorOf, type Transaction } from '../db/transaction';
import { deviceIdsOf } from '../users/queries';

export type Transfer = Omit<typeof ledger.$inferInsert, 'at'>;

export const debit = (fromAccount: LedgerAccount, fromOwner: string) => ({
  fromAccount,
  fromOwner,
});

export const credit = (toAccount: LedgerAccount, toOwner: string) => ({ toAccount, toOwner });

function explain(error: unknown): never {
  const isOverdraft = databaseErrorOf(error)?.constraint === 'no_overdraft';
  throw isOverdraft ? new Refusal('NOT_ENOUGH_COINS') : error;
}

/**
 * The one way that coins move. PostgreSQL keeps the balances and refuses an overdraft. Answers
 * with whether anything moved: a transfer whose key is in the ledger already is left out.
 */
export async function post({ clock, relay }: Context, tx: Transaction, ...transfers: Transfer[]) {
  const at = clock();
  const { rowCount } = await tx
    .insert(ledger)
    .values(transfers.map((transfer) => ({ ...transfer, at })))
    .onConflictDoNothing({ target: [ledger.kind, ledger.key] })
    .catch(explain);
  if (!rowCount) return false;

  const owners = uniq(transfers.flatMap(({ fromOwner, toOwner }) => [fromOwner, toOwner]));
  const deviceIds = await deviceIdsOf(tx, owners);
  tx.afterCommit(() => relay.notify(deviceIds, balancesChanged, {}));
  return true;
}
