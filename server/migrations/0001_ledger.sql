-- Up Migration

CREATE TABLE assets (
  symbol text PRIMARY KEY,
  name text NOT NULL,
  precision smallint NOT NULL CHECK (precision BETWEEN 0 AND 18),
  rank integer NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN (
    'trader', 'pool', 'operator', 'futures_market_maker', 'insurance_fund',
    'external', 'fees', 'futures_settlement', 'bad_debt'
  ))
);

-- These ids are mirrored in src/ledger/systemAccounts.js.
INSERT INTO accounts (id, kind) VALUES
  ('00000000-0000-4000-8000-000000000001', 'external'),
  ('00000000-0000-4000-8000-000000000002', 'fees'),
  ('00000000-0000-4000-8000-000000000003', 'futures_settlement'),
  ('00000000-0000-4000-8000-000000000004', 'bad_debt'),
  ('00000000-0000-4000-8000-000000000005', 'operator'),
  ('00000000-0000-4000-8000-000000000006', 'futures_market_maker'),
  ('00000000-0000-4000-8000-000000000007', 'insurance_fund');

CREATE TABLE balances (
  account_id uuid NOT NULL REFERENCES accounts,
  asset text NOT NULL REFERENCES assets,
  available numeric NOT NULL CHECK (available >= 0),
  locked numeric NOT NULL CHECK (locked >= 0),
  PRIMARY KEY (account_id, asset)
) WITH (fillfactor = 70);

-- Locks accounts and returns their balances. The second statement takes a new snapshot, which
-- includes the changes of the previous lock holder.
CREATE FUNCTION lock_accounts(account_ids uuid[]) RETURNS SETOF balances LANGUAGE plpgsql AS $$
DECLARE
  account accounts;
BEGIN
  FOR account IN SELECT * FROM accounts WHERE id = ANY(account_ids) FOR NO KEY UPDATE LOOP
    IF account.kind IN ('pool', 'futures_market_maker', 'insurance_fund') THEN
      RAISE EXCEPTION 'An account of kind=% changes only through engine commands', account.kind;
    END IF;
  END LOOP;
  RETURN QUERY SELECT * FROM balances WHERE account_id = ANY(account_ids);
END $$;

-- No foreign keys: each would add one lookup and row lock per entry to the engine's batch.
-- balance_after is available + locked, and null for accounts without balance rows.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  account_id uuid NOT NULL,
  asset text NOT NULL,
  amount numeric NOT NULL CHECK (amount <> 0),
  balance_after numeric,
  type text NOT NULL,
  reference_id text,
  PRIMARY KEY (account_id, id)
);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE reconciliations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  is_balanced boolean NOT NULL,
  discrepancies jsonb NOT NULL,
  system_totals jsonb NOT NULL,
  checked_at timestamptz NOT NULL
);
