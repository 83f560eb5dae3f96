-- Up Migration

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('agent', 'admin')),
  disabled_at timestamptz
);

CREATE TABLE staff_sessions (
  token_hash text PRIMARY KEY,
  staff_id uuid NOT NULL REFERENCES staff,
  expires_at timestamptz NOT NULL
);

-- Entries outlive a trader's purge, so they hold ids and amounts, and no personal data or free text.
-- staff_id is null for the command line. submission_id makes an engine command idempotent.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  staff_id uuid REFERENCES staff,
  action text NOT NULL,
  target_id text,
  details jsonb NOT NULL,
  submission_id uuid UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (action, id);

CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- Holds one row.
CREATE TABLE holdings_snapshot (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  holdings jsonb NOT NULL,
  checked_at timestamptz NOT NULL
);
