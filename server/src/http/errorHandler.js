import { toApiError } from './toApiError.js';

const RETRYABLE_STATUSES = [429, 503];
export const DEFAULT_RETRY_AFTER_SECONDS = 1;

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const logFields = { method: request.method, route: request.route?.path };
    const problem = toApiError(error, logger, logFields).toProblem();
    if (RETRYABLE_STATUSES.includes(problem.status)) {
      response.setHeader('Retry-After', problem.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
    }
    response.status(problem.status).type('application/problem+json').json(problem);
  };
}
