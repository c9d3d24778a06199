-- A paid transcription that has not finished. The row is deleted when it succeeds or fails.
CREATE TABLE transcriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL UNIQUE REFERENCES projects ON DELETE CASCADE,
  -- Null in the on-premise edition.
  charge_id uuid REFERENCES charges,
  language text NOT NULL,
  -- Only the worker that holds the latest attempt number may write results.
  attempt integer NOT NULL DEFAULT 0,
  progress double precision NOT NULL DEFAULT 0 CHECK (progress BETWEEN 0 AND 1),
  remaining_sec integer
);

CREATE TABLE transcription_checkpoints (
  transcription_id uuid NOT NULL REFERENCES transcriptions ON DELETE CASCADE,
  index integer NOT NULL,
  data json NOT NULL,
  PRIMARY KEY (transcription_id, index)
);

-- Workers publish the languages of their engines here, so that API processes need no models.
CREATE TABLE engine_capabilities (
  name text PRIMARY KEY,
  value jsonb NOT NULL
);
