-- Up Migration

-- last_entry_id is the trader's newest ledger entry that `value` includes.
CREATE TABLE portfolio_snapshots (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  taken_at timestamptz NOT NULL,
  last_entry_id bigint NOT NULL,
  value numeric NOT NULL,
  PRIMARY KEY (user_id, taken_at)
);

-- One index serves every history filter, because the engine maintains it on each entry.
-- The predicate excludes the id range of the system accounts and pools.
CREATE INDEX ledger_entries_by_asset_and_type ON ledger_entries (account_id, asset, type, id)
  WHERE account_id > '00000000-0000-4000-8000-ffffffffffff';
