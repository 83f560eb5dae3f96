const CODES_BY_TRANSPORT_STATUS = { FETCH_ERROR: 'offline', TIMEOUT_ERROR: 'timeout' };

/** Returns the problem `code` of an RTK Query error, or 'offline', 'timeout' or 'unknown'. */
export const getErrorCode = (error) =>
  error?.data?.code ?? CODES_BY_TRANSPORT_STATUS[error?.status] ?? 'unknown';

/** Returns the translated text for an RTK Query error. The text can refer to `{{problem.<member>}}`. */
export const getErrorMessage = (t, error) =>
  t([`apiErrors.${getErrorCode(error)}`, 'apiErrors.unknown'], { problem: error?.data });

/** Tells whether the server may have applied the request, so that a retry must reuse its request id. */
export const isOutcomeUnknown = (error) => typeof error.status !== 'number' || error.status >= 500;
