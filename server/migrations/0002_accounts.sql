-- Up Migration

-- A user shares the id of their ledger account. Personal data lives in this table and in tables
-- that reference it with ON DELETE CASCADE, so deleting the row leaves the ledger whole.
CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES accounts,
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  language text NOT NULL DEFAULT 'en',
  kyc_status text NOT NULL DEFAULT 'none' CHECK (kyc_status IN ('none', 'pending', 'verified', 'rejected')),
  pin_hash text,
  withdrawal_hold_until timestamptz,
  terms_accepted_at timestamptz,
  leverage_risk_accepted_at timestamptz,
  frozen_at timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
