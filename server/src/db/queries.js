const toCamelCase = (name) => name.replace(/_([a-z0-9])/g, (_, letter) => letter.toUpperCase());

/** Runs `query` on a pool or client and returns its rows with camelCase keys. */
export async function queryRows(db, query, values) {
  const { fields, rows } = await db.query(query, values);
  const keyPairs = fields.map(({ name }) => [toCamelCase(name), name]);
  return rows.map((row) => {
    const renamedRow = {};
    for (const [key, column] of keyPairs) {
      renamedRow[key] = row[column];
    }
    return renamedRow;
  });
}

/** Like `queryRows`, but returns the first row or null. */
export async function queryRow(db, query, values) {
  const [row = null] = await queryRows(db, query, values);
  return row;
}

/** Returns a `db` whose queries, given as text, have `timeoutMs` instead of the pool's timeout. */
export const overrideQueryTimeout = (db, timeoutMs) => ({
  query: (text, values) => db.query({ text, values, query_timeout: timeoutMs }),
});

/** Runs `callback(client)` in a transaction and returns its result after COMMIT. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // Passing an error destroys the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}
