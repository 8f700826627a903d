-- The spans of a group's stream, as [after, up to], that a device is not to read: its account lost
-- its seat and got another while the device still had earlier rows to fetch.
ALTER TABLE cursors ADD absences jsonb NOT NULL DEFAULT '[]';
