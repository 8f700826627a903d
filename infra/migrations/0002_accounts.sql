CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address text NOT NULL UNIQUE,
  public_id text NOT NULL UNIQUE,
  can_change_id boolean NOT NULL DEFAULT true,
  nickname text NOT NULL DEFAULT '',
  who_can_add_me text NOT NULL DEFAULT 'anyone'
    CHECK (who_can_add_me IN ('anyone', 'id_only', 'nobody')),
  created_at bigint NOT NULL
);

-- A row exists only while the device is on its account's newest list.
CREATE TABLE devices (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  identity_key text NOT NULL,
  last_seen_at bigint NOT NULL
);
CREATE INDEX devices_by_user ON devices (user_id);

CREATE TABLE device_lists (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  position integer NOT NULL,
  list jsonb NOT NULL,
  PRIMARY KEY (user_id, position)
);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  wrong_guesses integer NOT NULL,
  used_by_attempt uuid,
  expires_at bigint NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id uuid UNIQUE REFERENCES devices ON DELETE CASCADE,
  rotation_id uuid NOT NULL,
  expires_at bigint NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- One row for each direction, so that a block changes nothing that the other side can see.
CREATE TABLE contacts (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  contact_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('pending_out', 'pending_in', 'accepted', 'blocked')),
  created_at bigint NOT NULL,
  PRIMARY KEY (owner_id, contact_id),
  CHECK (owner_id <> contact_id)
);
CREATE INDEX contacts_by_contact ON contacts (contact_id);
