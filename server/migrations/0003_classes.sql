CREATE TABLE classes (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null for the catalogue. Each owner has ids of their own.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  teacher_name text,
  level text NOT NULL,
  premium boolean NOT NULL,
  video_key text,
  cover_pose_id text NOT NULL,
  steps jsonb NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, id)
);
CREATE UNIQUE INDEX ON classes (id) WHERE owner_id IS NULL;
