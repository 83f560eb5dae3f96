-- Up Migration

CREATE SEQUENCE deposit_address_index AS integer;

-- A row outlives its user, so that a deposit to a deleted account is still recognized and held.
CREATE TABLE deposit_addresses (
  account_id uuid NOT NULL REFERENCES accounts,
  network text NOT NULL REFERENCES networks,
  address_index integer NOT NULL,
  address text NOT NULL,
  memo text,
  PRIMARY KEY (account_id, network),
  UNIQUE (network, address_index)
);
CREATE UNIQUE INDEX ON deposit_addresses (network, address, coalesce(memo, ''));

-- A pending withdrawal is unsigned. A pending deposit is confirmed on chain and has no account yet.
CREATE TABLE transfers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid REFERENCES accounts,
  type text NOT NULL CHECK (type IN ('deposit', 'withdrawal')),
  asset text NOT NULL REFERENCES assets,
  network text NOT NULL REFERENCES networks,
  address text,
  memo text,
  amount numeric NOT NULL CHECK (amount > 0),
  fee numeric NOT NULL DEFAULT 0 CHECK (fee >= 0),
  status text NOT NULL CHECK (status IN ('pending', 'confirming', 'completed', 'failed')),
  failure_reason text CHECK (failure_reason IN ('cancelled', 'rejected', 'refused_by_network', 'reorganized')),
  is_awaiting_review boolean NOT NULL DEFAULT false,
  tx_hash text,
  output_index integer,
  block_height integer,
  confirmations integer NOT NULL DEFAULT 0,
  required_confirmations integer NOT NULL,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  finished_at timestamptz,
  CHECK (account_id IS NOT NULL OR (type = 'deposit' AND status <> 'completed'))
);
CREATE UNIQUE INDEX ON transfers (network, tx_hash, asset, address, output_index) WHERE type = 'deposit';
CREATE INDEX ON transfers (account_id, id);
CREATE INDEX ON transfers (account_id, type, id);
CREATE INDEX ON transfers (account_id, id) WHERE status IN ('pending', 'confirming');
CREATE INDEX ON transfers (type, status, id) WHERE status IN ('pending', 'confirming');

CREATE TABLE withdrawal_intents (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  asset text NOT NULL REFERENCES assets,
  network text NOT NULL REFERENCES networks,
  address text NOT NULL,
  memo text,
  amount numeric NOT NULL,
  fee numeric NOT NULL,
  challenge text NOT NULL,
  expires_at timestamptz NOT NULL,
  transfer_id bigint UNIQUE REFERENCES transfers
);
CREATE INDEX ON withdrawal_intents (user_id);
