-- The client chooses the id, which makes a repeated payment request recognisable.
CREATE TABLE orders (
  -- Deferred, because the check locks the user, which an order must do after locking its projects.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  order_id uuid NOT NULL,
  project_id uuid REFERENCES projects ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('transcribe', 'translate', 'credit')),
  description text NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  free_minutes_used integer NOT NULL CHECK (free_minutes_used BETWEEN 0 AND minutes),
  status text NOT NULL CHECK (status IN ('pending', 'paid', 'refused', 'refunded')),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  FOREIGN KEY (user_id, order_id) REFERENCES orders ON DELETE CASCADE
);
CREATE INDEX ON charges (user_id, order_id);
CREATE INDEX ON charges (project_id);

-- One store transaction: a consumable, or one period of a subscription. The row outlives its
-- user, so that its receipt is never credited again.
CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  store text NOT NULL,
  transaction_id text NOT NULL,
  -- Null if the store voided the transaction before its receipt arrived.
  product_id text,
  -- The catalogue's price, before the store's currency conversion and tax.
  price_cents integer NOT NULL DEFAULT 0,
  credit_minutes integer NOT NULL DEFAULT 0,
  balance_cents integer NOT NULL DEFAULT 0,
  subscription_id text,
  expires_at timestamptz,
  is_refunded boolean NOT NULL,
  -- Only a later report changes expires_at and is_refunded, so 'infinity' makes them final.
  reported_at timestamptz NOT NULL,
  is_credited boolean NOT NULL DEFAULT false,
  is_acknowledged boolean NOT NULL DEFAULT false,
  -- What the user had already spent when the store refunded the purchase.
  shortfall_minutes integer NOT NULL DEFAULT 0 CHECK (shortfall_minutes >= 0),
  shortfall_cents integer NOT NULL DEFAULT 0 CHECK (shortfall_cents >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (store, transaction_id),
  CHECK ((subscription_id IS NULL) = (expires_at IS NULL))
);
CREATE INDEX ON purchases (user_id, expires_at);
CREATE INDEX ON purchases (store, expires_at);
CREATE INDEX ON purchases (store, created_at) WHERE NOT is_acknowledged;

-- users.credit_minutes and users.balance_cents equal the sums of that user's entries.
CREATE TABLE ledger_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (
    kind IN ('free_trial', 'purchase', 'store_refund', 'charge', 'length_adjustment', 'refund')),
  credit_minutes integer NOT NULL,
  balance_cents integer NOT NULL,
  charge_id uuid REFERENCES charges ON DELETE CASCADE,
  purchase_id uuid REFERENCES purchases,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (charge_id, kind)
);
CREATE INDEX ON ledger_entries (user_id, id);
CREATE INDEX ON ledger_entries (purchase_id);
CREATE UNIQUE INDEX ON ledger_entries (user_id) WHERE kind = 'free_trial';
