-- What a store last said of each purchase.
CREATE TABLE purchases (
  store text,
  -- Apple's original transaction id, or Google's purchase token.
  purchase_id text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL,
  status text NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The earlier purchase that this one takes the place of, after a change of plan on Play.
  replaces text,
  asked_at timestamptz NOT NULL,
  ask_again_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON purchases (user_id);
CREATE INDEX ON purchases (store, replaces);
