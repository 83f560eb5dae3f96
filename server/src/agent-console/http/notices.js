import { getCookieOptions, NOTICE_COOKIE, readCookie } from './cookies.js';

const NOTICES = new Map(
  Object.entries({
    account_frozen: 'The account is frozen and its open orders are cancelled.',
    account_unfrozen: 'The account is active again.',
    alert_dismissed: 'The alert is dismissed. It returns if its cause recurs.',
    deposit_assigned: 'The deposit is credited.',
    duplicate_submission: 'This form was already submitted, so nothing changed this time.',
    funds_allocated: 'The funds are allocated.',
    holdings_check_requested: 'The check has started. Its result appears here when it ends.',
    market_halted: 'The market is halted. Traders can still cancel their orders.',
    market_opened: 'The market is open.',
    pool_funded: 'The pool is funded.',
    position_limit_set: 'The position limit is saved.',
    reconcile_requested: 'Reconciliation has started. Its result appears here when it ends.',
    request_resolved: 'The request is resolved.',
    threshold_set: 'The threshold is saved.',
    verification_approved: 'The trader is verified.',
    verification_rejected: 'The verification is rejected, and the trader has your reason.',
    withdrawal_approved: 'The withdrawal is approved.',
    withdrawal_rejected: 'The withdrawal is rejected and its funds are returned.',
  }),
);

/** Makes the next page show a confirmation. The cookie holds only its key. */
export function setNotice(response, noticeKey) {
  response.cookie(NOTICE_COOKIE, noticeKey, getCookieOptions(response.req));
}

export function consumeNotice(response) {
  const noticeKey = readCookie(response.req, NOTICE_COOKIE);
  if (noticeKey) {
    response.clearCookie(NOTICE_COOKIE, getCookieOptions(response.req));
  }
  return NOTICES.get(noticeKey);
}
