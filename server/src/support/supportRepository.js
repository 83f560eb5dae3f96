import { queryRow, queryRows } from '../db/queries.js';

const REQUEST_COLUMNS = `
  support_requests.id, user_id, category, subject, description, attachments, reference, status,
  channel_id, unread_count, status_changed_at, last_message_id, last_message_text, last_message_at,
  support_requests.created_at`;

const MESSAGE_COLUMNS =
  'id, request_id, client_message_id, sender, agent_name, text, attachments, created_at';

/** Returns the new request's id, or null when the trader has already used `clientRequestId`. */
export async function insertRequest(db, request) {
  const row = await queryRow(
    db,
    `INSERT INTO support_requests (user_id, client_request_id, category, subject, description,
       attachments, reference, created_at, status_changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)
     ON CONFLICT (user_id, client_request_id) DO NOTHING RETURNING id`,
    [
      request.userId,
      request.clientRequestId,
      request.category,
      request.subject,
      request.description,
      request.attachments,
      request.reference,
      request.createdAt,
    ],
  );
  return row?.id ?? null;
}

export function findRequest(db, requestId) {
  return queryRow(db, `SELECT ${REQUEST_COLUMNS} FROM support_requests WHERE id = $1`, [requestId]);
}

export function findRequestByClientId(db, userId, clientRequestId) {
  return queryRow(
    db,
    `SELECT ${REQUEST_COLUMNS} FROM support_requests WHERE user_id = $1 AND client_request_id = $2`,
    [userId, clientRequestId],
  );
}

/** Serializes the changes to one request, so that its messages commit in the order of their ids. */
export function lockRequest(client, requestId) {
  return queryRow(
    client,
    'SELECT user_id, last_message_id FROM support_requests WHERE id = $1 FOR NO KEY UPDATE',
    [requestId],
  );
}

export function listRequestsOfUser(db, { userId, cursor, limit }) {
  return queryRows(
    db,
    `SELECT ${REQUEST_COLUMNS} FROM support_requests
     WHERE user_id = $1 AND ($2::bigint IS NULL OR last_message_id < $2)
     ORDER BY last_message_id DESC LIMIT $3`,
    [userId, cursor, limit],
  );
}

/** Open requests are listed longest waiting first; the other statuses latest first. */
export function listRequestsByStatus(db, { status, cursor, limit }) {
  const [comparison, direction] = status === 'open' ? ['>', 'ASC'] : ['<', 'DESC'];
  return queryRows(
    db,
    `SELECT ${REQUEST_COLUMNS}, queue_sequence, email
     FROM support_requests JOIN users ON users.id = user_id
     WHERE status = $1 AND ($2::bigint IS NULL OR queue_sequence ${comparison} $2)
     ORDER BY queue_sequence ${direction} LIMIT $3`,
    [status, cursor, limit],
  );
}

export async function countOpenRequests(db, userId) {
  const { requestCount } = await queryRow(
    db,
    `SELECT count(*)::integer AS request_count FROM support_requests
     WHERE user_id = $1 AND status = 'open'`,
    [userId],
  );
  return requestCount;
}

export function getSummary(db, userId) {
  return queryRow(
    db,
    `SELECT coalesce(sum(unread_count), 0)::integer AS unread_count FROM support_requests
     WHERE user_id = $1 AND unread_count > 0`,
    [userId],
  );
}

export async function isChannelOwner(db, { userId, channelId }) {
  const { rowCount } = await db.query(
    'SELECT FROM support_requests WHERE channel_id = $1 AND user_id = $2',
    [channelId, userId],
  );
  return rowCount > 0;
}

/** A request that already has `status` keeps its waiting time and its position in the inbox. */
export async function updateStatus(db, { requestId, status, changedAt }) {
  await db.query(
    `UPDATE support_requests SET status = $2, status_changed_at = $3, queue_sequence = DEFAULT
     WHERE id = $1 AND status <> $2`,
    [requestId, status, changedAt],
  );
}

export async function updateReadMark(db, { requestId, messageId }) {
  await db.query(
    `UPDATE support_requests SET
       last_read_message_id = least($2, last_message_id),
       unread_count = (
         SELECT count(*) FROM support_messages WHERE request_id = $1 AND id > $2 AND sender = 'agent'
       )
     WHERE id = $1 AND last_read_message_id < $2`,
    [requestId, messageId],
  );
}

/**
 * Marks the request's replies as e-mailed and returns `{ userId, subject }`. Returns null when the
 * trader has read `messageId`, or has yet to read the replies of the previous e-mail.
 */
export function claimReplyEmail(db, { requestId, messageId }) {
  return queryRow(
    db,
    `UPDATE support_requests SET last_emailed_message_id = $2
     WHERE id = $1 AND last_read_message_id < $2 AND last_emailed_message_id <= last_read_message_id
     RETURNING user_id, subject`,
    [requestId, messageId],
  );
}

export function insertMessage(db, message) {
  return queryRow(
    db,
    `WITH message AS (
       INSERT INTO support_messages
         (request_id, client_message_id, sender, agent_name, text, attachments, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${MESSAGE_COLUMNS}
     ), updated_request AS (
       UPDATE support_requests
       SET last_message_id = message.id, last_message_text = left(message.text, 200),
         last_message_at = message.created_at, unread_count = unread_count + (sender = 'agent')::integer
       FROM message WHERE support_requests.id = message.request_id
     )
     SELECT * FROM message`,
    [
      message.requestId,
      message.clientMessageId,
      message.sender,
      message.agentName,
      message.text,
      message.attachments,
      message.createdAt,
    ],
  );
}

export function findMessageByClientId(db, requestId, clientMessageId) {
  return queryRow(
    db,
    `SELECT ${MESSAGE_COLUMNS} FROM support_messages WHERE request_id = $1 AND client_message_id = $2`,
    [requestId, clientMessageId],
  );
}

export function listMessages(db, { requestId, cursor, limit }) {
  return queryRows(
    db,
    `SELECT ${MESSAGE_COLUMNS} FROM support_messages
     WHERE request_id = $1 AND ($2::bigint IS NULL OR id < $2) ORDER BY id DESC LIMIT $3`,
    [requestId, cursor, limit],
  );
}

export async function hasAttachment(db, requestId, uploadId) {
  const { rowCount } = await db.query(
    `SELECT FROM support_messages
     WHERE request_id = $1 AND attachments <> '{}' AND $2 = ANY(attachments) LIMIT 1`,
    [requestId, uploadId],
  );
  return rowCount > 0;
}
