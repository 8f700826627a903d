-- The highest tier among a user's subscriptions, kept here because every profile shows it.
ALTER TABLE users
  ADD tier text NOT NULL DEFAULT 'none' CHECK (tier IN ('none', 'vip', 'svip', 'blackgold')),
  ADD tier_expires_at bigint;
CREATE INDEX users_by_tier_expiry ON users (tier_expires_at) WHERE tier_expires_at IS NOT NULL;

-- Purchases outlast a deleted account, without its id, so that no old receipt counts afresh.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('app_store', 'play')),
  original_transaction_id text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  product_id text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('vip', 'svip', 'blackgold')),
  bought_at bigint NOT NULL,
  expires_at bigint NOT NULL,
  revoked boolean NOT NULL,
  reported_at bigint NOT NULL,
  auto_renew boolean NOT NULL,
  next_product_id text,
  grace_ends_at bigint,
  renewal_reported_at bigint NOT NULL,
  PRIMARY KEY (store, original_transaction_id)
);
CREATE INDEX subscriptions_by_user ON subscriptions (user_id);

CREATE TABLE coin_purchases (
  store text NOT NULL CHECK (store IN ('app_store', 'play')),
  transaction_id text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Whether any account has had the coins. One bought outside the app waits for its phone.
  claimed boolean NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  coins integer NOT NULL CHECK (coins > 0),
  refunded_coins integer NOT NULL CHECK (refunded_coins BETWEEN 0 AND coins),
  reported_at bigint NOT NULL,
  created_at bigint NOT NULL,
  PRIMARY KEY (store, transaction_id)
);
CREATE INDEX coin_purchases_by_user ON coin_purchases (user_id);

-- Purchases that Play must be asked about again: pending, not yet acknowledged, or renewing.
CREATE TABLE play_checks (
  token text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('plan', 'coins')),
  presenter_id uuid REFERENCES users ON DELETE SET NULL,
  due_at bigint NOT NULL
);
CREATE INDEX play_checks_by_due ON play_checks (due_at);
CREATE INDEX play_checks_by_presenter ON play_checks (presenter_id);
