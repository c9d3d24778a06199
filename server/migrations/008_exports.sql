CREATE TABLE export_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  -- The row outlives a deleted account, so that its file is still deleted on expiry.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  format text NOT NULL,
  language text NOT NULL,
  options jsonb NOT NULL,
  overrides_cue_errors boolean NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
  progress double precision NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  failure_reason text,
  file_name text,
  mime_type text,
  size_bytes bigint,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CHECK ((status = 'ready') = (num_nulls(file_name, mime_type, size_bytes) = 0))
);
CREATE INDEX ON export_jobs (project_id);
CREATE INDEX ON export_jobs (user_id);
CREATE INDEX ON export_jobs (expires_at);
