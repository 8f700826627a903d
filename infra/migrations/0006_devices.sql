-- An account's last device cannot sign itself off the list, so it stays there, marked as erased.
ALTER TABLE devices ADD signed_out boolean NOT NULL DEFAULT false;

-- From a new device's offer until it has fetched all that the linking device hands over.
CREATE TABLE device_links (
  device_id uuid PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  sealed_offer text NOT NULL,
  prekeys jsonb NOT NULL,
  sealed_grant text,
  -- Null until the grant, and again once no more pieces can come.
  giver_id uuid REFERENCES devices ON DELETE SET NULL,
  next_position integer NOT NULL DEFAULT 0,
  moved_at bigint NOT NULL
);
CREATE INDEX device_links_by_giver ON device_links (giver_id);

CREATE TABLE handover_pieces (
  device_id uuid NOT NULL REFERENCES device_links ON DELETE CASCADE,
  position integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (device_id, position)
);
-- Ciphertext does not compress.
ALTER TABLE handover_pieces ALTER bytes SET STORAGE EXTERNAL;

-- The chain that took a device off its list, kept for that device to check. It names no account,
-- so it can outlast a deleted one.
CREATE TABLE revocations (
  device_id uuid PRIMARY KEY,
  lists jsonb NOT NULL,
  expires_at bigint NOT NULL
);
CREATE INDEX revocations_by_age ON revocations (expires_at);
