-- `roster` is what the log has established. The generated columns are there for reading by eye.
CREATE TABLE groups (
  id uuid PRIMARY KEY,
  roster jsonb NOT NULL,
  name text GENERATED ALWAYS AS (roster #>> '{settings,name}') STORED,
  member_cap integer GENERATED ALWAYS AS ((roster -> 'memberCap')::integer) STORED,
  protection boolean GENERATED ALWAYS AS ((roster #> '{settings,protection}')::boolean) STORED,
  anonymous_allowed boolean
    GENERATED ALWAYS AS ((roster #> '{settings,anonymousAllowed}')::boolean) STORED,
  -- Null once dissolved. Until then it keeps the owner's account from being deleted.
  owner_id uuid REFERENCES users,
  key_used boolean NOT NULL DEFAULT false,
  key_period_ends_at bigint NOT NULL,
  rekey_at bigint,
  rekey_turn_ends_at bigint NOT NULL DEFAULT 0,
  step_asked_at bigint NOT NULL DEFAULT 0,
  created_at bigint NOT NULL,
  dissolved_at bigint
) WITH (fillfactor = 70);
CREATE INDEX groups_by_owner ON groups (owner_id);
CREATE INDEX groups_by_key_period ON groups (key_period_ends_at);
CREATE INDEX groups_to_rekey ON groups (rekey_at) WHERE rekey_at IS NOT NULL;
CREATE INDEX groups_dissolved ON groups (dissolved_at) WHERE dissolved_at IS NOT NULL;

-- The only place that ties a seat to an account. A row outlasts its seat, so that leaving and
-- coming back lifts neither a removal nor a mute.
CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  -- No cascade: a seat may leave this table only by an entry in the log.
  user_id uuid NOT NULL REFERENCES users,
  state text NOT NULL CHECK (state IN ('requested', 'active', 'removed')),
  seat_id uuid NOT NULL,
  seat jsonb NOT NULL,
  role text GENERATED ALWAYS AS (seat ->> 'role') STORED,
  muted_until bigint GENERATED ALWAYS AS ((seat -> 'mutedUntil')::bigint) STORED,
  newcomer jsonb,
  sealing_key jsonb NOT NULL,
  sealing_key_at bigint NOT NULL,
  banned boolean NOT NULL DEFAULT false,
  alias_muted_until bigint,
  last_post_at bigint NOT NULL DEFAULT 0,
  -- While the state is 'requested', the time of the request.
  joined_at bigint NOT NULL,
  left_at bigint,
  PRIMARY KEY (user_id, group_id),
  CONSTRAINT one_account_a_seat UNIQUE (group_id, seat_id),
  CHECK ((state = 'requested') = (newcomer IS NOT NULL))
);
CREATE INDEX group_requests ON group_members (group_id, joined_at) WHERE state = 'requested';
CREATE INDEX group_seated ON group_members (group_id) WHERE left_at IS NULL;
CREATE INDEX group_admins ON group_members (group_id) WHERE role <> 'member';
CREATE INDEX group_invitees ON group_members (group_id, (seat ->> 'invitedBy'))
  WHERE seat ->> 'invitedBy' IS NOT NULL;
CREATE INDEX group_alias_mutes ON group_members (alias_muted_until)
  WHERE alias_muted_until IS NOT NULL;

CREATE TABLE group_entries (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  index integer NOT NULL,
  at bigint NOT NULL,
  entry jsonb NOT NULL,
  in_lineage boolean NOT NULL,
  step_salt text,
  PRIMARY KEY (group_id, index)
);
CREATE INDEX group_lineage ON group_entries (group_id, index) WHERE in_lineage;

-- Seats that share the first byte of their id share a row, so a rekey writes 256 rows at most.
CREATE TABLE group_seals (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  shelf text NOT NULL,
  index integer NOT NULL,
  seals jsonb NOT NULL,
  superseded_at bigint,
  PRIMARY KEY (group_id, shelf, index)
);
ALTER TABLE group_seals ALTER seals SET STORAGE EXTERNAL;
CREATE INDEX group_seals_by_age ON group_seals (superseded_at, group_id);

-- The group just before the checkpoint entry at `index`.
CREATE TABLE group_snapshots (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  index integer NOT NULL,
  snapshot json NOT NULL,
  superseded_at bigint,
  PRIMARY KEY (group_id, index)
);
CREATE INDEX group_snapshots_by_age ON group_snapshots (superseded_at);

CREATE TABLE group_aliases (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Whole days since the epoch, in UTC.
  day integer NOT NULL,
  alias integer NOT NULL,
  last_post_at bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, group_id, day),
  UNIQUE (group_id, alias)
);
CREATE INDEX group_aliases_by_age ON group_aliases (day);
