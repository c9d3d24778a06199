-- Length limits and search need UTF-8.
DO $$ BEGIN
  ASSERT current_setting('server_encoding') = 'UTF8', 'The database encoding must be UTF8';
END $$;

CREATE TABLE plans (
  id text PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('payg', 'subscription')),
  transcribe_rate_per_min integer NOT NULL CHECK (transcribe_rate_per_min >= 0),
  translate_rate_per_min integer NOT NULL CHECK (translate_rate_per_min >= 0),
  included_minutes_per_month integer NOT NULL CHECK (included_minutes_per_month >= 0),
  monthly_price_cents integer NOT NULL CHECK (monthly_price_cents >= 0),
  product_id text UNIQUE,
  CHECK ((kind = 'subscription') = (product_id IS NOT NULL))
);

INSERT INTO plans VALUES
  ('payg', 'Pay as you go', 'payg', 25, 15, 0, 0, NULL),
  ('pro', 'Pro', 'subscription', 15, 10, 120, 1900, 'pro_monthly');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 80),
  password_hash text,
  google_subject text UNIQUE,
  is_email_verified boolean NOT NULL DEFAULT false,
  credit_minutes integer NOT NULL DEFAULT 0 CHECK (credit_minutes >= 0),
  balance_cents integer NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
  free_trial_granted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  url_signing_key bytea NOT NULL,
  device_name text,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verification', 'password_reset')),
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose, code_hash)
);

-- A Google sign-in that waits for Google's callback.
CREATE TABLE google_authorizations (
  state_hash bytea PRIMARY KEY,
  nonce text NOT NULL,
  code_verifier text NOT NULL,
  app_code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- An identity that Google has confirmed, which the app has yet to exchange for a session.
CREATE TABLE google_grants (
  code_hash bytea PRIMARY KEY,
  app_code_challenge text NOT NULL,
  identity jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

-- The columns and their order are those of rate-limiter-flexible. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
