import pino from 'pino';

export function createLogger({ logLevel }, destination) {
  // PostgreSQL errors repeat row values in `detail` and `where`.
  return pino(
    { level: logLevel, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } },
    destination,
  );
}
