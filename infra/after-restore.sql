-- Run this on a restored database, before any server starts on it.
BEGIN;

-- A phone skips rows whose numbers it has seen, and it has seen more than the backup has. The time
-- in steps of 10 microseconds is past them all, even after an earlier restore of the same backup.
UPDATE streams SET head = greatest(head, (extract(epoch FROM now()) * 100000)::bigint);

-- Each works once, and may have been used since. Phones upload new prekeys by themselves.
DELETE FROM one_time_prekeys;
DELETE FROM sign_in_codes;

COMMIT;
