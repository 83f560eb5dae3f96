import { queryRow, queryRows } from '../db/queries.js';

export async function insertUpload(db, { userId, fileName, image, createdAt }) {
  const { id } = await queryRow(
    db,
    `INSERT INTO uploads (user_id, file_name, width, height, content_type, content, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [userId, fileName, image.width, image.height, image.contentType, image.content, createdAt],
  );
  return id;
}

export function findUpload(db, uploadId) {
  return queryRow(
    db,
    'SELECT id, user_id, file_name, content_type, content FROM uploads WHERE id = $1',
    [uploadId],
  );
}

export function listUploadDetails(db, uploadIds) {
  return queryRows(
    db,
    'SELECT id, file_name, width, height FROM uploads WHERE id = ANY($1) ORDER BY array_position($1, id)',
    [uploadIds],
  );
}

/** Returns how many of `uploadIds` belong to the user. */
export async function markUploadsAttached(db, userId, uploadIds) {
  const { rowCount } = await db.query(
    'UPDATE uploads SET is_attached = true WHERE user_id = $1 AND id = ANY($2)',
    [userId, uploadIds],
  );
  return rowCount;
}

export async function deleteUnattachedUploads(db, createdBefore) {
  await db.query('DELETE FROM uploads WHERE NOT is_attached AND created_at < $1', [createdBefore]);
}
