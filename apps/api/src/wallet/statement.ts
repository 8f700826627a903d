import type { StatementQuery } from '@waxwing/shared/wallet/endpoints';
import type { Balances, UserAccount } from '@waxwing/shared/wallet/ledger';
import { STATEMENT_PAGE_SIZE } from '@waxwing/shared/wallet/limits';
import { and, desc, eq, inArray, isNotNull, lt, sql, type Column } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connection';
import { pageOf } from '../db/page';
import { users } from '../db/schema/accounts';
import { groups } from '../db/schema/groups';
import { balances, giftTransfers, ledger, luckyBags } from '../db/schema/wallet';

export async function balancesOf(db: Database, userId: string): Promise<Balances> {
  const rows = await db.select().from(balances).where(eq(balances.owner, userId));
  const heldIn = (account: UserAccount) => rows.find((row) => row.account === account)?.coins ?? 0;
  return { coins: heldIn('coins'), gifts: heldIn('gifts') };
}

/** Debits and credits are paged apart, each along its index, so a long history costs no more. */
function newestIds(db: Database, userId: string, { account, before }: StatementQuery) {
  const isEarlier = before === undefined ? undefined : lt(ledger.id, before);
  const side = (ownerColumn: Column, accountColumn: Column) =>
    db
      .select({ id: ledger.id })
      .from(ledger)
      .where(and(eq(ownerColumn, userId), eq(accountColumn, account), isEarlier))
      .orderBy(desc(ledger.id))
      .limit(STATEMENT_PAGE_SIZE + 1);
  return unionAll(
    side(ledger.fromOwner, ledger.fromAccount),
    side(ledger.toOwner, ledger.toAccount),
  );
}

export async function readStatement(db: Database, userId: string, query: StatementQuery) {
  const reversal = alias(ledger, 'reversal');
  const isCredit = and(eq(ledger.toOwner, userId), eq(ledger.toAccount, query.account));
  const otherParty = sql`coalesce(nullif(${ledger.fromOwner}, ${userId}), nullif(${ledger.toOwner}, ${userId}))`;
  const rows = await db
    .select({
      id: ledger.id,
      kind: ledger.kind,
      coins: sql<number>`CASE WHEN ${isCredit} THEN ${ledger.coins} ELSE -${ledger.coins} END`,
      at: ledger.at,
      giftItemId: giftTransfers.giftItemId,
      nickname: users.nickname,
      groupName: sql<string | null>`${groups.roster} #>> '{settings,name}'`,
      reason: ledger.reason,
      reversed: isNotNull(reversal.id).mapWith(Boolean),
    })
    .from(ledger)
    .leftJoin(giftTransfers, eq(giftTransfers.id, ledger.subjectId))
    .leftJoin(luckyBags, eq(luckyBags.id, ledger.subjectId))
    .leftJoin(groups, eq(groups.id, sql`coalesce(${giftTransfers.groupId}, ${luckyBags.groupId})`))
    .leftJoin(users, eq(users.id, otherParty))
    .leftJoin(
      reversal,
      and(eq(reversal.kind, 'reversal'), eq(reversal.key, sql`${ledger.id}::text`)),
    )
    .where(inArray(ledger.id, newestIds(db, userId, query)))
    .orderBy(desc(ledger.id));
  return pageOf(rows, STATEMENT_PAGE_SIZE, ({ id }) => id);
}
