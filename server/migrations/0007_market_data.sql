-- Up Migration

-- Derived from trades, so symbol needs no foreign key. The free space in each page lets the
-- frequent updates of a current candle leave the index unchanged.
CREATE TABLE candles (
  open_time timestamptz NOT NULL,
  last_trade_id bigint NOT NULL,
  interval_minutes integer NOT NULL,
  symbol text COLLATE "C" NOT NULL,
  open numeric NOT NULL,
  high numeric NOT NULL,
  low numeric NOT NULL,
  close numeric NOT NULL,
  volume numeric NOT NULL,
  quote_volume numeric NOT NULL,
  PRIMARY KEY (symbol, interval_minutes, open_time)
) WITH (fillfactor = 85);

-- candles contains exactly the trades with id <= last_trade_id; one statement changes both tables.
CREATE TABLE candle_cursor (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  last_trade_id bigint NOT NULL
);
INSERT INTO candle_cursor (last_trade_id) VALUES (0);
