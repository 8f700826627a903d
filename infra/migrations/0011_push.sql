-- A token lasts only as long as its device is signed in.
CREATE TABLE push_tokens (
  device_id uuid PRIMARY KEY REFERENCES sessions (device_id) ON DELETE CASCADE,
  address text NOT NULL UNIQUE,
  token jsonb NOT NULL,
  muted_until jsonb NOT NULL
);

CREATE TABLE pushes (
  device_id uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  -- No foreign key, whose check would touch the row that the relay locks.
  stream_id uuid NOT NULL,
  urgency text NOT NULL CHECK (urgency IN ('alert', 'silent')),
  seq bigint NOT NULL DEFAULT 0,
  rests_until bigint NOT NULL,
  PRIMARY KEY (device_id, stream_id, urgency)
) WITH (fillfactor = 70);

-- With envelopes_by_age this covers every row, at no cost to an ordinary message.
CREATE INDEX lasting_envelopes_by_age ON envelopes (sent_at) WHERE lasting;
