-- Addresses, networks and codes are few enough to guess, so their hashes are keyed.
CREATE TABLE email_codes (
  request_id text PRIMARY KEY,
  address_hash bytea NOT NULL,
  code_hash bytea NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL,
  address_hash bytea,
  network_hash bytea NOT NULL,
  made_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_attempts (address_hash);
CREATE INDEX ON sign_in_attempts (network_hash);

CREATE TABLE familiar_networks (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  network_hash bytea,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, network_hash)
);

-- One row for each signed-in phone.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id);

CREATE TABLE refresh_tokens (
  hash bytea PRIMARY KEY,
  -- The token that was exchanged for this one.
  parent_hash bytea,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (sign_in_id);

CREATE TABLE identities (
  provider text,
  subject text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The provider's refresh token, encrypted, where it has to be revoked with the account.
  sealed_grant text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE social_tickets (
  hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A browser that was sent to a provider and has not come back yet.
CREATE TABLE social_visits (
  state text PRIMARY KEY,
  provider text NOT NULL,
  nonce text NOT NULL,
  provider_verifier text NOT NULL,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  expires_at timestamptz NOT NULL
);
