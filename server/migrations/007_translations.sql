CREATE TABLE translations (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id text NOT NULL,
  language text NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'translating', 'ready', 'failed')),
  progress double precision NOT NULL CHECK (progress BETWEEN 0 AND 1),
  failure_reason text,
  is_refreshing boolean NOT NULL CHECK (status = 'ready' OR NOT is_refreshing),
  untranslated_fingerprints text[] NOT NULL,
  PRIMARY KEY (project_id, id),
  UNIQUE (project_id, language)
);

-- A first translation or a refresh that has not finished. The row is deleted when it ends.
CREATE TABLE translation_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  language text NOT NULL,
  -- Null for a refresh, and in the on-premise edition.
  charge_id uuid REFERENCES charges,
  keeps_edited_text boolean NOT NULL,
  -- The project's last history entry when the run was requested.
  last_history_id bigint NOT NULL,
  -- Only the worker that holds the latest attempt number may write results.
  attempt integer NOT NULL DEFAULT 0,
  UNIQUE (project_id, language),
  FOREIGN KEY (project_id, language) REFERENCES translations (project_id, language)
    ON DELETE CASCADE
);

-- The source passages that a translation renders. An undone edit is recognised by the fingerprint,
-- and a glossary change finds its terms in the text.
CREATE TABLE translated_fingerprints (
  project_id uuid NOT NULL,
  language text NOT NULL,
  fingerprint text NOT NULL,
  text text NOT NULL,
  start_frame integer NOT NULL,
  end_frame integer NOT NULL,
  -- Null for a sentence of the transcript.
  cue_ids text[],
  PRIMARY KEY (project_id, language, fingerprint),
  FOREIGN KEY (project_id, language) REFERENCES translations (project_id, language)
    ON DELETE CASCADE
);

-- An entry without a language keeps its term untranslated in every language.
CREATE TABLE glossary_entries (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  id uuid NOT NULL,
  term text NOT NULL CHECK (char_length(term) BETWEEN 1 AND 80),
  language text,
  translation text CHECK (char_length(translation) BETWEEN 1 AND 80),
  PRIMARY KEY (project_id, id),
  CHECK ((language IS NULL) = (translation IS NULL))
);
CREATE UNIQUE INDEX ON glossary_entries (project_id, term, coalesce(language, ''));
