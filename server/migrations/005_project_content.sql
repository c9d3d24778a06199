-- The keys of segments and cues start with the id, so that each query has one usable index: the
-- planner cannot choose between two that start with a project of which it has no statistics yet.
CREATE TABLE segments (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  language text NOT NULL,
  speaker text NOT NULL CHECK (char_length(speaker) BETWEEN 1 AND 80),
  start_frame integer NOT NULL CHECK (start_frame >= 0),
  end_frame integer NOT NULL CHECK (end_frame > start_frame),
  words json NOT NULL,
  source_text text,
  is_outdated boolean NOT NULL,
  search_vector tsvector NOT NULL,
  PRIMARY KEY (id, project_id)
);
CREATE INDEX ON segments (project_id, language, start_frame, end_frame);
CREATE INDEX ON segments USING gin (search_vector);

-- A cue that breaks a cue rule is stored: the editor highlights it, and exports refuse it.
CREATE TABLE subtitle_cues (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  language text NOT NULL,
  start_frame integer NOT NULL CHECK (start_frame >= 0),
  end_frame integer NOT NULL CHECK (end_frame >= 0),
  text text NOT NULL,
  is_text_edited boolean NOT NULL,
  is_timing_edited boolean NOT NULL,
  is_outdated boolean NOT NULL,
  PRIMARY KEY (id, project_id)
);
CREATE INDEX ON subtitle_cues (project_id, language, start_frame, end_frame);

-- A language without a row has the default style.
CREATE TABLE subtitle_styles (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  language text NOT NULL,
  max_chars_per_line integer NOT NULL CHECK (max_chars_per_line BETWEEN 20 AND 60),
  max_lines integer NOT NULL CHECK (max_lines BETWEEN 1 AND 3),
  min_duration_frames integer NOT NULL CHECK (min_duration_frames > 0),
  PRIMARY KEY (project_id, language)
);

CREATE TABLE shot_changes (
  project_id uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
  frames integer[] NOT NULL
);

CREATE TABLE bookmarks (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  frame integer NOT NULL CHECK (frame >= 0),
  label text NOT NULL CHECK (char_length(label) <= 80),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (project_id, id)
);
CREATE INDEX ON bookmarks (user_id);

CREATE TABLE notes (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  start_frame integer NOT NULL CHECK (start_frame >= 0),
  end_frame integer NOT NULL CHECK (end_frame > start_frame),
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (project_id, id)
);
CREATE INDEX ON notes (user_id);

CREATE TABLE transcript_ranges (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  start_frame integer NOT NULL CHECK (start_frame >= 0),
  end_frame integer NOT NULL CHECK (end_frame > start_frame),
  label text NOT NULL CHECK (char_length(label) <= 80),
  position double precision NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (project_id, id)
);
CREATE INDEX ON transcript_ranges (user_id);
