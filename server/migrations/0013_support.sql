-- Up Migration

-- Orders the requests of one status by the time at which they entered it.
CREATE SEQUENCE support_queue_sequence;

CREATE TABLE support_requests (
  id bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001) PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_request_id uuid NOT NULL,
  channel_id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  category text NOT NULL CHECK (category IN ('account', 'deposit', 'withdrawal', 'trading', 'other')),
  subject text NOT NULL,
  description text NOT NULL,
  attachments uuid[] NOT NULL,
  reference jsonb,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'awaiting_user', 'resolved')),
  status_changed_at timestamptz NOT NULL,
  queue_sequence bigint NOT NULL DEFAULT nextval('support_queue_sequence'),
  -- Copied from the newest message: joined to support_messages, a list is planned as a full scan.
  last_message_id bigint,
  last_message_text text,
  last_message_at timestamptz,
  last_read_message_id bigint NOT NULL DEFAULT 0,
  last_emailed_message_id bigint NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, client_request_id)
);
CREATE INDEX ON support_requests (user_id, last_message_id);
CREATE INDEX ON support_requests (user_id) WHERE unread_count > 0;
CREATE INDEX ON support_requests (user_id) WHERE status = 'open';
CREATE INDEX ON support_requests (status, queue_sequence);

-- The first message of a request repeats its description and attachments.
CREATE TABLE support_messages (
  id bigint GENERATED ALWAYS AS IDENTITY,
  request_id bigint NOT NULL REFERENCES support_requests ON DELETE CASCADE,
  client_message_id uuid NOT NULL,
  sender text NOT NULL CHECK (sender IN ('trader', 'agent')),
  agent_name text,
  text text NOT NULL,
  attachments uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (request_id, id),
  UNIQUE (request_id, client_message_id)
);
CREATE INDEX ON support_messages (request_id) WHERE attachments <> '{}';
