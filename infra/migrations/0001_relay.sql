-- One stream for each device and each group. Its row is the lock that orders its envelopes.
CREATE TABLE streams (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('device', 'group')),
  head bigint NOT NULL DEFAULT 0,
  floor bigint NOT NULL DEFAULT 0,
  message_floor bigint NOT NULL DEFAULT 0,
  last_sent_at bigint NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);
CREATE INDEX group_streams ON streams (kind) WHERE kind = 'group';

-- No foreign key to streams: every writer already holds that row's lock.
CREATE TABLE envelopes (
  stream_id uuid NOT NULL,
  seq bigint NOT NULL,
  kind text NOT NULL,
  sent_at bigint NOT NULL,
  lasting boolean NOT NULL,
  id uuid,
  sender_id uuid,
  recipient_id uuid,
  last_for uuid[],
  urgency text,
  frame text NOT NULL,
  PRIMARY KEY (stream_id, seq)
);
CREATE INDEX envelopes_by_age ON envelopes (sent_at) WHERE NOT lasting;
-- Ciphertext does not compress.
ALTER TABLE envelopes ALTER frame SET STORAGE EXTERNAL;

-- No index holds seq, so that moving a cursor touches no index.
CREATE TABLE cursors (
  device_id uuid NOT NULL,
  stream_id uuid NOT NULL,
  seq bigint NOT NULL,
  until bigint,
  PRIMARY KEY (device_id, stream_id)
) WITH (fillfactor = 50);
CREATE INDEX cursors_by_stream ON cursors (stream_id);
CREATE INDEX ending_cursors ON cursors (until) WHERE until IS NOT NULL;

CREATE TABLE acks (
  sender_id uuid NOT NULL,
  id uuid NOT NULL,
  sent_at bigint NOT NULL,
  alias integer,
  PRIMARY KEY (sender_id, id)
);
-- Not BRIN: new rows fill the pages that expiry empties, after which every range would look due.
CREATE INDEX acks_by_age ON acks (sent_at);

CREATE TABLE jobs (
  name text PRIMARY KEY,
  due_at bigint NOT NULL
);
