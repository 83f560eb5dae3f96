/** Lists the tables, the job queue's included, in which some column of some row contains `text`. */
export async function listTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    `SELECT tablename AS name, format('%I.%I', schemaname, tablename) AS identifier FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`,
  );
  const matchingNames = [];
  for (const { name, identifier } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${identifier} AS record WHERE strpos(lower(record::text), lower($1)) > 0 LIMIT 1`,
      [text],
    );
    if (rowCount > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
