-- Up Migration

-- A user shares the id of their ledger account. Personal data lives in this table and in tables
-- that reference it with ON DELETE CASCADE, so deleting the row leaves the ledger whole.
CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES accounts,
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- The C collation lets the unique index serve prefix searches.
  email text COLLATE "C" NOT NULL UNIQUE,
  language text NOT NULL DEFAULT 'en',
  kyc_status text NOT NULL DEFAULT 'none' CHECK (kyc_status IN ('none', 'pending', 'verified', 'rejected')),
  kyc_rejection_reason text,
  pin_hash text,
  pin_changed_at timestamptz,
  pin_failure_count smallint NOT NULL DEFAULT 0,
  withdrawal_hold_until timestamptz,
  terms_accepted_at timestamptz,
  leverage_risk_accepted_at timestamptz,
  frozen_at timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- One row per signed-in device.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  device_platform text,
  biometric_public_key bytea,
  created_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Both hashes are keyed: key_hash covers the purpose and subject, such as an e-mail address.
CREATE TABLE email_codes (
  key_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  failure_count smallint NOT NULL,
  issued_at timestamptz NOT NULL
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_counter bigint NOT NULL,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

-- session_id is set for a registration, and null for a sign-in.
CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (session_id);

-- The column names and order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (user_id);
CREATE INDEX ON uploads (created_at) WHERE NOT is_attached;
