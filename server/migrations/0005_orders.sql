-- Up Migration

CREATE TABLE pools (
  symbol text PRIMARY KEY REFERENCES markets,
  account_id uuid NOT NULL UNIQUE REFERENCES accounts,
  initial_base numeric NOT NULL CHECK (initial_base > 0),
  initial_price numeric NOT NULL CHECK (initial_price > 0),
  grid_spacing numeric NOT NULL CHECK (grid_spacing > 0)
);

-- The engine is the only writer of orders, trades and fills, and assigns their ids in commit order.
-- They have no foreign keys: each would add one lookup and row lock per row to the engine's batch.
CREATE TABLE orders (
  id bigint PRIMARY KEY,
  client_order_id uuid,
  user_id uuid NOT NULL,
  symbol text NOT NULL,
  kind text NOT NULL,
  origin text NOT NULL,
  side text NOT NULL,
  type text NOT NULL,
  time_in_force text NOT NULL,
  price numeric,
  protection_price numeric,
  trigger_price numeric,
  trigger_direction text,
  qty numeric NOT NULL,
  quote_qty numeric,
  leverage integer,
  tp numeric,
  sl numeric,
  position_id bigint,
  status text NOT NULL,
  cancel_reason text,
  filled_qty numeric NOT NULL CHECK (filled_qty <= qty),
  filled_quote_qty numeric NOT NULL,
  -- The unrounded sum of price × qty over the fills, from which average_price is derived.
  filled_notional numeric NOT NULL,
  average_price numeric,
  fee numeric NOT NULL,
  fee_asset text NOT NULL,
  lock_price numeric,
  locked_amount numeric NOT NULL CHECK (locked_amount >= 0),
  locked_asset text NOT NULL,
  -- Time priority at one price. Triggering or amending an order assigns a new value.
  priority bigint NOT NULL,
  created_at timestamptz NOT NULL,
  triggered_at timestamptz,
  updated_at timestamptz NOT NULL,
  UNIQUE (user_id, client_order_id)
);
CREATE INDEX ON orders (user_id, id);
CREATE INDEX ON orders (user_id, kind, id);
CREATE INDEX ON orders (user_id, symbol, id);
CREATE INDEX ON orders (user_id, id) WHERE status IN ('pending', 'open', 'partially_filled');
CREATE INDEX ON orders (position_id, id) WHERE position_id IS NOT NULL;

-- side is the taker's.
CREATE TABLE trades (
  id bigint PRIMARY KEY,
  symbol text NOT NULL,
  price numeric NOT NULL,
  qty numeric NOT NULL,
  quote_qty numeric NOT NULL,
  side text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON trades (symbol, id);

CREATE TABLE fills (
  id bigint PRIMARY KEY,
  order_id bigint NOT NULL,
  user_id uuid NOT NULL,
  symbol text NOT NULL,
  kind text NOT NULL,
  side text NOT NULL,
  price numeric NOT NULL,
  qty numeric NOT NULL,
  quote_qty numeric NOT NULL,
  fee numeric NOT NULL,
  fee_asset text NOT NULL,
  realised_pnl numeric,
  is_maker boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON fills (order_id, id);
CREATE INDEX ON fills (user_id, id);
CREATE INDEX ON fills (user_id, kind, id);
CREATE INDEX ON fills (user_id, symbol, id);
