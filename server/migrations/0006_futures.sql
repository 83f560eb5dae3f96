-- Up Migration

-- Written only by the engine. user_id is a ledger account: a trader or the futures market maker.
CREATE TABLE positions (
  id bigint PRIMARY KEY,
  user_id uuid NOT NULL,
  symbol text NOT NULL,
  side text NOT NULL,
  status text NOT NULL,
  leverage integer NOT NULL,
  qty numeric NOT NULL CHECK (qty >= 0),
  entry_value numeric NOT NULL CHECK (entry_value >= 0),
  entry_price numeric NOT NULL,
  margin numeric NOT NULL CHECK (margin >= 0),
  liq_price numeric NOT NULL,
  bankruptcy_price numeric NOT NULL,
  tp numeric,
  sl numeric,
  trailing_stop_pct numeric,
  trailing_stop_price numeric,
  -- The exit that has triggered and is retried on each mark price until the position is closed.
  pending_exit text,
  closed_qty numeric NOT NULL,
  exit_value numeric NOT NULL,
  exit_price numeric,
  deleveraged_qty numeric NOT NULL,
  realised_pnl numeric NOT NULL,
  fee numeric NOT NULL,
  funding numeric NOT NULL,
  close_reason text,
  liquidation_mark_price numeric,
  margin_call_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE INDEX ON positions (user_id, id);
CREATE INDEX ON positions (user_id, symbol, id);
CREATE INDEX ON positions (status, user_id, id) WHERE status <> 'closed';

-- One row per market and funding time. rate and mark_price are null until the funding is paid.
CREATE TABLE funding_intervals (
  symbol text NOT NULL REFERENCES markets,
  ends_at timestamptz NOT NULL,
  premium_sum numeric NOT NULL,
  sample_count integer NOT NULL,
  rate numeric,
  mark_price numeric,
  PRIMARY KEY (symbol, ends_at)
);
