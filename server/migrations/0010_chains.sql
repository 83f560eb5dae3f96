-- Up Migration

-- The newest block whose deposits are final. A null block_hash skips the reorganization check once.
CREATE TABLE chain_cursors (
  network text PRIMARY KEY REFERENCES networks,
  block_height integer NOT NULL,
  block_hash text
);

-- A row commits before its first broadcast. versions is a JSON array of signed transactions,
-- oldest first. They share a nonce or their inputs, so at most one of them can be mined.
CREATE TABLE outgoing_transactions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  network text NOT NULL REFERENCES networks,
  transfer_id bigint REFERENCES transfers,
  sweep_address text,
  versions jsonb NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed', 'expired')),
  created_at timestamptz NOT NULL,
  last_signed_at timestamptz NOT NULL,
  CHECK ((transfer_id IS NULL) <> (sweep_address IS NULL))
);
CREATE UNIQUE INDEX ON outgoing_transactions (transfer_id) WHERE status <> 'expired';
-- Two equal withdrawals signed with one nonce would be one transaction, and would both look paid.
CREATE UNIQUE INDEX ON outgoing_transactions (network, (versions -> 0 ->> 'txHash')) WHERE status <> 'expired';
CREATE INDEX ON outgoing_transactions (transfer_id);
CREATE INDEX ON outgoing_transactions (network, id) WHERE status = 'pending';
CREATE INDEX ON outgoing_transactions (network, sweep_address) WHERE sweep_address IS NOT NULL;

-- Funds on deposit addresses, on networks that sweep. dust_amount is what remains once no sweep is due.
CREATE TABLE sweep_sources (
  network text NOT NULL REFERENCES networks,
  asset text NOT NULL REFERENCES assets,
  address text NOT NULL,
  due_at timestamptz,
  dust_amount numeric NOT NULL DEFAULT 0,
  PRIMARY KEY (network, asset, address)
);
CREATE INDEX ON sweep_sources (network, due_at) WHERE due_at IS NOT NULL;
