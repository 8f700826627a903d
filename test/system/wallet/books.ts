import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { TestServer } from '../../support/server';

/** Adds the ledger up afresh, and compares it with every table that follows from it. */
export async function expectBalancedBooks({ db }: Pick<TestServer, 'db'>) {
  const { rows: faults } = await db.execute(sql`
    WITH entries (owner, account, coins) AS (
      SELECT from_owner, from_account, -coins FROM ledger
      UNION ALL SELECT to_owner, to_account, coins FROM ledger
    ), summed AS (SELECT owner, account, sum(coins) AS coins FROM entries GROUP BY 1, 2)
    SELECT 'balance' AS fault, owner AS id FROM summed FULL JOIN balances USING (owner, account)
    WHERE summed.coins IS DISTINCT FROM balances.coins
    UNION ALL
    SELECT 'bag', id FROM lucky_bags FULL JOIN (SELECT * FROM balances WHERE account = 'bag') held
      ON owner = id
    WHERE coins IS DISTINCT FROM CASE state WHEN 'expired' THEN 0 ELSE remaining_coins END
    UNION ALL
    SELECT 'claims', id FROM lucky_bags LEFT JOIN lucky_bag_claims ON bag_id = id GROUP BY id
    HAVING coalesce(sum(coins), 0) + remaining_coins <> total_coins
      OR count(coins) + remaining_shares <> shares
    UNION ALL
    SELECT 'gift', subject_id
    FROM gift_transfers gift FULL JOIN (SELECT * FROM ledger WHERE kind = 'gift') paid
      ON subject_id = gift.id
    WHERE gift.coins IS DISTINCT FROM paid.coins`);
  expect(faults).toEqual([]);
}
