CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  language text NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'uploading', 'queued', 'transcribing', 'ready', 'failed')),
  failure_reason text,
  -- Stays true while the project is transcribed again.
  has_transcript boolean NOT NULL DEFAULT false,

  -- Null for an edit-package clip whose file has not been picked.
  file_name text,
  size_bytes bigint CHECK (size_bytes > 0),
  -- Declared by the client until media_info is set, and measured afterwards.
  duration_sec double precision NOT NULL CHECK (duration_sec >= 0),
  media_info jsonb,
  upload_id text,
  uploaded_bytes bigint NOT NULL DEFAULT 0 CHECK (uploaded_bytes <= size_bytes),
  derived_file_kinds text[] NOT NULL DEFAULT '{}',
  has_proxy_failed boolean NOT NULL DEFAULT false,

  frame_rate_numerator integer NOT NULL CHECK (frame_rate_numerator > 0),
  frame_rate_denominator integer NOT NULL CHECK (frame_rate_denominator > 0),
  is_drop_frame boolean NOT NULL,
  start_timecode_frame integer NOT NULL CHECK (start_timecode_frame >= 0),

  source_clip_ref jsonb,
  transcribes_whole_file boolean NOT NULL,
  speaker_count integer CHECK (speaker_count > 0),
  terms text[] NOT NULL,

  -- Increases with every change that polling clients must fetch.
  sequence bigint NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),

  CHECK ((file_name IS NULL) = (size_bytes IS NULL)),
  CHECK (status = 'draft' OR file_name IS NOT NULL),
  CHECK (status <> 'failed' OR failure_reason IS NOT NULL)
);
CREATE INDEX ON projects (owner_id, status);
CREATE INDEX ON projects (status) WHERE status = 'uploading';

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invite_email text NOT NULL CHECK (invite_email = lower(invite_email)),
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
  status text NOT NULL CHECK (status IN ('pending', 'active')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, project_id),
  UNIQUE (project_id, invite_email),
  CHECK ((status = 'active') = (user_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON memberships (project_id) WHERE role = 'owner';

-- A recently deleted project, under whose storage prefix a running job may still write a file.
CREATE TABLE project_tombstones (
  project_id uuid PRIMARY KEY,
  deleted_at timestamptz NOT NULL DEFAULT now()
);
