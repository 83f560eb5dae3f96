-- Up Migration

CREATE TABLE markets (
  symbol text PRIMARY KEY,
  base text NOT NULL REFERENCES assets,
  quote text NOT NULL REFERENCES assets,
  kind text NOT NULL CHECK (kind IN ('spot', 'futures')),
  status text NOT NULL DEFAULT 'hidden' CHECK (status IN ('hidden', 'open', 'halted')),
  tick_size numeric NOT NULL CHECK (tick_size > 0),
  step_size numeric NOT NULL CHECK (step_size > 0),
  min_notional numeric NOT NULL CHECK (min_notional >= 0),
  qty_display_precision smallint NOT NULL,
  max_leverage integer NOT NULL CHECK (max_leverage BETWEEN 1 AND 200),
  maint_margin_rate numeric NOT NULL,
  max_position_notional numeric,
  UNIQUE (base, quote, kind)
);

-- A withdrawal above this amount waits for an agent's approval.
ALTER TABLE assets ADD COLUMN withdrawal_approval_threshold numeric NOT NULL DEFAULT 0
  CHECK (withdrawal_approval_threshold >= 0);

CREATE TABLE networks (
  code text PRIMARY KEY,
  name text NOT NULL,
  rank integer NOT NULL,
  confirmation_count integer NOT NULL CHECK (confirmation_count > 0),
  block_time_ms integer NOT NULL CHECK (block_time_ms > 0),
  uses_memo boolean NOT NULL
);

-- An asset without a row here is trade-only. decimals is that of the coin or token on the network.
CREATE TABLE asset_networks (
  asset text NOT NULL REFERENCES assets,
  network text NOT NULL REFERENCES networks,
  decimals smallint NOT NULL CHECK (decimals BETWEEN 0 AND 18),
  min_withdraw numeric NOT NULL CHECK (min_withdraw > 0),
  withdraw_fee numeric NOT NULL CHECK (withdraw_fee >= 0),
  deposit_enabled boolean NOT NULL DEFAULT true,
  withdraw_enabled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (asset, network)
);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text NOT NULL REFERENCES markets,
  PRIMARY KEY (user_id, symbol)
);
