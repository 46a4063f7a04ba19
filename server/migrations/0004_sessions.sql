CREATE SEQUENCE session_changes;

-- No reference to classes: a session outlives its class.
CREATE TABLE sessions (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  id text COLLATE "C",
  change bigint NOT NULL DEFAULT nextval('session_changes'),
  -- Null once deleted. The row stays, so that other phones hear of it and a late retry is refused.
  body json,
  bytes integer GENERATED ALWAYS AS (coalesce(octet_length(body::text), 0)) STORED,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON sessions (user_id, change);
