-- Each alias keeps its own mute, so that lifting one leaves those on its author's other aliases.
ALTER TABLE group_aliases ADD muted_until bigint;
UPDATE group_aliases SET muted_until = group_members.alias_muted_until
FROM group_members
WHERE (group_members.user_id, group_members.group_id) = (group_aliases.user_id, group_aliases.group_id)
  AND group_members.alias_muted_until IS NOT NULL;
