// fake_chain stands in for the public blockchains.
const EXCLUDED_SCHEMAS = ['pg_catalog', 'information_schema', 'fake_chain'];

/** Lists the tables, the job queue's included, in which some column of some row contains `text`. */
export async function listTablesContaining(pool, text) {
  const { rows: tables } = await pool.query(
    `SELECT tablename AS name, format('%I.%I', schemaname, tablename) AS identifier FROM pg_tables
     WHERE schemaname <> ALL($1) ORDER BY tablename`,
    [EXCLUDED_SCHEMAS],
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
