import { ApiError } from './ApiError.js';

// Statuses raised by the body parser and the OpenAPI validator.
const CODES_BY_STATUS = {
  400: 'invalid_request',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function createErrorHandler(logger) {
  function toApiError(error, request) {
    if (error instanceof ApiError) {
      return error;
    }
    if (error.status in CODES_BY_STATUS) {
      return new ApiError(error.status, CODES_BY_STATUS[error.status], error.message);
    }
    logger.error(
      { err: error, method: request.method, route: request.route?.path },
      'Request failed',
    );
    return new ApiError(500, 'internal_error', 'The server failed to process the request');
  }

  return (error, request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const apiError = toApiError(error, request);
    response.status(apiError.status).type('application/problem+json').json(apiError.toProblem());
  };
}
