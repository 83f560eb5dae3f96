import pg from 'pg';

const { NUMERIC, TIMESTAMPTZ, DATE } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Columns are parsed into their API representation: plain decimal strings and ISO 8601 strings.
const types = new pg.TypeOverrides();
types.setTypeParser(NUMERIC, (text) => (text.includes('.') ? text.replace(/\.?0+$/, '') : text));
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, (text) => text);

// A machine that vanishes inside a transaction would otherwise keep its row locks for hours, and the
// engine would wait for them. Probes cover a silent connection, the timeout an unacknowledged reply.
const SESSION_SETTINGS = `
  SET tcp_keepalives_idle = 5;
  SET tcp_keepalives_interval = 1;
  SET tcp_keepalives_count = 5;
  SET tcp_user_timeout = '10s'`;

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

/** Without `config.queryTimeoutMs`, a query may take any time. */
export function createPool(config, logger) {
  const pool = new pg.Pool({
    ...getConnectionOptions(config),
    // No probe is sent while a query is unacknowledged, and TCP retransmits it for 15 minutes.
    query_timeout: config.queryTimeoutMs,
    onConnect(client) {
      // A client in use emits `error` when its connection drops; its next query rejects too.
      client.on('error', (err) => logger.debug({ err }, 'PostgreSQL connection failed'));
      return client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', (err) => logger.warn({ err }, 'Idle PostgreSQL connection failed'));
  return pool;
}
