-- Up Migration

CREATE TABLE verifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  legal_name text NOT NULL,
  date_of_birth date NOT NULL,
  country text NOT NULL,
  document_upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
  selfie_upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'verified', 'rejected')),
  rejection_reason text,
  submitted_at timestamptz NOT NULL,
  reviewed_at timestamptz
);
CREATE INDEX ON verifications (user_id, id);
CREATE INDEX ON verifications (id) WHERE status = 'pending';
CREATE INDEX ON verifications (document_upload_id);
CREATE INDEX ON verifications (selfie_upload_id);
