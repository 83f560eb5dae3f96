import { queryRow, queryRows } from '../db/queries.js';

/**
 * Lists the live quotes of `userIds`, their unexecuted large quotes that expire after `largeSince`,
 * and the quotes `quoteIds` in any status.
 */
export function listQuotesForBatch(db, { userIds, quoteIds, now, largeSince }) {
  return queryRows(
    db,
    `SELECT * FROM convert_quotes
     WHERE (status = 'quoted' AND expires_at > $3 AND user_id = ANY($1))
       OR (is_large AND status <> 'executed' AND expires_at > $4 AND user_id = ANY($1))
       OR id = ANY($2)`,
    [userIds, quoteIds, now, largeSince],
  );
}

/** Sums the USDT amounts of the live quotes per asset, over everyone but `excludedUserIds`. */
export function sumLiveQuotesByAsset(db, { excludedUserIds, now }) {
  return queryRows(
    db,
    `SELECT asset, sum(usdt_amount) AS usdt_amount
     FROM convert_quotes, unnest(ARRAY[from_asset, to_asset]) AS asset
     WHERE status = 'quoted' AND expires_at > $2 AND user_id <> ALL($1)
     GROUP BY asset`,
    [excludedUserIds, now],
  );
}

/** Inserts the new `quotes` and updates the status of the stored ones. */
export async function saveQuotes(db, quotes) {
  await db.query({
    name: 'save-convert-quotes',
    text: `
      INSERT INTO convert_quotes (id, user_id, from_asset, to_asset, from_amount, to_amount,
                                  usdt_amount, market_rate, is_large, status, expires_at, executed_at)
      SELECT * FROM json_to_recordset($1) AS quote (
        id uuid, "userId" uuid, "fromAsset" text, "toAsset" text, "fromAmount" numeric,
        "toAmount" numeric, "usdtAmount" numeric, "marketRate" numeric, "isLarge" boolean,
        status text, "expiresAt" timestamptz, "executedAt" timestamptz
      )
      ON CONFLICT (id) DO UPDATE SET
        status = excluded.status,
        executed_at = excluded.executed_at,
        execution_id = CASE WHEN excluded.status = 'executed' THEN nextval('convert_execution_id') END`,
    values: [JSON.stringify(quotes)],
  });
}

export function listExecutedQuotes(db, { userId, cursor = null, limit }) {
  return queryRows(
    db,
    `SELECT * FROM convert_quotes
     WHERE user_id = $1 AND status = 'executed' AND ($2::bigint IS NULL OR execution_id < $2)
     ORDER BY execution_id DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );
}

export function findExecutedQuote(db, { userId, quoteId }) {
  return queryRow(
    db,
    `SELECT * FROM convert_quotes WHERE id = $2 AND user_id = $1 AND status = 'executed'`,
    [userId, quoteId],
  );
}

export async function deleteUnexecutedQuotes(db, expiredBefore) {
  await db.query(`DELETE FROM convert_quotes WHERE status <> 'executed' AND expires_at < $1`, [
    expiredBefore,
  ]);
}
