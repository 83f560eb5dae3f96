import { raiseAlert, resolveAlert } from '../../alerts/alertRepository.js';

/** Raises the alert `key` with `message`, or resolves it if `message` is empty. */
export function setAlert({ pool, clock }, key, message) {
  return message
    ? raiseAlert(pool, { key, message, raisedAt: clock.now() })
    : resolveAlert(pool, { key, resolvedAt: clock.now() });
}
