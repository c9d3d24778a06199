-- The version of every replicated row. A state outlives its row, so that clients see deletions.
CREATE TABLE row_states (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  collection text NOT NULL,
  id text NOT NULL,
  sequence bigint NOT NULL,
  text_revision text NOT NULL,
  details_revision text NOT NULL,
  structure_revision text NOT NULL,
  -- The user's saves that made the current text, and the other fields. Null for automatic values.
  text_saved_by uuid REFERENCES users ON DELETE SET NULL,
  text_saved_at timestamptz(3),
  details_saved_by uuid REFERENCES users ON DELETE SET NULL,
  details_saved_at timestamptz(3),
  PRIMARY KEY (project_id, collection, id)
);
-- Every row meets the condition. It keeps lookups by id from scanning this index, which the planner
-- otherwise prefers for a project that is newer than its statistics.
CREATE INDEX ON row_states (project_id, sequence) WHERE sequence > 0;
CREATE INDEX ON row_states (text_saved_by) WHERE text_saved_by IS NOT NULL;
CREATE INDEX ON row_states (details_saved_by) WHERE details_saved_by IS NOT NULL;

-- The outcome of every received edit, which a replay returns unchanged.
CREATE TABLE edit_outcomes (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('applied', 'later_save_wins', 'rows_changed')),
  PRIMARY KEY (project_id, edit_id)
);

-- Every text that was replaced, deleted or rejected.
CREATE TABLE history_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  collection text NOT NULL,
  row_id text NOT NULL,
  language text,
  start_frame integer NOT NULL,
  end_frame integer NOT NULL,
  text text NOT NULL,
  value json NOT NULL,
  is_rejected boolean NOT NULL,
  -- Generated cue text that was generated again. It repeats a paragraph's entry, and is not listed.
  is_derived boolean NOT NULL,
  saved_by uuid REFERENCES users ON DELETE SET NULL,
  saved_at timestamptz(3)
);
CREATE INDEX ON history_entries (project_id, collection, row_id);
CREATE INDEX ON history_entries (saved_by) WHERE saved_by IS NOT NULL;

-- Tells a user, at the next poll, that their save conflicted with another user's.
CREATE TABLE conflict_notices (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence bigint NOT NULL,
  collection text NOT NULL,
  row_id text NOT NULL,
  other_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_own_save_kept boolean NOT NULL,
  PRIMARY KEY (project_id, user_id, sequence)
);
