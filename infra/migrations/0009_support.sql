-- `id` comes from the phone, so that a repeated request adds nothing. Operators go by `number`.
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  screenshot bytea,
  app_version text NOT NULL,
  created_at bigint NOT NULL,
  handled_at bigint,
  handled_by text
);
CREATE INDEX feedback_by_user ON feedback (user_id, created_at);
CREATE INDEX open_feedback ON feedback (number) WHERE handled_at IS NULL;

-- The group's name is a copy, because a report outlasts a renaming and the group itself.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  number bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  reason text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('contact', 'member', 'alias', 'group')),
  accused_id uuid REFERENCES users ON DELETE SET NULL,
  group_id uuid,
  group_name text,
  alias integer,
  created_at bigint NOT NULL,
  handled_at bigint,
  handled_by text,
  CONSTRAINT an_alias_names_no_account CHECK (alias IS NULL OR accused_id IS NULL)
);
CREATE INDEX reports_by_user ON reports (user_id, created_at);
CREATE INDEX reports_by_accused ON reports (accused_id);
CREATE INDEX open_reports ON reports (number) WHERE handled_at IS NULL;

CREATE TABLE suspensions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  since bigint NOT NULL
);

CREATE TABLE operator_sessions (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at bigint NOT NULL
);

-- No foreign key ties it to an account: what an operator did outlives whom it was done to.
CREATE TABLE audit_trail (
  number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  operator text NOT NULL,
  action text NOT NULL,
  user_id uuid,
  -- The number of the feedback, report or ledger entry.
  reference bigint,
  reason text,
  at bigint NOT NULL
);
CREATE INDEX audit_trail_by_user ON audit_trail (user_id, number);

CREATE FUNCTION refuse_editing_the_trail() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = 'the audit trail can only be added to';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_trail
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_editing_the_trail();
