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
