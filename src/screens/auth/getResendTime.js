import { CODE_RESEND_DELAY_MS } from '@daric/trading-rules/credentials';
import { getErrorCode } from '../../api';

/**
 * Returns when another code can be requested, or null if the request failed and no code was sent.
 * `code_resend_too_soon` counts as success: the previous code is still on its way.
 */
export function getResendTime({ error }) {
  if (!error) {
    return Date.now() + CODE_RESEND_DELAY_MS;
  }
  return getErrorCode(error) === 'code_resend_too_soon'
    ? Date.now() + error.data.retryAfterSeconds * 1000
    : null;
}
