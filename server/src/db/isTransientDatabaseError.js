import pg from 'pg';

// Connection exception, read-only transaction (a demoted primary), transaction rollback,
// insufficient resources and operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|40|53|57)/;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg and pg-pool raise these errors without a code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Tells whether `error` comes from the state of PostgreSQL or the network, and not from the query. */
export function isTransientDatabaseError(error) {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.code);
  }
  return (
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
