-- Every table that holds something of an account references this one with ON DELETE CASCADE.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null when a sign-in provider did not vouch for an address.
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  height_cm double precision,
  feedback_level text NOT NULL DEFAULT 'standard',
  voice_on boolean NOT NULL DEFAULT true,
  cue_volume double precision NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);
