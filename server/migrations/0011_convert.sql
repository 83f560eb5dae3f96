-- Up Migration

-- Orders executed quotes for keyset paging.
CREATE SEQUENCE convert_execution_id;

-- Written only by the engine. usdt_amount is the USDT that the conversion moves into or out of each pool.
-- A quote is live while its status is 'quoted' and expires_at is ahead; a replaced one is 'expired'.
-- A large quote took more than half of the capacity that its pools had free.
CREATE TABLE convert_quotes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES accounts,
  from_asset text NOT NULL,
  to_asset text NOT NULL CHECK (to_asset <> from_asset),
  from_amount numeric NOT NULL CHECK (from_amount > 0),
  to_amount numeric NOT NULL CHECK (to_amount > 0),
  usdt_amount numeric NOT NULL CHECK (usdt_amount > 0),
  market_rate numeric NOT NULL,
  is_large boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('quoted', 'executed', 'expired')),
  expires_at timestamptz NOT NULL,
  executed_at timestamptz,
  execution_id bigint
);
CREATE INDEX ON convert_quotes (expires_at) WHERE status = 'quoted';
CREATE INDEX ON convert_quotes (user_id) WHERE is_large AND status <> 'executed';
CREATE INDEX ON convert_quotes (user_id, execution_id) WHERE status = 'executed';
