CREATE TABLE signed_prekeys (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  prekey jsonb NOT NULL,
  -- Of any prekey that the device has uploaded, so that a repeated upload revives none.
  highest_id integer NOT NULL
);

CREATE TABLE one_time_prekeys (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id integer NOT NULL,
  prekey jsonb NOT NULL,
  PRIMARY KEY (device_id, id)
);
