import pg from 'pg';

const { NUMERIC, TIMESTAMPTZ, DATE } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Columns are parsed into their API representation: plain decimal strings and ISO 8601 strings.
const types = new pg.TypeOverrides();
types.setTypeParser(NUMERIC, (text) => (text.includes('.') ? text.replace(/\.?0+$/, '') : text));
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text) => text);

/** Returns the options for a `pg.Pool` or a dedicated `pg.Client`. */
export function getConnectionOptions({ databaseUrl }) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Without probes, a query whose server has vanished would hold its connection forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
    types,
  };
}

export function createPool(config, logger) {
  const pool = new pg.Pool(getConnectionOptions(config));
  pool.on('error', (err) => logger.warn({ err }, 'Idle PostgreSQL connection failed'));
  // A checked-out client emits `error` when its connection drops; its next query rejects too.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.debug({ err }, 'PostgreSQL connection failed')),
  );
  return pool;
}
