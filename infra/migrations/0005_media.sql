-- An attachment has the id of its message. Its conversation is the other account or the group,
-- and is kept only so that a wipe can find it.
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  -- Null for what a deleted account sent to a group.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  conversation_id uuid NOT NULL,
  part_count integer NOT NULL,
  created_at bigint NOT NULL
);
CREATE INDEX attachments_by_owner ON attachments (owner_id) INCLUDE (part_count);
CREATE INDEX attachments_by_conversation ON attachments (conversation_id);
CREATE INDEX attachments_by_age ON attachments (created_at);

CREATE TABLE attachment_parts (
  attachment_id uuid NOT NULL REFERENCES attachments ON DELETE CASCADE,
  position integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (attachment_id, position)
);
-- Ciphertext does not compress.
ALTER TABLE attachment_parts ALTER bytes SET STORAGE EXTERNAL;

-- Each new picture gets a new id, so whoever has fetched one never needs to ask again.
CREATE TABLE avatars (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  bytes bytea NOT NULL
);
ALTER TABLE users ADD avatar_id uuid;
