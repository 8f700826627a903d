CREATE DOMAIN ledger_account AS text CHECK (VALUE IN ('store', 'coins', 'gifts', 'bag'));

-- A row is both entries of one transfer, a debit and an equal credit, so none can be unbalanced.
-- An owner is a user or a bag. No foreign key ties it down: the books outlive a deleted account.
CREATE TABLE ledger (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL
    CHECK (kind IN ('purchase', 'refund', 'gift', 'bag', 'claim', 'bag_refund', 'reversal')),
  key text NOT NULL,
  from_owner uuid NOT NULL,
  from_account ledger_account NOT NULL,
  to_owner uuid NOT NULL,
  to_account ledger_account NOT NULL,
  coins integer NOT NULL CHECK (coins > 0),
  -- The gift or the bag.
  subject_id uuid,
  reason text CHECK (reason ~ '\S'),
  at bigint NOT NULL,
  CONSTRAINT once_a_key UNIQUE (kind, key),
  CONSTRAINT reversals_give_a_reason CHECK ((kind = 'reversal') = (reason IS NOT NULL)),
  CONSTRAINT gifts_are_not_spent CHECK (from_account <> 'gifts' OR kind = 'reversal'),
  CONSTRAINT refunds_go_to_the_store CHECK (kind <> 'refund' OR to_account = 'store')
);
CREATE INDEX ledger_debits ON ledger (from_owner, from_account, id);
CREATE INDEX ledger_credits ON ledger (to_owner, to_account, id);

CREATE TABLE balances (
  owner uuid NOT NULL,
  account ledger_account NOT NULL,
  coins bigint NOT NULL,
  PRIMARY KEY (owner, account)
) WITH (fillfactor = 70);

CREATE FUNCTION post_to_balances() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  overdrawn boolean;
BEGIN
  WITH entries (owner, account, coins, needs_cover) AS (
    SELECT from_owner, from_account, -coins, from_account <> 'store' AND kind <> 'refund' FROM added
    UNION ALL
    SELECT to_owner, to_account, coins, false FROM added
  ), posted AS (
    -- Sorted, so that transfers lock the balances that they share in one order.
    INSERT INTO balances SELECT owner, account, sum(coins) FROM entries GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (owner, account) DO UPDATE SET coins = balances.coins + excluded.coins
    RETURNING *
  )
  SELECT bool_or(needs_cover AND posted.coins < 0) INTO overdrawn
  FROM posted JOIN entries USING (owner, account);

  IF overdrawn THEN
    RAISE check_violation
      USING MESSAGE = 'only a refund may take a balance below zero', CONSTRAINT = 'no_overdraft';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER post_to_balances AFTER INSERT ON ledger REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION post_to_balances();

CREATE FUNCTION refuse_rewriting() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = 'coins move only by adding to the ledger';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewriting();

CREATE TRIGGER follows_the_ledger BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON balances
  FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_rewriting();

-- Gifts and bags outlast their group, since a dispute may come later.
CREATE TABLE gift_transfers (
  id uuid PRIMARY KEY,
  from_id uuid REFERENCES users ON DELETE SET NULL,
  to_id uuid REFERENCES users ON DELETE SET NULL,
  group_id uuid,
  gift_item_id text NOT NULL,
  coins integer NOT NULL,
  created_at bigint NOT NULL
);
CREATE INDEX gifts_by_giver ON gift_transfers (from_id);
CREATE INDEX gifts_by_recipient ON gift_transfers (to_id);

CREATE TABLE lucky_bags (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  total_coins integer NOT NULL,
  shares integer NOT NULL,
  -- Once the bag has expired, what went back to its sender.
  remaining_coins integer NOT NULL,
  remaining_shares integer NOT NULL CHECK (remaining_shares BETWEEN 0 AND remaining_coins),
  state text NOT NULL CHECK (state IN ('open', 'emptied', 'expired')),
  created_at bigint NOT NULL,
  expires_at bigint NOT NULL,
  CHECK ((state = 'emptied') = (remaining_coins = 0))
);
CREATE INDEX open_bags_by_expiry ON lucky_bags (expires_at) WHERE state = 'open';
CREATE INDEX open_bags_by_group ON lucky_bags (group_id) WHERE state = 'open';

CREATE TABLE lucky_bag_claims (
  bag_id uuid NOT NULL REFERENCES lucky_bags,
  position integer NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  seat_id uuid NOT NULL,
  coins integer NOT NULL,
  claimed_at bigint NOT NULL,
  PRIMARY KEY (bag_id, position),
  CONSTRAINT one_claim_each UNIQUE (user_id, bag_id)
);
