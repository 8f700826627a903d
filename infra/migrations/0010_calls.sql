-- Nothing here refers to users or groups: a call must still end in order when one is deleted, and
-- its row goes within the hour.
CREATE TABLE call_sessions (
  id uuid PRIMARY KEY,
  conversation_id text NOT NULL,
  chat jsonb NOT NULL,
  media_meeting_id uuid NOT NULL,
  started_by uuid NOT NULL,
  started_as uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('voice', 'video')),
  rings boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('ringing', 'active', 'ended', 'missed', 'declined')),
  outcome text,
  revision integer NOT NULL,
  started_at bigint NOT NULL,
  answered_at bigint,
  ended_at bigint
);
CREATE UNIQUE INDEX one_live_call_per_chat ON call_sessions (conversation_id) WHERE ended_at IS NULL;
CREATE INDEX calls_ringing ON call_sessions (started_at) WHERE state = 'ringing';
CREATE INDEX calls_by_end ON call_sessions (ended_at);

-- Those who are in a live call, or were rung for it.
CREATE TABLE call_parties (
  call_id uuid NOT NULL REFERENCES call_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL,
  member uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('ringing', 'busy', 'declined', 'joined')),
  device_id uuid,
  leg jsonb,
  position integer,
  seen_at bigint,
  PRIMARY KEY (call_id, user_id)
);
CREATE INDEX call_parties_by_user ON call_parties (user_id);
