-- The way from a seal to a later key reads only the steps, however many other entries lie between.
CREATE INDEX group_steps ON group_entries (group_id, index) WHERE step_salt IS NOT NULL;
