import { ApiError } from '../../http/ApiError.js';
import { toApiError } from '../../http/toApiError.js';

/** A refusal whose `message` is written for staff. With `fieldName`, it appears at that field. */
export class FormError extends ApiError {
  constructor(message, fieldName) {
    super(422, 'invalid_request', message);
    this.fieldName = fieldName;
  }
}

const MESSAGES_BY_CODE = {
  account_not_assignable: 'This account is being deleted, so it cannot receive a deposit.',
  admin_required: 'Only admins can do this.',
  code_resend_too_soon: 'We sent a code less than a minute ago. Use it, or wait and ask again.',
  deposit_not_held: 'This deposit has already been assigned.',
  engine_overloaded: 'The trading engine is busy. Submit the form again; it applies only once.',
  internal_error: 'The server failed. Try again.',
  invalid_code: 'This code is wrong or has expired.',
  invalid_csrf_token: 'This form has expired. Go back, reload the page and try again.',
  invalid_email: 'Enter an e-mail address, such as name@example.com.',
  market_not_found: 'This market does not exist.',
  network_unavailable: 'The node of this network does not answer. Try again later.',
  not_found: 'There is nothing at this address. It may have been deleted.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  request_has_new_message: 'A new message has arrived. Read it before you resolve the request.',
  service_unavailable:
    'The engine or the database did not answer. Try again; a form applies only once.',
  verification_not_pending: 'This verification has already been reviewed.',
  withdrawal_not_in_review: 'This withdrawal has already been reviewed or cancelled.',
};

const FIELD_NAMES_BY_CODE = { invalid_code: 'code', invalid_email: 'email' };

/** Returns the `message` that staff see for an ApiError, and the field that it belongs to. */
export function describeRefusal(error) {
  const message =
    error.code === 'insufficient_balance'
      ? `The operator account does not hold enough ${error.extensions.asset}. Deposit more in Treasury first.`
      : (MESSAGES_BY_CODE[error.code] ?? error.message);
  return { message, fieldName: error.fieldName ?? FIELD_NAMES_BY_CODE[error.code] };
}

export function throwNotFound() {
  throw new ApiError(404, 'not_found', 'No console page or record matches the path');
}

export function createErrorPageHandler({ logger, renderPage }) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const apiError = toApiError(error, logger, { method: request.method });
    const { status } = apiError;
    const { message } = describeRefusal(apiError);
    return renderPage(response.status(status), 'error', { status, message });
  };
}
