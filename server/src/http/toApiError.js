import { isTransientDatabaseError } from '../db/isTransientDatabaseError.js';
import { ApiError } from './ApiError.js';

// Statuses raised by Express's router, body parsers and static file server.
const CODES_BY_STATUS = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** Returns the ApiError that the client receives for `error`, and logs a failure with `logFields`. */
export function toApiError(error, logger, logFields) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      CODES_BY_STATUS[error.status] ?? 'invalid_request',
      error.message,
    );
  }
  if (isTransientDatabaseError(error)) {
    logger.warn({ err: error, ...logFields }, 'Database is unavailable');
    return new ApiError(
      503,
      'service_unavailable',
      'The database is unavailable; retry the request',
    );
  }
  logger.error({ err: error, ...logFields }, 'Request failed');
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}
